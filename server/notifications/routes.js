import { notificationSelectionSchema, pushTokenRequestSchema } from '@fernshade/core/schemas';
import { Router } from 'express';
import { createHandlerFactory } from '../http/createHandlerFactory.js';
import { getInbox, markNotificationsRead } from './inboxQueries.js';
import { collectPushMessages } from './pushQueries.js';

async function collectPushMessagePage(database, parameters) {
	return { items: await collectPushMessages(database, parameters), nextCursor: null };
}

/**
 * Creates the routes of the Inbox and of push messages.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createNotificationRouter(services) {
	const createHandler = createHandlerFactory(services);
	const router = Router();

	async function registerPushToken(_database, { token, session }) {
		await services.pushGateway.register(token, session.id);
	}

	router.get('/notifications', createHandler(getInbox));
	router.post(
		'/notifications/read',
		createHandler(markNotificationsRead, notificationSelectionSchema),
	);
	router.put('/push-token', createHandler(registerPushToken, pushTokenRequestSchema));
	router.get('/push-messages', createHandler(collectPushMessagePage));

	return router;
}
