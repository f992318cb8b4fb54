import { createApiClient } from '@/api/client';
import { fetchProfile } from '@/api/profile';
import { waitForAll } from '@/lib/waitForAll';
import { deleteAccountDatabase } from './accountDatabase';
import { deleteEndedSession, listEndedSessions } from './sessionRepository';

/**
 * Deletes the database of an ended session, and then the session.
 *
 * @param {object} services
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function eraseEndedSession({ secureStorage, sqlite }, userId) {
	await deleteAccountDatabase(sqlite, userId);
	await deleteEndedSession(secureStorage, userId);
}

/**
 * Removes what ended sessions left on a signed-out device: temporary files, notifications, and the
 * databases marked `shouldErase`. A mark is removed last, so the next call completes a failed one.
 *
 * @param {object} services
 * @returns {Promise<{ hasRetainedData: boolean }>} Whether a database awaits its member's sign-in.
 */
export async function cleanUpEndedSessions({ files, notifications, secureStorage, sqlite }) {
	const sessions = await listEndedSessions(secureStorage);
	if (sessions.length === 0) return { hasRetainedData: false };

	const markedSessions = sessions.filter((session) => session.shouldErase);
	await waitForAll([
		files.deleteTemporaryFiles(),
		notifications.cancelAll(),
		...markedSessions.map(({ userId }) => deleteAccountDatabase(sqlite, userId)),
	]);
	for (const { userId } of markedSessions) await deleteEndedSession(secureStorage, userId);
	return { hasRetainedData: sessions.length > markedSessions.length };
}

/**
 * Asks the server why it refuses the token of an ended session.
 *
 * @param {string} apiUrl
 * @param {string} token
 * @returns {Promise<string | null>} The error code: `account_deleted`, `unauthorized`, or another
 *   when the server could not tell. Null if a restore has made the token valid again.
 */
export function fetchTokenErrorCode(apiUrl, token) {
	return fetchProfile(createApiClient({ apiUrl, token })).then(
		() => null,
		(error) => error.code,
	);
}
