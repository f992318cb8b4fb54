import { countMatches } from '../collections/index.js';
import { addDays, getLocalDate, listDates } from '../time/index.js';
import { filterLiveRecords, getRatio } from './aggregation.js';
import {
	CYCLE_COVERAGE_DAYS_AFTER,
	CYCLE_WINDOW_DAYS_AFTER,
	CYCLE_WINDOW_DAYS_BEFORE,
	MIN_PERIOD_COUNT,
} from './thresholds.js';

/** Returns the dates of a range that any `[firstDate, lastDate]` interval covers. */
function getCoveredDates(intervals, { startDate, endDate }) {
	const overlappingIntervals = intervals.filter(
		([firstDate, lastDate]) => firstDate <= endDate && lastDate >= startDate,
	);
	const isCovered = (date) =>
		overlappingIntervals.some(([firstDate, lastDate]) => firstDate <= date && date <= lastDate);
	return new Set(listDates(startDate, endDate).filter(isCovered));
}

/**
 * Returns the period days of a range. A period without an end date has only its start date.
 *
 * @param {object[] | undefined} cycleEntries
 * @param {{ startDate: string, endDate: string }} range - Inclusive.
 * @returns {Set<string>}
 */
export function getPeriodDates(cycleEntries, range) {
	const intervals = filterLiveRecords(cycleEntries).map(({ startDate, endDate }) => [
		startDate,
		endDate ?? startDate,
	]);
	return getCoveredDates(intervals, range);
}

/**
 * Compares the share of attacks that start around a period start with the share of days that do.
 * Both shares count only dates that cycle logging covers.
 *
 * @param {object[] | undefined} cycleEntries - Of the whole log.
 * @param {object[]} attacks - Those that start in `range`.
 * @param {{ startDate: string, endDate: string, today: string }} range - Inclusive.
 * @returns {Pick<import('./types.js').Statistics, 'periodCount' | 'cycleAlignment'>}
 */
export function summarizeCycle(cycleEntries, attacks, range) {
	const periodStartDates = [
		...new Set(filterLiveRecords(cycleEntries).map(({ startDate }) => startDate)),
	];
	const periodCount = periodStartDates.length;
	if (periodCount < MIN_PERIOD_COUNT) return { periodCount, cycleAlignment: null };

	const earliestRelevantDate = addDays(range.startDate, -CYCLE_COVERAGE_DAYS_AFTER);
	const getDatesAroundStarts = (daysAfter) => {
		const intervals = periodStartDates
			.filter((date) => date >= earliestRelevantDate)
			.map((date) => [addDays(date, -CYCLE_WINDOW_DAYS_BEFORE), addDays(date, daysAfter)]);
		return getCoveredDates(intervals, range);
	};
	const coveredDates = getDatesAroundStarts(CYCLE_COVERAGE_DAYS_AFTER);
	const windowDates = getDatesAroundStarts(CYCLE_WINDOW_DAYS_AFTER);

	const [attackCount, alignedAttackCount] = [coveredDates, windowDates].map((dates) =>
		countMatches(attacks, ({ startAt }) => dates.has(getLocalDate(startAt))),
	);
	const [dayCount, windowDayCount] = [coveredDates, windowDates].map((dates) =>
		countMatches([...dates], (date) => date <= range.today),
	);
	return {
		periodCount,
		cycleAlignment: {
			attackCount,
			alignedAttackCount,
			attackRate: getRatio(alignedAttackCount, attackCount),
			dayCount,
			windowDayCount,
			baselineRate: getRatio(windowDayCount, dayCount),
		},
	};
}
