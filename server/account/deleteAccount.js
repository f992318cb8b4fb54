import { eq } from 'drizzle-orm';
import { deleteSessions } from '../auth/sessionStore.js';
import { sessions, signInCodes } from '../auth/tables.js';
import { eraseCommunityRecords } from '../community/eraseCommunityRecords.js';
import { deleteQueuedEvents } from '../realtime/deleteQueuedEvents.js';
import { findUserForUpdate } from './queries.js';
import { users } from './tables.js';

/**
 * Work that a foreign key's ON DELETE action cannot express. Each step is called as
 * `step(transaction, { userId, shouldDeletePostBodies })` before the user's row is deleted.
 */
const DELETION_STEPS = [eraseCommunityRecords, deleteQueuedEvents];

/**
 * Deletes an account and, through foreign keys, every row that it owns. An unknown `authSubject`
 * deletes nothing.
 *
 * @param {object} transaction
 * @param {{ authSubject: string, shouldDeletePostBodies: boolean }} options
 * @returns {Promise<{ isDeleted: boolean, sessionIds: string[] }>} The caller disconnects the
 *   sessions' sockets after the commit.
 */
export async function deleteAccount(transaction, { authSubject, shouldDeletePostBodies }) {
	// Sign-in also locks the code before the user; the opposite order could deadlock.
	await transaction.delete(signInCodes).where(eq(signInCodes.authSubject, authSubject));
	// The lock waits for writes in flight and blocks new rows that would reference the user.
	const user = await findUserForUpdate(transaction, authSubject);
	if (!user) return { isDeleted: false, sessionIds: [] };

	for (const runStep of DELETION_STEPS) {
		await runStep(transaction, { userId: user.id, shouldDeletePostBodies });
	}
	const sessionIds = await deleteSessions(transaction, eq(sessions.userId, user.id));
	await transaction.delete(users).where(eq(users.id, user.id));
	return { isDeleted: true, sessionIds };
}
