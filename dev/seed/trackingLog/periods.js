import { CYCLE_WINDOW_DAYS_AFTER, CYCLE_WINDOW_DAYS_BEFORE } from '@fernshade/core/statistics';
import { addDays, countDaysBetween } from '@fernshade/core/time';
import { createRandom } from './createRandom.js';
import { createRecord, getLocalEpochMs } from './records.js';

const ANCHOR_DATE = '2000-01-01';
const MEAN_CYCLE_DAYS = 29;

/** Each period depends only on `seed` and its index, so no month depends on an earlier one. */
function getNearestPeriod(seed, date) {
	const cycleIndex = Math.round(countDaysBetween(ANCHOR_DATE, date) / MEAN_CYCLE_DAYS);
	const random = createRandom(seed, 'period', cycleIndex);
	const startDate = addDays(ANCHOR_DATE, cycleIndex * MEAN_CYCLE_DAYS + random.getInteger(-2, 2));
	return { startDate, endDate: addDays(startDate, random.getInteger(3, 5)) };
}

/**
 * Tells whether a date is in the alignment window of a generated period.
 *
 * @param {string | number} seed
 * @param {string} date
 * @returns {boolean}
 */
export function isPerimenstrualDate(seed, date) {
	const dayOffset = countDaysBetween(getNearestPeriod(seed, date).startDate, date);
	return dayOffset >= -CYCLE_WINDOW_DAYS_BEFORE && dayOffset <= CYCLE_WINDOW_DAYS_AFTER;
}

/**
 * Generates the periods that start on `dates`. One that has not ended before `today` has no end.
 *
 * @param {string | number} seed
 * @param {string[]} dates
 * @param {string} today
 * @returns {object[]}
 */
export function generatePeriods(seed, dates, today) {
	return dates.flatMap((date) => {
		const period = getNearestPeriod(seed, date);
		if (period.startDate !== date) return [];
		const endDate = period.endDate < today ? period.endDate : null;
		const version = { naturalKey: [date], updatedMs: getLocalEpochMs(endDate ?? date, 20) };
		return createRecord('cycleEntry', version, { startDate: date, endDate });
	});
}
