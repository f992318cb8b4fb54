import { integer, pgTable } from 'drizzle-orm/pg-core';
import { bytea } from '../database/columns.js';

/** One row: the master key, encrypted under `SERVER_SECRET`. */
export const masterKeys = pgTable('master_keys', {
	id: integer().primaryKey().default(1),
	encryptedKey: bytea().notNull(),
});
