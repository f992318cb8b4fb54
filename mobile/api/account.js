export const deleteServerAccount = (client, { confirmation, shouldDeletePostBodies }) =>
	client.delete('/me', { data: { confirmation, shouldDeletePostBodies } });
