import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import { HttpError } from '../http/HttpError.js';
import { readPage } from '../http/pagination.js';
import { getPostFields, isPostBlocked } from './postView.js';
import { serializePost } from './serializePost.js';
import { getSpace } from './spaceQueries.js';
import { posts } from './tables.js';

/** A deleted thread stays in its feed only for the sake of its replies. */
export const isListedInFeed = sql`(${posts.state} <> 'deleted' or ${posts.replyCount} > 0)`;

function requirePostRow([row], postId) {
	if (!row) throw new HttpError(404, 'not_found', `No post has the id ${postId}`);
	return row;
}

/**
 * Starts a select of posts as a member sees them, under the key `post`.
 *
 * @param {object} database
 * @param {string} viewerId
 * @param {object} [fields] - Further select fields.
 * @returns {object} A select builder.
 */
export function selectPosts(database, viewerId, fields) {
	return database.select({ ...fields, post: getPostFields(posts, viewerId) }).from(posts);
}

function listPosts(database, viewerId, pageOptions) {
	return readPage((fields) => selectPosts(database, viewerId, fields), {
		...pageOptions,
		serializeRow: ({ post }) => serializePost(post),
	});
}

/**
 * Gets a post's stored row, which identifies its author and must not reach a response.
 *
 * @param {object} database
 * @param {string} postId
 * @param {{ shouldLock?: boolean }} [options] - Locks the row until the transaction ends.
 * @returns {Promise<object>}
 * @throws {HttpError} 404 `not_found`.
 */
export async function getStoredPost(database, postId, { shouldLock = false } = {}) {
	const query = database.select().from(posts).where(eq(posts.id, postId));
	return requirePostRow(await (shouldLock ? query.for('no key update') : query), postId);
}

/**
 * Gets a post as a member sees it.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string }} parameters
 * @returns {Promise<object>} The API's `Post`.
 * @throws {HttpError} 404 `not_found`.
 */
export async function getPost(database, { userId, postId }) {
	const rows = await selectPosts(database, userId).where(eq(posts.id, postId));
	return serializePost(requirePostRow(rows, postId).post);
}

/**
 * Gets a page of a space's threads, newest first, without those that the member has blocked.
 *
 * @param {object} database
 * @param {{ userId: string, spaceId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null, space: object }>}
 */
export async function getFeed(database, { userId, spaceId, cursor }) {
	const [space, page] = await Promise.all([
		getSpace(database, { userId, spaceId }),
		listPosts(database, userId, {
			where: and(
				eq(posts.spaceId, spaceId),
				isNull(posts.parentId),
				isListedInFeed,
				not(isPostBlocked(posts, userId)),
			),
			keys: [posts.sequence],
			isDescending: true,
			cursor,
		}),
	]);
	return { ...page, space };
}

/**
 * Gets a thread with a page of its replies, oldest first. A reply's id stands for its thread.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ post: object, replies: object, space: object,
 *   hasPostedAnonymously: boolean }>}
 */
export async function getThread(database, { userId, postId, cursor }) {
	const post = await getPost(database, { userId, postId });
	if (post.parentId) return getThread(database, { userId, postId: post.parentId, cursor });

	const isReply = eq(posts.parentId, postId);
	const [replies, space, anonymousPostCount] = await Promise.all([
		listPosts(database, userId, { where: isReply, keys: [posts.sequence], cursor }),
		getSpace(database, { userId, spaceId: post.spaceId }),
		database.$count(
			posts,
			and(eq(posts.authorId, userId), posts.anonymous, or(isReply, eq(posts.id, postId))),
		),
	]);
	return { post, replies, space, hasPostedAnonymously: anonymousPostCount > 0 };
}
