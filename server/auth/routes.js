import { codeRequestSchema, sessionRequestSchema } from '@fernshade/core/schemas';
import { Router } from 'express';
import { findOrCreateUser } from '../account/queries.js';
import { serializeUser } from '../account/serializeUser.js';
import { parseJsonBody } from '../http/bodyParsers.js';
import { parseInput } from '../http/parseInput.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';

/**
 * Creates the two sign-in routes, which need no token.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createSignInRouter(services) {
	const { sessionStore, clock } = services;
	const router = Router();

	router.post('/auth/code', parseJsonBody, async (request, response) => {
		const { email } = parseInput(codeRequestSchema, request.body);
		await sendEmailCode(services, { email, ip: request.ip, purpose: 'signIn' });
		response.status(204).end();
	});

	router.post('/auth/session', parseJsonBody, async (request, response) => {
		const { email, code } = parseInput(sessionRequestSchema, request.body);
		const attempt = { email, code, ip: request.ip, purpose: 'signIn' };
		const body = await redeemEmailCode(services, attempt, async (transaction, authSubject) => {
			const user = await findOrCreateUser(transaction, { authSubject, now: clock.now() });
			return {
				token: await sessionStore.createSession(user.id, transaction),
				user: await serializeUser({ ...services, database: transaction }, user),
			};
		});
		response.json(body);
	});

	return router;
}

/**
 * Creates the routes that revoke sessions.
 *
 * @param {{ sessionStore: object }} services
 * @returns {Router}
 */
export function createSignOutRouter({ sessionStore }) {
	const router = Router();

	router.delete('/auth/session', async (request, response) => {
		await sessionStore.revokeSession(request.session.id);
		response.status(204).end();
	});

	router.delete('/auth/sessions', async (request, response) => {
		await sessionStore.revokeOtherSessions(request.user.id, request.session.id);
		response.status(204).end();
	});

	return router;
}
