import { getLatestPressureDrop, PRESSURE_DROP_WINDOW_MS } from '@fernshade/core/statistics';
import { compareEventTimes, HOUR_MS, toEpochMs } from '@fernshade/core/time';

const SAMPLING_INTERVAL_MS = 3 * HOUR_MS;

/**
 * Returns the start of the 3-hour sampling interval that contains an instant.
 *
 * @param {number} epochMs
 * @returns {number}
 */
export function getIntervalStartMs(epochMs) {
	return epochMs - (epochMs % SAMPLING_INTERVAL_MS);
}

/** Lists a report's readings within `windowMs` of its latest one, which is always the last. */
function listReadings({ observedAt, pascals, readings }, windowMs) {
	const earlierReadings = readings.filter((reading) => {
		const ageMs = compareEventTimes(observedAt, reading.observedAt);
		return ageMs > 0 && ageMs <= windowMs;
	});
	return [...earlierReadings, { observedAt, pascals }];
}

/**
 * Reduces a `/pressure` response to what Home shows. All of it is from one station, so a change of
 * station is never a drop.
 *
 * @param {object} report
 * @returns {{ observedAt: string, pascals: number, change24hPascals: number | null,
 *   dropPascals: number | null, readings: object[] }} `dropPascals` is null below the threshold, and
 *   `readings` covers 24 hours.
 */
export function summarizeReport(report) {
	const readings = listReadings(report, PRESSURE_DROP_WINDOW_MS);
	const { hasDrop, dropPascals } = getLatestPressureDrop(readings);
	return { ...report, readings, dropPascals: hasDrop ? dropPascals : null };
}

/**
 * Chooses the readings for the member's log: the first of each 3-hour interval, as the server keeps
 * them, and both ends of a flagged drop, so that Patterns agrees with Home.
 *
 * @param {object} report
 * @param {{ isSameStation: boolean }} options - Of a new station only 24 hours are chosen, since the
 *   member may have been elsewhere before, and its latest reading, from which the next backfill starts.
 * @returns {{ observedAt: string, pascals: number }[]} Oldest first.
 */
export function selectReadingsToStore(report, { isSameStation }) {
	const { readings: recentReadings, dropPascals } = summarizeReport(report);
	const readings = isSameStation ? listReadings(report, Infinity) : recentReadings;
	const requiredReadings = [
		recentReadings.find(({ pascals }) => pascals - report.pascals === dropPascals),
		(dropPascals !== null || !isSameStation) && readings.at(-1),
	];
	const intervalStarts = readings.map(({ observedAt }) =>
		getIntervalStartMs(toEpochMs(observedAt)),
	);
	return readings.filter(
		(reading, index) =>
			intervalStarts[index] !== intervalStarts[index - 1] || requiredReadings.includes(reading),
	);
}
