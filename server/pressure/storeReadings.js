import { splitIntoBatches } from '@fernshade/core/collections';
import { sql } from 'drizzle-orm';
import { getRetentionTimes, THINNING_INTERVAL_MS } from './retention.js';
import { runPressureWrite } from './runPressureWrite.js';

/**
 * @typedef {object} StationReading
 * @property {string} stationId
 * @property {number} latitude
 * @property {number} longitude
 * @property {Date} observedAt
 * @property {number} pascals - An integer.
 */

const BATCH_SIZE = 5000;

function selectIncomingRows(readings) {
	const rows = readings.map(({ stationId, observedAt, ...values }, index) => {
		const intervalStartMs = observedAt - (observedAt % THINNING_INTERVAL_MS);
		return {
			...values,
			index,
			station_id: stationId,
			observed_at: observedAt,
			interval_start: new Date(intervalStartMs),
			interval_end: new Date(intervalStartMs + THINNING_INTERVAL_MS),
		};
	});
	return sql`
		select distinct on (station_id, observed_at) *
		from json_to_recordset(${JSON.stringify(rows)}) as (
			index int, station_id text, latitude float8, longitude float8, pascals int,
			observed_at timestamptz, interval_start timestamptz, interval_end timestamptz
		)
		order by station_id, observed_at, index desc`;
}

async function storeBatch(transaction, readings, thinningTime) {
	const incomingRows = selectIncomingRows(readings);
	await transaction.execute(sql`
		insert into pressure_stations (id, latitude, longitude, last_observed_at)
		select distinct on (station_id) station_id, latitude, longitude, observed_at
		from (${incomingRows}) as incoming
		order by station_id, observed_at desc
		on conflict (id) do update
		set latitude = excluded.latitude, longitude = excluded.longitude,
			last_observed_at = excluded.last_observed_at
		where excluded.last_observed_at >= pressure_stations.last_observed_at`);
	const { rowCount } = await transaction.execute(sql`
		with classified as (
			select *, row_number() over (partition by station_id, interval_start order by observed_at) > 1
				or exists (
					select from pressure_readings as stored
					where stored.station_id = incoming.station_id and not stored.is_temporary
						and stored.observed_at >= interval_start and stored.observed_at < interval_end
						and stored.observed_at <> incoming.observed_at
				) as is_temporary
			from (${incomingRows}) as incoming
		)
		insert into pressure_readings (station_id, observed_at, pascals, is_temporary)
		select station_id, observed_at, pascals, is_temporary from classified
		where not is_temporary or observed_at >= ${thinningTime}
		on conflict (station_id, observed_at) do update set pascals = excluded.pascals
		where excluded.pascals <> pressure_readings.pascals`);
	return rowCount;
}

/**
 * Stores readings and their stations, idempotently. A station keeps the position of its latest
 * reading, a different value for a stored time is a correction, and old readings arrive thinned.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @param {StationReading[]} readings
 * @returns {Promise<number>} The number of readings added or corrected.
 */
export async function storeReadings({ database, clock }, readings) {
	const { thinningTime } = getRetentionTimes(clock.now());
	let storedCount = 0;
	for (const batch of splitIntoBatches(readings, BATCH_SIZE)) {
		storedCount += await runPressureWrite(database, (transaction) =>
			storeBatch(transaction, batch, thinningTime),
		);
	}
	return storedCount;
}
