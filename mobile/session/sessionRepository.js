/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} token
 * @property {string} [email] - Normalized. The server does not store it.
 * @property {boolean} [shouldErase] - Set on an ended session whose data must be erased.
 */

const ACTIVE_SESSION_KEY = 'session';
const ENDED_SESSIONS_KEY = 'endedSessions';

/**
 * Lists the ended sessions whose account still has a database on this device.
 *
 * @param {object} secureStorage
 * @returns {Promise<Session[]>} At most one per user id.
 */
export async function listEndedSessions(secureStorage) {
	return JSON.parse(await secureStorage.getItem(ENDED_SESSIONS_KEY)) ?? [];
}

async function replaceEndedSession(secureStorage, userId, replacement) {
	const storedSessions = await listEndedSessions(secureStorage);
	const sessions = storedSessions.filter((session) => session.userId !== userId);
	if (replacement) sessions.push(replacement);
	if (sessions.length === 0) await secureStorage.deleteItem(ENDED_SESSIONS_KEY);
	else await secureStorage.setItem(ENDED_SESSIONS_KEY, JSON.stringify(sessions));
}

/**
 * Deletes the ended session of a user, if there is one.
 *
 * @param {object} secureStorage
 * @param {string} userId
 * @returns {Promise<void>}
 */
export function deleteEndedSession(secureStorage, userId) {
	return replaceEndedSession(secureStorage, userId, null);
}

/**
 * Reads the active session, completing a `markSessionEnded` that a kill interrupted.
 *
 * @param {object} secureStorage
 * @returns {Promise<Session | null>} Null when no one is signed in.
 */
export async function loadActiveSession(secureStorage) {
	const [session, endedSessions] = await Promise.all([
		secureStorage.getItem(ACTIVE_SESSION_KEY).then(JSON.parse),
		listEndedSessions(secureStorage),
	]);
	if (!endedSessions.some(({ token }) => token === session?.token)) return session;
	await secureStorage.deleteItem(ACTIVE_SESSION_KEY);
	return null;
}

/**
 * Stores a new session. It takes over the database of the user's ended session, if there is one.
 *
 * @param {object} secureStorage
 * @param {Session} session
 * @returns {Promise<void>}
 */
export async function saveActiveSession(secureStorage, session) {
	await secureStorage.setItem(ACTIVE_SESSION_KEY, JSON.stringify(session));
	await deleteEndedSession(secureStorage, session.userId);
}

/**
 * Moves the active session to the ended sessions.
 *
 * @param {object} secureStorage
 * @param {Session} session - With `shouldErase`.
 * @returns {Promise<void>}
 */
export async function markSessionEnded(secureStorage, session) {
	await replaceEndedSession(secureStorage, session.userId, session);
	await secureStorage.deleteItem(ACTIVE_SESSION_KEY);
}
