import { eq, exists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../account/tables.js';
import { reports } from '../moderation/tables.js';
import { blocks, follows, posts, savedPosts, spaceModerators, spaces } from './tables.js';

/** `posts` under a second name, for joining a reply to the first post of its thread. */
export const threads = alias(posts, 'threads');

/** The name that others see for a selected row of `users`, whose `displayName` may be removed. */
export const memberName = sql`coalesce(display_name, 'Member')`;

/** The name of the space of a selected row of `posts`. */
export const spaceName = sql`(select name from ${spaces} where ${eq(spaces.id, posts.spaceId)})`;

/**
 * Builds the condition that `table` has a row that meets all `conditions`.
 *
 * @param {object} table
 * @param {...import('drizzle-orm').SQL} conditions
 * @returns {import('drizzle-orm').SQL}
 */
export function hasRow(table, ...conditions) {
	return exists(sql`(select from ${table} where ${sql.join(conditions, sql` and `)})`);
}

/**
 * Builds the condition that a member moderates a space.
 *
 * @param {string | object} userId - A value or a column.
 * @param {string | object} spaceId - A value or a column.
 * @returns {import('drizzle-orm').SQL}
 */
export function isSpaceModerator(userId, spaceId) {
	return hasRow(
		spaceModerators,
		eq(spaceModerators.userId, userId),
		eq(spaceModerators.spaceId, spaceId),
	);
}

/**
 * Builds the condition that a viewer has blocked a post or its named author.
 *
 * @param {object} post - `posts` or `threads`.
 * @param {string | object} viewerId - A value or a column.
 * @returns {import('drizzle-orm').SQL}
 */
export function isPostBlocked(post, viewerId) {
	return hasRow(
		blocks,
		eq(blocks.userId, viewerId),
		sql`(${eq(blocks.postId, post.id)} or ${eq(blocks.blockedUserId, post.namedAuthorId)})`,
	);
}

/**
 * Builds the select fields that `serializePostContent` needs. They hold no user id, and no name
 * of an anonymous author.
 *
 * @param {object} post - `posts` or `threads`.
 * @param {string} viewerId
 * @returns {object}
 */
export function getPostContentFields(post, viewerId) {
	return {
		id: post.id,
		parentId: post.parentId,
		createdAt: post.createdAt,
		state: post.state,
		body: post.body,
		anonymous: post.anonymous,
		authorName: sql`(select ${memberName} from ${users} where ${eq(users.id, post.namedAuthorId)})`,
		isAuthorModerator: isSpaceModerator(post.namedAuthorId, post.spaceId),
		isBlocked: isPostBlocked(post, viewerId),
	};
}

/**
 * Builds the select fields that `serializePost` needs.
 *
 * @param {object} post - `posts` or `threads`.
 * @param {string} viewerId
 * @returns {object}
 */
export function getPostFields(post, viewerId) {
	const threadId = sql`coalesce(${post.parentId}, ${post.id})`;
	return {
		...getPostContentFields(post, viewerId),
		spaceId: post.spaceId,
		editedAt: post.editedAt,
		replyCount: post.replyCount,
		isAuthor: sql`${eq(post.authorId, viewerId)} is true`,
		isFollowing: hasRow(follows, eq(follows.userId, viewerId), eq(follows.postId, threadId)),
		isSaved: hasRow(savedPosts, eq(savedPosts.userId, viewerId), eq(savedPosts.postId, post.id)),
		isReported: hasRow(
			reports,
			eq(reports.postId, post.id),
			eq(reports.reporterId, viewerId),
			eq(reports.state, 'open'),
			eq(reports.reportedBody, post.body),
		),
	};
}
