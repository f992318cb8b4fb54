export const deleteServerAccount = (client, { confirmation, shouldDeletePostBodies }) =>
	client.delete('/me', { data: { confirmation, shouldDeletePostBodies } });

export const fetchAccountExport = (client) => client.get('/me/export');
