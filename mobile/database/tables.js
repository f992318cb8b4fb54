import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Every tracking record. `body` is the record as it is synced; the other columns are derived from
 * it for indexing. They are null for a tombstone, so no range or child query returns one.
 */
export const records = sqliteTable(
	'records',
	{
		id: text().primaryKey(),
		type: text().notNull(),
		updatedAt: text().notNull(),
		body: text({ mode: 'json' }).notNull(),
		startMs: integer(),
		endMs: integer(),
		attackId: text(),
	},
	(table) => [
		index('records_start_index').on(table.type, table.startMs),
		index('records_end_index')
			.on(table.endMs, table.startMs)
			.where(sql`end_ms is not null`),
		index('records_attack_index')
			.on(table.attackId)
			.where(sql`attack_id is not null`),
	],
);

/** The record versions that the server has not acknowledged, or has refused with `rejection`. */
export const syncQueue = sqliteTable('sync_queue', {
	recordId: text().primaryKey(),
	updatedAt: text().notNull(),
	rejection: text({ mode: 'json' }),
});

/** Unsynced state of the account on this device: profile, sync cursor, drafts, caches. */
export const keyValues = sqliteTable('key_values', {
	key: text().primaryKey(),
	value: text({ mode: 'json' }).notNull(),
});
