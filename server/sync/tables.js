import { bigint, index, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createOwnerColumn } from '../account/tables.js';
import { bytea } from '../database/columns.js';

/** `recordKey` is a keyed hash of the user and record ids; `payload` is the encrypted record. */
export const trackingRecords = pgTable(
	'tracking_records',
	{
		userId: createOwnerColumn(),
		recordKey: bytea().notNull(),
		revision: bigint({ mode: 'number' }).notNull(),
		updatedAt: timestamp({ withTimezone: true }).notNull(),
		payload: bytea().notNull(),
	},
	(table) => [
		primaryKey({ name: 'tracking_records_pkey', columns: [table.recordKey, table.userId] }),
		index('tracking_records_revision_index').on(table.userId, table.revision),
	],
);

/** One row: the epoch that every pull cursor carries. */
export const syncEpochs = pgTable('sync_epochs', {
	id: integer().primaryKey().default(1),
	epoch: uuid().notNull().defaultRandom(),
});
