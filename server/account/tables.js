import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import {
	bigint,
	boolean,
	doublePrecision,
	integer,
	pgTable,
	text,
	timestamp,
	uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
	id: uuid().primaryKey().defaultRandom(),
	authSubject: text().notNull().unique('users_auth_subject_unique'),
	createdAt: timestamp({ withTimezone: true }).notNull(),
	suspendedUntil: timestamp({ withTimezone: true }),
	syncRevision: bigint({ mode: 'number' }).notNull().default(0),
	recordCount: integer().notNull().default(0),
	displayName: text(),
	onboardingCompleted: boolean().notNull().default(DEFAULT_PROFILE.onboardingCompleted),
	guidelinesAccepted: boolean().notNull().default(DEFAULT_PROFILE.guidelinesAccepted),
	theme: text().notNull().default(DEFAULT_PROFILE.theme),
	migraineMode: boolean().notNull().default(DEFAULT_PROFILE.migraineMode),
	textScale: doublePrecision().notNull().default(DEFAULT_PROFILE.textScale),
	reducedMotion: boolean().notNull().default(DEFAULT_PROFILE.reducedMotion),
	handedness: text().notNull().default(DEFAULT_PROFILE.handedness),
	cycleTracking: boolean().notNull().default(DEFAULT_PROFILE.cycleTracking),
	replyNotify: boolean().notNull().default(DEFAULT_PROFILE.replyNotify),
	locationEnabled: boolean().notNull().default(DEFAULT_PROFILE.locationEnabled),
	locationLat: doublePrecision(),
	locationLon: doublePrecision(),
});

/**
 * Defines the column that names a row's owner. Account deletion deletes the row.
 *
 * @returns {object} A column builder.
 */
export const createOwnerColumn = () =>
	uuid()
		.notNull()
		.references(() => users.id, { onDelete: 'cascade' });

/**
 * Defines the column that names who created a row. Account deletion clears it and keeps the row.
 *
 * @returns {object} A column builder.
 */
export const createActorColumn = () => uuid().references(() => users.id, { onDelete: 'set null' });
