import { countMatches, groupBy } from '../collections/index.js';
import { getLocalDate, getOffsetMinutes, toEpochMs, toEventTime } from '../time/index.js';
import { getMean, getRatio, sortLiveRecords } from './aggregation.js';
import { PRESSURE_DROP_PASCALS, PRESSURE_DROP_WINDOW_MS } from './thresholds.js';

/**
 * Measures each reading against the highest reading of the same station in the preceding 24 hours,
 * in one pass over the sorted readings.
 *
 * @param {object[] | undefined} pressureReadings
 * @returns {import('./types.js').PressureDrop[]} Oldest first.
 */
function measurePressureDrops(pressureReadings) {
	// Per station, the readings that can still be a window's maximum, in decreasing pressure.
	const queuesByStation = new Map();

	return sortLiveRecords(pressureReadings, 'observedAt').map((reading) => {
		const { stationId, pascals } = reading;
		const epochMs = toEpochMs(reading.observedAt);
		if (!queuesByStation.has(stationId)) queuesByStation.set(stationId, []);
		const queue = queuesByStation.get(stationId);

		while (queue.length > 0 && epochMs - queue[0].epochMs > PRESSURE_DROP_WINDOW_MS) queue.shift();
		const dropPascals = queue.length > 0 ? Math.max(0, queue[0].pascals - pascals) : null;
		while (queue.length > 0 && queue.at(-1).pascals <= pascals) queue.pop();
		queue.push({ epochMs, pascals });

		return { reading, dropPascals, hasDrop: (dropPascals ?? 0) >= PRESSURE_DROP_PASCALS };
	});
}

/**
 * Applies the drop rule to the latest reading. A change of station is never a drop.
 *
 * @param {object[]} pressureReadings - Must cover the 24 hours before the latest one.
 * @returns {import('./types.js').PressureDrop | null} Null without a live reading.
 */
export function getLatestPressureDrop(pressureReadings) {
	return measurePressureDrops(pressureReadings).at(-1) ?? null;
}

/** A station time in UTC carries no local offset, so it takes that of `now`. */
function getReadingDate({ observedAt }, now) {
	if (!observedAt.endsWith('Z')) return getLocalDate(observedAt);
	return getLocalDate(toEventTime(toEpochMs(observedAt), getOffsetMinutes(now)));
}

/**
 * Computes the mean pressure of each local date with a reading, and whether it had a drop.
 *
 * @param {object[] | undefined} pressureReadings
 * @param {{ now: string }} options
 * @returns {Map<string, { pascals: number, hasPressureDrop: boolean | null }>} `hasPressureDrop` is
 *   null when no reading of the date has an earlier one to compare with.
 */
export function getPressureByDate(pressureReadings, { now }) {
	const dropsByDate = groupBy(measurePressureDrops(pressureReadings), ({ reading }) =>
		getReadingDate(reading, now),
	);
	const summarizeDate = (drops) => ({
		pascals: getMean(drops.map(({ reading }) => reading.pascals)),
		hasPressureDrop: drops.every(({ dropPascals }) => dropPascals === null)
			? null
			: drops.some(({ hasDrop }) => hasDrop),
	});
	return new Map([...dropsByDate].map(([date, drops]) => [date, summarizeDate(drops)]));
}

/**
 * Compares the share of attacks that start on a day with a pressure drop with the share of days
 * that have one. Both shares count only days on which a drop could be measured.
 *
 * @param {import('./types.js').DayStatistics[]} days
 * @param {object[]} attacks
 * @returns {import('./types.js').PressureAlignment | null} Null without such a day.
 */
export function computePressureAlignment(days, attacks) {
	const measuredDays = days.filter(({ hasPressureDrop }) => hasPressureDrop !== null);
	if (measuredDays.length === 0) return null;

	const dropDays = measuredDays.filter(({ hasPressureDrop }) => hasPressureDrop);
	const [attackCount, alignedAttackCount] = [measuredDays, dropDays].map((selectedDays) => {
		const dates = new Set(selectedDays.map(({ date }) => date));
		return countMatches(attacks, ({ startAt }) => dates.has(getLocalDate(startAt)));
	});
	return {
		attackCount,
		alignedAttackCount,
		attackRate: getRatio(alignedAttackCount, attackCount),
		dayCount: measuredDays.length,
		dropDayCount: dropDays.length,
		baselineRate: dropDays.length / measuredDays.length,
	};
}
