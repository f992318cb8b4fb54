import { HOUR_MS } from '@fernshade/core/time';
import { and, eq, lte, ne, not, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { isPostBlocked, threads } from '../community/postView.js';
import { follows, posts } from '../community/tables.js';
import { getNotification } from './inboxQueries.js';
import { notifications, pushThrottles } from './tables.js';

const PUSH_INTERVAL_MS = HOUR_MS;
// A lock screen shows this text, so it names no space, member or post content.
const PUSH_TITLE = 'New reply';
const PUSH_BODY = 'Someone replied in a conversation you follow.';

const getUserIds = (rows) => rows.map(({ userId }) => userId);
const unnestUserIds = (rows) => sql`unnest(${sql.param(getUserIds(rows))}::uuid[])`;

function selectRecipients(transaction, reply) {
	return transaction
		.select({
			userId: follows.userId,
			replyNotify: users.replyNotify,
			isThreadBlocked: isPostBlocked(threads, follows.userId),
		})
		.from(follows)
		.innerJoin(users, eq(users.id, follows.userId))
		.innerJoin(threads, eq(threads.id, follows.postId))
		.innerJoin(posts, eq(posts.id, reply.id))
		.where(
			and(
				eq(follows.postId, reply.parentId),
				ne(follows.userId, reply.authorId),
				not(isPostBlocked(posts, follows.userId)),
			),
		);
}

// Recipients get the same payload, except that a block of the thread removes its excerpt.
async function createEvents(transaction, reply, recipients) {
	const events = [];
	for (const isThreadBlocked of new Set(recipients.map((row) => row.isThreadBlocked))) {
		const userIds = getUserIds(recipients.filter((row) => row.isThreadBlocked === isThreadBlocked));
		const payload = await getNotification(transaction, { userId: userIds[0], replyId: reply.id });
		events.push({ userIds, payload });
	}
	return events;
}

async function acquirePushThrottles(transaction, reply, recipients) {
	const expiresAt = new Date(reply.createdAt.getTime() + PUSH_INTERVAL_MS);
	const rows = await transaction
		.insert(pushThrottles)
		.select(sql`select ${unnestUserIds(recipients)}, ${reply.parentId}, ${expiresAt}`)
		.onConflictDoUpdate({
			target: [pushThrottles.userId, pushThrottles.threadId],
			set: { expiresAt },
			setWhere: lte(pushThrottles.expiresAt, reply.createdAt),
		})
		.returning({ userId: pushThrottles.userId });
	return getUserIds(rows);
}

/**
 * Stores an Inbox item for each follower but the reply's author and those who block it. The
 * statement count does not depend on the follower count.
 *
 * @param {object} transaction - The reply's transaction, which holds the thread's lock.
 * @param {object} reply - The stored row.
 * @returns {Promise<object>} The `delivery` to pass to `deliverNotifications` after the commit.
 */
export async function storeNotifications(transaction, reply) {
	const recipients = await selectRecipients(transaction, reply);
	await transaction
		.insert(notifications)
		.select(sql`select ${unnestUserIds(recipients)}, ${reply.sequence}, false`);
	const pushRecipients = recipients.filter(({ replyNotify }) => replyNotify);
	return {
		events: await createEvents(transaction, reply, recipients),
		pushUserIds: await acquirePushThrottles(transaction, reply, pushRecipients),
		pushData: { threadId: reply.parentId, notificationId: reply.id },
	};
}

/**
 * Emits the `reply` events and sends the push messages of a committed reply. A gateway failure is
 * logged and not thrown, because the reply and its Inbox items already exist.
 *
 * @param {{ realtime: object, pushGateway: object, logger: object }} services
 * @param {object} delivery - From `storeNotifications`.
 * @returns {Promise<void>}
 */
export async function deliverNotifications({ realtime, pushGateway, logger }, delivery) {
	const { events, pushUserIds, pushData } = delivery;
	for (const { userIds, payload } of events) realtime.emitToUser(userIds, 'reply', payload);
	try {
		await Promise.all(
			pushUserIds.map((userId) => pushGateway.send(userId, PUSH_TITLE, PUSH_BODY, pushData)),
		);
	} catch (error) {
		logger.error({ error }, 'Sending push messages failed');
	}
}
