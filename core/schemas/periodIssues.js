// Rules for a period that a member edits. They depend on today and on other records, so sync skips them.

/**
 * Returns a period's last logged day. A period without an end date has only its start date.
 *
 * @param {{ startDate: string, endDate: string | null }} period
 * @returns {string}
 */
export const getLastPeriodDate = ({ startDate, endDate }) => endDate ?? startDate;

/**
 * Finds the first of some periods that shares a day with a range.
 *
 * @param {object[]} periods
 * @param {{ startDate: string, endDate?: string | null }} range - One day without an `endDate`.
 * @returns {object | null}
 */
export function findOverlappingPeriod(periods, range) {
	const isOverlapping = (period) =>
		period.startDate <= getLastPeriodDate(range) && getLastPeriodDate(period) >= range.startDate;
	return periods.find(isOverlapping) ?? null;
}

/**
 * Checks that a period's dates are in order, not in the future, and clear of every other period.
 *
 * @param {{ id?: string, startDate: string, endDate: string | null }} period
 * @param {{ periods: object[], today: string }} options - `periods` may include the stored version,
 *   whose dates never count as future: they may have been marked in a time zone further east.
 * @returns {{ code: 'future_date' | 'reversed_dates' | 'overlapping_period',
 *   field: 'startDate' | 'endDate', otherPeriod?: object } | null}
 */
export function findPeriodIssue(period, { periods, today }) {
	const storedPeriod = periods.find(({ id }) => id === period.id);
	const futureField = ['startDate', 'endDate'].find(
		(field) => period[field] > today && period[field] !== storedPeriod?.[field],
	);
	if (futureField) return { code: 'future_date', field: futureField };
	if (getLastPeriodDate(period) < period.startDate)
		return { code: 'reversed_dates', field: 'endDate' };

	const otherPeriods = periods.filter((candidate) => candidate !== storedPeriod);
	const otherPeriod = findOverlappingPeriod(otherPeriods, period);
	if (!otherPeriod) return null;
	const field = otherPeriod.startDate <= period.startDate ? 'startDate' : 'endDate';
	return { code: 'overlapping_period', field, otherPeriod };
}
