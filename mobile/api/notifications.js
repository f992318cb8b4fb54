import { fetchListPage } from './community';

export const fetchNotifications = (client, cursor) =>
	fetchListPage(client, '/notifications', cursor);

/** `selection` is `{ threadId }`, or `{}` for all. */
export const markNotificationsRead = (client, selection) =>
	client.post('/notifications/read', selection);

export const registerPushToken = (client, token) => client.put('/push-token', { token });

/** The server returns each message to a session once. */
export const collectPushMessages = (client) => client.get('/push-messages');
