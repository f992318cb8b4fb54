import {
	boolean,
	doublePrecision,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	timestamp,
} from 'drizzle-orm/pg-core';

export const pressureStations = pgTable(
	'pressure_stations',
	{
		id: text().primaryKey(),
		latitude: doublePrecision().notNull(),
		longitude: doublePrecision().notNull(),
		lastObservedAt: timestamp({ withTimezone: true }).notNull(),
	},
	(table) => [index('pressure_stations_latitude_index').on(table.latitude)],
);

/**
 * The first reading stored for a station in each three-hour interval is kept for the long term. The
 * others are `isTemporary`, so thinning is an indexed delete that never scans the history.
 */
export const pressureReadings = pgTable(
	'pressure_readings',
	{
		stationId: text()
			.notNull()
			.references(() => pressureStations.id, { onDelete: 'cascade' }),
		observedAt: timestamp({ withTimezone: true }).notNull(),
		pascals: integer().notNull(),
		isTemporary: boolean().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.stationId, table.observedAt] }),
		index('pressure_readings_expiry_index').on(table.isTemporary, table.observedAt),
	],
);
