import { sql } from 'drizzle-orm';
import {
	bigint,
	boolean,
	check,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	timestamp,
	uniqueIndex,
	uuid,
} from 'drizzle-orm/pg-core';
import { createActorColumn, createOwnerColumn, users } from '../account/tables.js';
import { createSequenceColumn } from '../database/columns.js';

/**
 * Defines a reference to a post. Posts change state and are never removed.
 *
 * @returns {object} A column builder.
 */
export const createPostColumn = () => uuid().references(() => posts.id);

const createSpaceColumn = () =>
	uuid()
		.notNull()
		.references(() => spaces.id);

export const spaces = pgTable(
	'spaces',
	{
		id: uuid().primaryKey().defaultRandom(),
		sequence: createSequenceColumn(),
		name: text().notNull(),
		description: text().notNull(),
		threadCount: integer().notNull().default(0),
	},
	(table) => [uniqueIndex('spaces_name_index').on(sql`lower(${table.name})`)],
);

export const spaceModerators = pgTable(
	'space_moderators',
	{ userId: createOwnerColumn(), spaceId: createSpaceColumn() },
	(table) => [primaryKey({ columns: [table.userId, table.spaceId] })],
);

export const posts = pgTable(
	'posts',
	{
		id: uuid().primaryKey().defaultRandom(),
		sequence: createSequenceColumn(),
		spaceId: createSpaceColumn(),
		parentId: createPostColumn(),
		authorId: createActorColumn(),
		anonymous: boolean().notNull(),
		// Whatever another member can observe (name, badge, blocks) is joined on this column alone.
		namedAuthorId: uuid().generatedAlwaysAs(sql`case when not anonymous then author_id end`),
		body: text(),
		state: text({ enum: ['visible', 'hidden', 'deleted'] })
			.notNull()
			.default('visible'),
		// The sequence of the moderation action that last hid the post.
		hideSequence: bigint({ mode: 'number' }),
		replyCount: integer().notNull().default(0),
		createdAt: timestamp({ withTimezone: true }).notNull(),
		editedAt: timestamp({ withTimezone: true }),
	},
	(table) => [
		index('posts_feed_index')
			.on(table.spaceId, table.sequence)
			.where(sql`parent_id is null`),
		index('posts_replies_index')
			.on(table.parentId, table.sequence)
			.where(sql`parent_id is not null`),
		index('posts_hidden_index')
			.on(table.hideSequence)
			.where(sql`state = 'hidden'`),
		// Unordered on purpose: the planner would page a quiet space by scanning a B-tree of all posts.
		index('posts_sequence_index').using('hash', table.sequence),
		index('posts_author_index').on(table.authorId, table.parentId),
		check('posts_body_check', sql`(state = 'deleted') = (body is null)`),
	],
);

export const follows = pgTable(
	'follows',
	{ userId: createOwnerColumn(), postId: createPostColumn().notNull() },
	(table) => [
		primaryKey({ columns: [table.userId, table.postId] }),
		index('follows_post_index').on(table.postId),
	],
);

export const savedPosts = pgTable(
	'saved_posts',
	{
		userId: createOwnerColumn(),
		postId: createPostColumn().notNull(),
		sequence: createSequenceColumn(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.postId] }),
		index('saved_posts_list_index').on(table.userId, table.sequence),
	],
);

export const blocks = pgTable(
	'blocks',
	{
		id: uuid().primaryKey().defaultRandom(),
		sequence: createSequenceColumn(),
		userId: createOwnerColumn(),
		blockedUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
		postId: createPostColumn(),
		createdAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [
		uniqueIndex('blocks_member_index').on(table.blockedUserId, table.userId),
		uniqueIndex('blocks_post_index').on(table.userId, table.postId),
		check('blocks_target_check', sql`num_nonnulls(blocked_user_id, post_id) = 1`),
	],
);
