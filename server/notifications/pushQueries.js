import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fernshade/core/time';
import { and, arrayContains, eq, gt, gte, inArray, isNull, lte, not, or, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { posts } from '../community/tables.js';
import { selectUnreadNotifications } from './inboxQueries.js';
import { pushMessages, pushThrottles } from './tables.js';

const MESSAGE_LIFETIME_MS = DAY_MS;

const notificationId = sql`(${pushMessages.content} -> 'data' ->> 'notificationId')::uuid`;

function serializePushMessage({ id, content, createdAt }) {
	return { id, ...content, createdAt: createdAt.toISOString() };
}

/**
 * Stores one message for several members. A deleted member is skipped.
 *
 * @param {object} database
 * @param {{ userIds: string[], content: object, now: Date }} parameters
 * @returns {Promise<object>} The API's `PushMessage`.
 */
export async function storePushMessage(database, { userIds, content, now }) {
	const id = randomUUID();
	await database.insert(pushMessages).select(sql`
		select ${users.id}, ${id}, ${JSON.stringify(content)}, ${now}, '{}'
		from ${users} where ${users.id} = any(${sql.param(userIds)}) for key share`);
	return serializePushMessage({ id, content, createdAt: now });
}

/**
 * Returns the messages sent since a session's sign-in that it has not collected, oldest first,
 * and marks them as collected. It skips a message that is a day old or no longer unread.
 *
 * @param {object} database
 * @param {{ userId: string, session: { id: string, createdAt: Date }, now: Date }} parameters
 * @returns {Promise<object[]>} The API's `PushMessage` objects.
 */
export async function collectPushMessages(database, { userId, session, now }) {
	const { collectorSessionIds, createdAt } = pushMessages;
	const unreadIds = selectUnreadNotifications(database, userId, { id: posts.id });
	const rows = await database
		.update(pushMessages)
		.set({ collectorSessionIds: sql`array_append(${collectorSessionIds}, ${session.id})` })
		.where(
			and(
				eq(pushMessages.userId, userId),
				gte(createdAt, session.createdAt),
				gt(createdAt, new Date(now - MESSAGE_LIFETIME_MS)),
				not(arrayContains(collectorSessionIds, [session.id])),
				or(isNull(notificationId), inArray(notificationId, unreadIds)),
			),
		)
		.returning();
	return rows.sort((first, second) => first.createdAt - second.createdAt).map(serializePushMessage);
}

/**
 * Deletes the push messages and throttles that have no effect any more.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @returns {Promise<void>}
 */
export async function deleteExpiredPushRows({ database, clock }) {
	const now = new Date(clock.now());
	await database.delete(pushThrottles).where(lte(pushThrottles.expiresAt, now));
	await database
		.delete(pushMessages)
		.where(lte(pushMessages.createdAt, new Date(now - MESSAGE_LIFETIME_MS)));
}
