import { and, eq, ne, sql } from 'drizzle-orm';
import { HttpError } from '../http/HttpError.js';
import { assertCanPublish, assertPostVisible } from './postingRules.js';
import { getPost, getStoredPost, isListedInFeed } from './postQueries.js';
import { getSpace } from './spaceQueries.js';
import { posts, spaces } from './tables.js';

async function lockOwnPost(transaction, { userId, postId }) {
	const post = await getStoredPost(transaction, postId, { shouldLock: true });
	if (post.authorId !== userId) {
		throw new HttpError(403, 'not_author', `Only its author can change post ${postId}`);
	}
	return post;
}

/**
 * Replaces the text of a member's own visible post. Unchanged text does not mark it as edited.
 *
 * @param {object} database
 * @param {{ user: object, postId: string, body: string, now: Date }} parameters
 * @returns {Promise<object>} The API's `Post`.
 */
export function editPost(database, { user, postId, body, now }) {
	const userId = user.id;
	return database.transaction(async (transaction) => {
		const post = await lockOwnPost(transaction, { userId, postId });
		const space = await getSpace(transaction, { userId, spaceId: post.spaceId });
		assertCanPublish({ user, space, anonymous: post.anonymous, now });
		assertPostVisible(post);
		if (body !== post.body) {
			await transaction.update(posts).set({ body, editedAt: now }).where(eq(posts.id, postId));
		}
		return getPost(transaction, { userId, postId });
	});
}

/**
 * Erases the text of the matching posts. Their rows stay, for their replies and open reports.
 *
 * @param {object} transaction
 * @param {import('drizzle-orm').SQL} condition
 * @returns {Promise<void>}
 */
export async function erasePosts(transaction, condition) {
	const erasedPosts = await transaction
		.update(posts)
		.set({ state: 'deleted', body: null, editedAt: null })
		.where(and(condition, ne(posts.state, 'deleted')))
		.returning({ spaceId: posts.spaceId, parentId: posts.parentId, isListed: isListedInFeed });
	// Sorted, so that concurrent transactions lock the spaces in the same order.
	const spaceIds = erasedPosts
		.filter(({ parentId, isListed }) => !parentId && !isListed)
		.map(({ spaceId }) => spaceId)
		.sort();
	for (const spaceId of new Set(spaceIds)) {
		const unlistedCount = spaceIds.filter((id) => id === spaceId).length;
		const threadCount = sql`${spaces.threadCount} - ${unlistedCount}`;
		await transaction.update(spaces).set({ threadCount }).where(eq(spaces.id, spaceId));
	}
}

/**
 * Deletes a member's own post, also while they are suspended. Repeating it changes nothing.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<void>}
 */
export function deletePost(database, { userId, postId }) {
	return database.transaction(async (transaction) => {
		await lockOwnPost(transaction, { userId, postId });
		await erasePosts(transaction, eq(posts.id, postId));
	});
}
