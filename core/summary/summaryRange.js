import { computeStatistics } from '../statistics/index.js';
import { addMonths, getLocalDate, getMonth, getMonthBounds } from '../time/index.js';

export const SUMMARY_MONTH_COUNT = 3;

const MAX_PREVIOUS_MONTH_DEFAULT_DAY = 14;

/**
 * Returns the first month of the summary that ends with `endMonth`.
 *
 * @param {string} endMonth
 * @returns {string}
 */
export function getStartMonth(endMonth) {
	return addMonths(endMonth, 1 - SUMMARY_MONTH_COUNT);
}

/**
 * Returns the month with which a summary ends by default: the current one, or the previous one
 * during a month's first 14 days if the log reaches back to the first month of that summary.
 *
 * @param {object} trackingLog - Must contain the first entries of the whole log.
 * @param {{ now: string }} options
 * @returns {string}
 */
export function getDefaultEndMonth(trackingLog, { now }) {
	const month = getMonth(now);
	if (Number(getLocalDate(now).slice(-2)) > MAX_PREVIOUS_MONTH_DEFAULT_DAY) return month;

	const options = { startMonth: month, endMonth: month, now };
	const { firstEntryDate } = computeStatistics(trackingLog, options);
	const previousMonth = addMonths(month, -1);
	return getMonth(firstEntryDate ?? now) <= getStartMonth(previousMonth) ? previousMonth : month;
}

/**
 * Returns the dates that a log must cover for a summary: its three months and the three before.
 *
 * @param {string} endMonth
 * @returns {{ startDate: string, endDate: string }}
 */
export function getSummaryDateRange(endMonth) {
	return getMonthBounds(getStartMonth(addMonths(endMonth, -SUMMARY_MONTH_COUNT)), endMonth);
}
