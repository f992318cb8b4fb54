import { DAY_MS, HOUR_MS } from '@fernshade/core/time';
import { and, between, eq, sql } from 'drizzle-orm';
import { pressureReadings } from './tables.js';

const EARTH_RADIUS_KM = 6371;
const MAX_DISTANCE_KM = 100;
const MAX_DISTANCE_RADIANS = MAX_DISTANCE_KM / EARTH_RADIUS_KM;
const MAX_DISTANCE_DEGREES = (MAX_DISTANCE_RADIANS * 180) / Math.PI;
const MAX_READING_AGE_MS = 3 * HOUR_MS;
const CHANGE_TOLERANCE_MS = 2 * HOUR_MS;

// The cosine of the central angle is periodic in longitude, so the antimeridian and the poles need
// no special case. Only the latitude band is read from the index.
async function findNearestStationId(database, { latitude, longitude, nowMs }) {
	const { rows } = await database.execute(sql`
		select id
		from (
			select id, sind(latitude) * sind(${latitude})
				+ cosd(latitude) * cosd(${latitude}) * cosd(longitude - ${longitude}) as angle_cosine
			from pressure_stations
			where latitude between ${latitude - MAX_DISTANCE_DEGREES} and ${latitude + MAX_DISTANCE_DEGREES}
			order by angle_cosine desc, id
		) as station,
		lateral (
			select from pressure_readings
			where station_id = station.id
				and observed_at > ${new Date(nowMs - MAX_READING_AGE_MS)} and observed_at <= ${new Date(nowMs)}
			limit 1
		) as recent_reading
		where angle_cosine >= ${Math.cos(MAX_DISTANCE_RADIANS)}
		order by angle_cosine desc, id
		limit 1`);
	return rows[0]?.id ?? null;
}

function listReadings(database, stationId, { startMs, endMs }) {
	const { observedAt, pascals } = pressureReadings;
	return database
		.select({ observedAt, pascals })
		.from(pressureReadings)
		.where(
			and(
				eq(pressureReadings.stationId, stationId),
				between(observedAt, new Date(startMs), new Date(endMs)),
			),
		)
		.orderBy(observedAt);
}

function computeDailyChange(readings) {
	const latest = readings.at(-1);
	const getDeviationMs = ({ observedAt }) => Math.abs(latest.observedAt - DAY_MS - observedAt);
	const [reference] = readings
		.filter((reading) => getDeviationMs(reading) <= CHANGE_TOLERANCE_MS)
		.sort((first, second) => getDeviationMs(first) - getDeviationMs(second));
	return reference ? latest.pascals - reference.pascals : null;
}

/**
 * Reports the pressure at the nearest station within 100 km that has a reading under 3 hours old.
 *
 * @param {object} database
 * @param {{ latitude: number, longitude: number, sinceMs: number | null, nowMs: number }} parameters
 *   Without `sinceMs`, `readings` covers the 24 hours before the latest one.
 * @returns {Promise<{ stationId: string, observedAt: Date, pascals: number,
 *   change24hPascals: number | null, readings: object[] } | null>} Null without such a station.
 */
export async function findPressureReport(database, { sinceMs, ...parameters }) {
	const stationId = await findNearestStationId(database, parameters);
	if (stationId === null) return null;

	const endMs = parameters.nowMs;
	const startMs = Math.min(
		sinceMs ?? endMs,
		endMs - MAX_READING_AGE_MS - DAY_MS - CHANGE_TOLERANCE_MS,
	);
	const readings = await listReadings(database, stationId, { startMs, endMs });
	const latest = readings.at(-1);
	const firstListedMs = sinceMs ?? latest.observedAt - DAY_MS;
	return {
		stationId,
		...latest,
		change24hPascals: computeDailyChange(readings),
		readings: readings.filter(({ observedAt }) => observedAt >= firstListedMs),
	};
}
