import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createOwnerColumn, users } from '../account/tables.js';
import { bytea } from '../database/columns.js';

export const signInCodes = pgTable('sign_in_codes', {
	authSubject: text().primaryKey(),
	codeHash: bytea().notNull(),
	expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
	'sessions',
	{
		id: uuid().primaryKey().defaultRandom(),
		tokenHash: bytea().notNull().unique('sessions_token_hash_unique'),
		userId: createOwnerColumn(),
		createdAt: timestamp({ withTimezone: true }).notNull(),
		lastUsedAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [index('sessions_user_id_index').on(table.userId)],
);

/** The tokens of ended sessions. A null `userId` means that the account was deleted. */
export const revokedTokens = pgTable(
	'revoked_tokens',
	{
		tokenHash: bytea().primaryKey(),
		userId: uuid().references(() => users.id, { onDelete: 'set null' }),
	},
	(table) => [index('revoked_tokens_user_id_index').on(table.userId)],
);
