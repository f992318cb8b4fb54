import { integer, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytea } from '../database/columns.js';

export const rateLimitCounters = pgTable('rate_limit_counters', {
	keyHash: bytea().primaryKey(),
	count: integer().notNull(),
	expiresAt: timestamp({ withTimezone: true }).notNull(),
});
