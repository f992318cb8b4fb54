import { createExcerpt } from '@fernshade/core/text';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { HttpError } from '../http/HttpError.js';
import { readPage } from '../http/pagination.js';
import { getStoredPost } from './postQueries.js';
import { getPostContentFields, memberName, spaceName } from './postView.js';
import { serializePostContent } from './serializePost.js';
import { blocks, posts } from './tables.js';

function selectBlocks(database, userId, fields) {
	return database
		.select({
			...fields,
			block: { id: blocks.id, createdAt: blocks.createdAt },
			memberName,
			post: getPostContentFields(posts, userId),
			spaceName,
		})
		.from(blocks)
		.leftJoin(users, eq(users.id, blocks.blockedUserId))
		.leftJoin(posts, eq(posts.id, blocks.postId));
}

function serializeBlock(row) {
	if (!row.post) return { ...row.block, type: 'member', displayName: row.memberName, post: null };
	const { id, threadId, createdAt, body, author } = serializePostContent({
		...row.post,
		isBlocked: false,
	});
	return {
		...row.block,
		type: 'post',
		displayName: author.displayName,
		post: { id, threadId, createdAt, spaceName: row.spaceName, excerpt: createExcerpt(body) },
	};
}

/**
 * Blocks the author that a post names. A post that shows no name is blocked alone, because
 * hiding more would link it to its author's other posts.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string, now: Date }} parameters
 * @returns {Promise<object>} The API's `Block`, new or existing.
 * @throws {HttpError} 400 `own_post`.
 */
export async function createBlock(database, { userId, postId, now }) {
	const post = await getStoredPost(database, postId);
	if (post.authorId === userId) {
		throw new HttpError(400, 'own_post', `Post ${postId} is the member's own`);
	}
	const isNameShown = post.namedAuthorId !== null && post.state === 'visible';
	const [targetKey, targetId] = isNameShown
		? ['blockedUserId', post.namedAuthorId]
		: ['postId', postId];

	return database.transaction(async (transaction) => {
		// The no-op update makes an existing row return its id.
		const [{ id }] = await transaction
			.insert(blocks)
			.values({ userId, [targetKey]: targetId, createdAt: now })
			.onConflictDoUpdate({ target: [blocks.userId, blocks[targetKey]], set: { userId } })
			.returning({ id: blocks.id });
		const [row] = await selectBlocks(transaction, userId).where(eq(blocks.id, id));
		return serializeBlock(row);
	});
}

/**
 * Lists a member's blocks, newest first.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export function listBlocks(database, { userId, cursor }) {
	return readPage((fields) => selectBlocks(database, userId, fields), {
		where: eq(blocks.userId, userId),
		keys: [blocks.sequence],
		isDescending: true,
		cursor,
		serializeRow: serializeBlock,
	});
}

/**
 * Removes one of a member's blocks. Any other `blockId` changes nothing.
 *
 * @param {object} database
 * @param {{ userId: string, blockId: string }} parameters
 * @returns {Promise<void>}
 */
export async function deleteBlock(database, { userId, blockId }) {
	await database.delete(blocks).where(and(eq(blocks.id, blockId), eq(blocks.userId, userId)));
}

/**
 * Gives everyone who blocked a member a block of each of that member's named posts, so that the
 * posts do not reappear when they lose their author.
 *
 * @param {object} transaction
 * @param {string} blockedUserId
 * @returns {Promise<void>}
 */
export async function copyMemberBlocksToPosts(transaction, blockedUserId) {
	await transaction.execute(sql`
		insert into ${blocks} (user_id, post_id, created_at)
		select ${blocks.userId}, ${posts.id}, ${blocks.createdAt}
		from ${blocks} join ${posts} on ${posts.authorId} = ${blocks.blockedUserId}
		where ${blocks.blockedUserId} = ${blockedUserId}
			and not ${posts.anonymous} and ${posts.state} <> 'deleted'
		on conflict do nothing`);
}
