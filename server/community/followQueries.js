import { and, eq } from 'drizzle-orm';
import { getStoredPost } from './postQueries.js';
import { getThreadId } from './serializePost.js';
import { follows } from './tables.js';

/**
 * Stores a follow, unless it exists.
 *
 * @param {object} database
 * @param {{ userId: string, threadId: string }} parameters
 * @returns {Promise<void>}
 */
export async function insertFollow(database, { userId, threadId }) {
	await database.insert(follows).values({ userId, postId: threadId }).onConflictDoNothing();
}

/**
 * Follows the thread that a post starts or replies to.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<void>}
 */
export async function followThread(database, { userId, postId }) {
	const threadId = getThreadId(await getStoredPost(database, postId));
	await insertFollow(database, { userId, threadId });
}

/**
 * Stops following the thread that a post starts or replies to.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<void>}
 */
export async function unfollowThread(database, { userId, postId }) {
	const threadId = getThreadId(await getStoredPost(database, postId));
	await database
		.delete(follows)
		.where(and(eq(follows.userId, userId), eq(follows.postId, threadId)));
}
