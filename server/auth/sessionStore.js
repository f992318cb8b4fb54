import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@fernshade/core/time';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { createAccountDeletedError, createUnauthorizedError } from './authErrors.js';
import { revokedTokens, sessions } from './tables.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
// `lastUsedAt` is written at most this often, so that a typical request only reads.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/**
 * Ends the sessions that match `condition`. Their token hashes are kept, so that a device learns
 * of an account deletion even if its session ended first.
 *
 * @param {object} executor - The database or a transaction.
 * @param {import('drizzle-orm').SQL} condition
 * @returns {Promise<string[]>} The session ids, whose sockets the caller must close.
 */
export async function deleteSessions(executor, condition) {
	const deleted = executor
		.$with('deleted')
		.as(executor.delete(sessions).where(condition).returning());
	const tokens = executor
		.select({ tokenHash: deleted.tokenHash, userId: deleted.userId })
		.from(deleted);
	const revoked = executor.$with('revoked').as(executor.insert(revokedTokens).select(tokens));
	const rows = await executor.with(deleted, revoked).select({ id: deleted.id }).from(deleted);
	return rows.map((row) => row.id);
}

/**
 * Creates the store of bearer sessions. Tokens are stored only as keyed hashes.
 *
 * @param {{ database: object, keyring: object, clock: object, realtime: object }} dependencies
 * @returns {object}
 */
export function createSessionStore({ database, keyring, clock, realtime }) {
	const hashToken = (token) => keyring.computeHash('session-token', token);
	const selectSession = database
		.select({
			session: { id: sessions.id, createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt },
			user: users,
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
		.prepare('select_session');

	async function isAccountDeleted(tokenHash) {
		const [row] = await database
			.select()
			.from(revokedTokens)
			.where(eq(revokedTokens.tokenHash, tokenHash));
		return row?.userId === null;
	}

	async function revokeSessions(condition) {
		realtime.disconnectSessions(await deleteSessions(database, condition));
	}

	return {
		/** Opens a session and returns its bearer token. */
		async createSession(userId, executor = database) {
			const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
			const now = new Date(clock.now());
			await executor
				.insert(sessions)
				.values({ tokenHash: hashToken(token), userId, createdAt: now, lastUsedAt: now });
			return token;
		},

		/** Returns `{ user, session }`, or throws 401 `unauthorized` or `account_deleted`. */
		async authenticateToken(token) {
			if (typeof token !== 'string') throw createUnauthorizedError();
			const tokenHash = hashToken(token);
			const [row] = await selectSession.execute({ tokenHash });
			if (!row) {
				throw (await isAccountDeleted(tokenHash))
					? createAccountDeletedError()
					: createUnauthorizedError();
			}

			const now = new Date(clock.now());
			const idleMs = now - row.session.lastUsedAt;
			if (idleMs >= IDLE_TIMEOUT_MS) throw createUnauthorizedError();
			if (idleMs >= LAST_USED_RESOLUTION_MS) {
				await database
					.update(sessions)
					.set({ lastUsedAt: now })
					.where(eq(sessions.id, row.session.id));
			}
			return row;
		},

		revokeSession: (sessionId) => revokeSessions(eq(sessions.id, sessionId)),

		revokeOtherSessions: (userId, currentSessionId) =>
			revokeSessions(and(eq(sessions.userId, userId), ne(sessions.id, currentSessionId))),

		revokeExpiredSessions: () =>
			revokeSessions(lte(sessions.lastUsedAt, new Date(clock.now() - IDLE_TIMEOUT_MS))),
	};
}
