import { randomUUID } from 'node:crypto';
import { findOrCreateUser, updateUser } from '../account/queries.js';
import { serializeUser } from '../account/serializeUser.js';
import { computeAuthSubject } from '../auth/authSubject.js';

/**
 * Opens a session without a code or a rate limit, creating the member if needed.
 *
 * @param {object} services
 * @param {{ email?: string, profile?: object }} [options] - `profile` sets any column of `users`.
 * @returns {Promise<{ email: string, token: string, user: object }>}
 */
export async function createMember(
	services,
	{ email = `${randomUUID()}@fernshade.test`, profile = {} } = {},
) {
	const { database, keyring, sessionStore, clock } = services;
	const authSubject = computeAuthSubject(keyring, email);
	const storedUser = await findOrCreateUser(database, { authSubject, now: clock.now() });
	const user = await updateUser(database, storedUser, profile);
	const token = await sessionStore.createSession(user.id);
	return { email, token, user: await serializeUser(services, user) };
}
