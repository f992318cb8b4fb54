import { createExcerpt } from '@fernshade/core/text';
import { and, count, eq, inArray, not } from 'drizzle-orm';
import { getPostContentFields, isPostBlocked, spaceName, threads } from '../community/postView.js';
import { serializePostContent } from '../community/serializePost.js';
import { posts } from '../community/tables.js';
import { readPage } from '../http/pagination.js';
import { notifications } from './tables.js';

/** Joins `notifications` to their replies in `posts`. */
export const isNotifiedReply = eq(posts.sequence, notifications.replySequence);

function isInInbox(userId) {
	return and(
		eq(notifications.userId, userId),
		eq(posts.state, 'visible'),
		not(isPostBlocked(posts, userId)),
	);
}

function selectNotifications(database, userId, fields) {
	return database
		.select({
			...fields,
			read: notifications.read,
			reply: getPostContentFields(posts, userId),
			thread: getPostContentFields(threads, userId),
			spaceName,
		})
		.from(notifications)
		.innerJoin(posts, isNotifiedReply)
		.innerJoin(threads, eq(threads.id, posts.parentId));
}

function serializeNotification(row) {
	const reply = serializePostContent(row.reply);
	return {
		id: reply.id,
		postId: reply.threadId,
		replyId: reply.id,
		read: row.read,
		createdAt: reply.createdAt,
		spaceName: row.spaceName,
		author: reply.author,
		excerpt: createExcerpt(reply.body),
		threadExcerpt: createExcerpt(serializePostContent(row.thread).body),
	};
}

/**
 * Selects from a member's unread Inbox items, each joined to its reply in `posts`.
 *
 * @param {object} database
 * @param {string} userId
 * @param {object} fields
 * @returns {object} A select builder.
 */
export function selectUnreadNotifications(database, userId, fields) {
	return database
		.select(fields)
		.from(notifications)
		.innerJoin(posts, isNotifiedReply)
		.where(and(isInInbox(userId), not(notifications.read)));
}

async function getUnreadCount(database, userId) {
	const [row] = await selectUnreadNotifications(database, userId, { unreadCount: count() });
	return row.unreadCount;
}

/**
 * Gets the notification that a member has for a reply.
 *
 * @param {object} database
 * @param {{ userId: string, replyId: string }} parameters
 * @returns {Promise<object>} The API's `Notification`.
 */
export async function getNotification(database, { userId, replyId }) {
	const [row] = await selectNotifications(database, userId).where(
		and(eq(notifications.userId, userId), eq(posts.id, replyId)),
	);
	return serializeNotification(row);
}

/**
 * Gets a page of a member's Inbox, newest first, without hidden, deleted and blocked replies.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null, unreadCount: number }>}
 */
export async function getInbox(database, { userId, cursor }) {
	const [page, unreadCount] = await Promise.all([
		readPage((fields) => selectNotifications(database, userId, fields), {
			where: isInInbox(userId),
			keys: [notifications.replySequence],
			isDescending: true,
			cursor,
			serializeRow: serializeNotification,
		}),
		getUnreadCount(database, userId),
	]);
	return { ...page, unreadCount };
}

/**
 * Marks a member's notifications as read: those that match `ids` and `threadId`, where given.
 *
 * @param {object} database
 * @param {{ userId: string, ids?: string[], threadId?: string }} parameters
 * @returns {Promise<{ unreadCount: number }>}
 */
export async function markNotificationsRead(database, { userId, ids, threadId }) {
	await database
		.update(notifications)
		.set({ read: true })
		.from(posts)
		.where(
			and(
				isNotifiedReply,
				eq(notifications.userId, userId),
				not(notifications.read),
				ids && inArray(posts.id, ids),
				threadId && eq(posts.parentId, threadId),
			),
		);
	return { unreadCount: await getUnreadCount(database, userId) };
}
