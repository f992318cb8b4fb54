import { HOUR_MS } from '@fernshade/core/time';

export const METAR_HEADER =
	'raw_text,station_id,observation_time,latitude,longitude,altim_in_hg,elevation_m';

/**
 * Builds the readings of one station, for `storeReadings`.
 *
 * @param {{ stationId: string, latitude: number, longitude: number }} station
 * @param {number} nowMs
 * @param {Record<number, number>} pascalsByHoursAgo
 * @returns {import('../pressure/storeReadings.js').StationReading[]}
 */
export function buildStationReadings(station, nowMs, pascalsByHoursAgo) {
	return Object.entries(pascalsByHoursAgo).map(([hoursAgo, pascals]) => ({
		...station,
		observedAt: new Date(Math.round(nowMs - hoursAgo * HOUR_MS)),
		pascals,
	}));
}
