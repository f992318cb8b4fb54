import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@fernshade/core/time';
import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { HttpError } from '../http/HttpError.js';
import { deliverNotifications, storeNotifications } from '../notifications/replyNotifications.js';
import { insertFollow } from './followQueries.js';
import { assertCanPublish, assertPostVisible } from './postingRules.js';
import { getPost, getStoredPost } from './postQueries.js';
import { getThreadId } from './serializePost.js';
import { getSpace } from './spaceQueries.js';
import { follows, posts, spaces } from './tables.js';

const POST_RATE_LIMIT = { name: 'posts', maxCount: 30, windowMs: HOUR_MS };

async function resolveThreadId(database, { spaceId, parentId }) {
	if (!parentId) return null;
	const parent = await getStoredPost(database, parentId);
	if (parent.spaceId !== spaceId) {
		throw new HttpError(400, 'invalid_request', `parentId: not a post of space ${spaceId}`);
	}
	return getThreadId(parent);
}

// Account deletion locks a user and then their posts; the opposite order could deadlock.
async function lockAuthorAndFollowers(transaction, { authorId, parentId }) {
	const followerIds = sql`select ${follows.userId} from ${follows} where ${eq(follows.postId, parentId)}`;
	await transaction.execute(sql`
		select from ${users}
		where ${users.id} = any(array_append(array(${followerIds}), ${authorId}))
		for key share`);
}

/**
 * Stores a post with its author's follow, the counters and the followers' Inbox items. An `id`
 * that exists stores nothing.
 *
 * @param {object} transaction
 * @param {object} values - The columns of `posts`; `parentId` is a thread's id or null.
 * @returns {Promise<{ isCreated: boolean, delivery?: object }>}
 * @throws {HttpError} 409 `thread_closed`.
 */
export async function insertPost(transaction, values) {
	const { authorId, parentId, spaceId } = values;
	await lockAuthorAndFollowers(transaction, values);
	// The thread's lock serializes its replies across processes.
	if (parentId) {
		const thread = await getStoredPost(transaction, parentId, { shouldLock: true });
		assertPostVisible(thread, 'thread_closed');
	}

	const [post] = await transaction.insert(posts).values(values).onConflictDoNothing().returning();
	if (!post) return { isCreated: false };
	await insertFollow(transaction, { userId: authorId, threadId: getThreadId(post) });

	if (!parentId) {
		const threadCount = sql`${spaces.threadCount} + 1`;
		await transaction.update(spaces).set({ threadCount }).where(eq(spaces.id, spaceId));
		return { isCreated: true };
	}
	const replyCount = sql`${posts.replyCount} + 1`;
	await transaction.update(posts).set({ replyCount }).where(eq(posts.id, parentId));
	return { isCreated: true, delivery: await storeNotifications(transaction, post) };
}

async function publishPost(services, user, input) {
	const { database, clock, rateLimiter } = services;
	const now = new Date(clock.now());
	const space = await getSpace(database, { userId: user.id, spaceId: input.spaceId });
	assertCanPublish({ user, space, anonymous: input.anonymous, now });
	const parentId = await resolveThreadId(database, input);

	const { isCreated, delivery } = await database.transaction(async (transaction) => {
		await rateLimiter.consumeQuota(POST_RATE_LIMIT, user.id, transaction);
		return insertPost(transaction, { ...input, parentId, authorId: user.id, createdAt: now });
	});
	if (delivery) await deliverNotifications(services, delivery);
	return isCreated;
}

/**
 * Publishes a thread or a reply and notifies its followers. A repeated `id` returns the stored
 * post, even if the member could no longer publish it.
 *
 * @param {object} services
 * @param {object} user - The author's stored row.
 * @param {object} input - Parsed by `postRequestSchema`.
 * @returns {Promise<{ post: object, isCreated: boolean }>}
 * @throws {HttpError} 409 `id_conflict` if `id` belongs to another member's post.
 */
export async function createPost(services, user, { id = randomUUID(), ...input }) {
	const { database } = services;
	const isRepeated = (await database.$count(posts, eq(posts.id, id))) > 0;
	const isCreated = !isRepeated && (await publishPost(services, user, { ...input, id }));

	const post = await getPost(database, { userId: user.id, postId: id });
	if (!post.isAuthor) throw new HttpError(409, 'id_conflict', `Post id ${id} is already in use`);
	return { post, isCreated };
}
