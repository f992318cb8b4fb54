import { REPORT_REASONS } from '@fernshade/core/schemas';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createActorColumn } from '../account/tables.js';
import { createPostColumn } from '../community/tables.js';
import { createSequenceColumn } from '../database/columns.js';

export const reports = pgTable(
	'reports',
	{
		sequence: createSequenceColumn().primaryKey(),
		postId: createPostColumn().notNull(),
		reporterId: createActorColumn(),
		reason: text({ enum: REPORT_REASONS }).notNull(),
		state: text({ enum: ['open', 'actioned', 'dismissed'] })
			.notNull()
			.default('open'),
		// The post's text at the time of the report, kept only while the report is open.
		reportedBody: text(),
		moderatorId: createActorColumn(),
		createdAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [
		index('reports_open_index')
			.on(table.postId, table.reporterId)
			.where(sql`state = 'open'`),
		index('reports_reporter_index').on(table.reporterId),
		index('reports_moderator_index').on(table.moderatorId),
	],
);

export const moderationActions = pgTable(
	'moderation_actions',
	{
		sequence: createSequenceColumn().primaryKey(),
		postId: createPostColumn().notNull(),
		moderatorId: createActorColumn(),
		action: text({ enum: ['hide', 'restore', 'dismiss', 'suspend'] }).notNull(),
		suspensionDays: integer(),
		createdAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [index('moderation_actions_moderator_index').on(table.moderatorId)],
);
