import { sql } from 'drizzle-orm';
import {
	bigint,
	boolean,
	index,
	jsonb,
	pgTable,
	primaryKey,
	text,
	timestamp,
	uuid,
} from 'drizzle-orm/pg-core';
import { createOwnerColumn } from '../account/tables.js';
import { sessions } from '../auth/tables.js';

// Posts are never removed, so these tables need no foreign key to them, which would be checked
// once per follower of every reply.

/**
 * Keyed by the reply. With a sequence of their own, the gaps between cursors would reveal the
 * other followers' positions, an anonymous author's among them.
 */
export const notifications = pgTable(
	'notifications',
	{
		userId: createOwnerColumn(),
		replySequence: bigint({ mode: 'number' }).notNull(),
		read: boolean().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.replySequence] }),
		index('notifications_unread_index')
			.on(table.userId)
			.where(sql`not read`),
	],
);

export const pushThrottles = pgTable(
	'push_throttles',
	{
		userId: createOwnerColumn(),
		threadId: uuid().notNull(),
		expiresAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.threadId] })],
);

export const pushMessages = pgTable(
	'push_messages',
	{
		userId: createOwnerColumn(),
		id: uuid().notNull(),
		content: jsonb().notNull(),
		createdAt: timestamp({ withTimezone: true }).notNull(),
		collectorSessionIds: uuid().array().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const pushTokens = pgTable('push_tokens', {
	sessionId: uuid()
		.primaryKey()
		.references(() => sessions.id, { onDelete: 'cascade' }),
	token: text().notNull(),
});
