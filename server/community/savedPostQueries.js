import { and, eq, ne, not } from 'drizzle-orm';
import { readPage } from '../http/pagination.js';
import { getStoredPost, selectPosts } from './postQueries.js';
import { isPostBlocked, spaceName } from './postView.js';
import { serializePost } from './serializePost.js';
import { posts, savedPosts } from './tables.js';

/**
 * Adds a thread or a reply to a member's saved posts, unless it is there.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<void>}
 */
export async function savePost(database, { userId, postId }) {
	const post = await getStoredPost(database, postId);
	await database.insert(savedPosts).values({ userId, postId: post.id }).onConflictDoNothing();
}

/**
 * Removes a post from a member's saved posts, if it is there.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<void>}
 */
export async function unsavePost(database, { userId, postId }) {
	const post = await getStoredPost(database, postId);
	await database
		.delete(savedPosts)
		.where(and(eq(savedPosts.userId, userId), eq(savedPosts.postId, post.id)));
}

/**
 * Lists a member's saved posts, last saved first, without deleted and blocked ones.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export function listSavedPosts(database, { userId, cursor }) {
	const createQuery = (fields) =>
		selectPosts(database, userId, { ...fields, spaceName }).innerJoin(
			savedPosts,
			eq(savedPosts.postId, posts.id),
		);
	return readPage(createQuery, {
		where: and(
			eq(savedPosts.userId, userId),
			ne(posts.state, 'deleted'),
			not(isPostBlocked(posts, userId)),
		),
		keys: [savedPosts.sequence],
		isDescending: true,
		cursor,
		serializeRow: (row) => ({ ...serializePost(row.post), spaceName: row.spaceName }),
	});
}
