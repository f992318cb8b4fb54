import { accountDeletionSchema, profileChangesSchema } from '@fernshade/core/schemas';
import { Router } from 'express';
import { createAccountDeletedError } from '../auth/authErrors.js';
import { parseInput } from '../http/parseInput.js';
import { createSyncNotifier } from '../sync/createSyncNotifier.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { updateProfile } from './queries.js';
import { serializeUser } from './serializeUser.js';

/**
 * Creates the routes of the signed-in member's own account.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createAccountRouter(services) {
	const { database, realtime } = services;
	const notifyOtherSessions = createSyncNotifier(services);
	const router = Router();

	router.get('/me', async (request, response) => {
		response.json(await serializeUser(services, request.user));
	});

	router.patch('/me', async (request, response) => {
		const changes = parseInput(profileChangesSchema, request.body);
		const user = await updateProfile(database, request.user, changes);
		if (!user) throw createAccountDeletedError();
		notifyOtherSessions(user.id, request.session.id);
		response.json(await serializeUser(services, user));
	});

	router.get('/me/export', async (request, response) => {
		response.json(await exportAccount(services, request.user));
	});

	router.delete('/me', async (request, response) => {
		const { shouldDeletePostBodies } = parseInput(accountDeletionSchema, request.body);
		const { authSubject } = request.user;
		const { sessionIds } = await database.transaction((transaction) =>
			deleteAccount(transaction, { authSubject, shouldDeletePostBodies }),
		);
		realtime.disconnectSessions(sessionIds);
		response.status(204).end();
	});

	return router;
}
