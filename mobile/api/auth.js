export const requestSignInCode = (client, email) => client.post('/auth/code', { email });

export const createSession = (client, { email, code }) =>
	client.post('/auth/session', { email, code });

export const revokeSession = (client) => client.delete('/auth/session');

export const revokeOtherSessions = (client) => client.delete('/auth/sessions');
