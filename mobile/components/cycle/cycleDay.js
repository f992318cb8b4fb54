import { findOverlappingPeriod, getLastPeriodDate } from '@fernshade/core/schemas';
import { CYCLE_COVERAGE_DAYS_AFTER } from '@fernshade/core/statistics';
import { addDays, countDaysBetween } from '@fernshade/core/time';

// The limits of one-tap suggestions. The editor accepts a period of any length.
const MAX_SUGGESTED_LENGTH_DAYS = 14;
const MAX_SUGGESTED_SHIFT_DAYS = 7;

/**
 * Relates a date to the periods around it. Giving `endablePeriod` that end date, or `movablePeriod`
 * that start date, never creates an overlap.
 *
 * @param {object[]} periods - Oldest first.
 * @param {string} date
 * @returns {{ coveringPeriod: object | null, endablePeriod: object | null, movablePeriod: object | null,
 *   canStart: boolean, isAwaitingEnd: boolean }} `isAwaitingEnd` marks the days soon after a start that
 *   has no end. In their first week another start is taken as a correction, not as a new period.
 */
export function getCycleDay(periods, date) {
	const coveringPeriod = findOverlappingPeriod(periods, { startDate: date });
	const previousPeriod = periods.filter(({ startDate }) => startDate <= date).at(-1);
	const nextPeriod = periods.find(({ startDate }) => startDate > date);
	const isPreviousNear = previousPeriod?.startDate > addDays(date, -MAX_SUGGESTED_LENGTH_DAYS);
	const isNextNear = nextPeriod?.startDate <= addDays(date, MAX_SUGGESTED_SHIFT_DAYS);
	const startedPeriod = coveringPeriod ?? (isPreviousNear ? previousPeriod : null);
	const isAwaitingEnd = !coveringPeriod && startedPeriod?.endDate === null;
	const isJustStarted =
		isAwaitingEnd && startedPeriod.startDate >= addDays(date, -MAX_SUGGESTED_SHIFT_DAYS);
	const upcomingPeriod = !coveringPeriod && isNextNear ? nextPeriod : null;
	return {
		coveringPeriod,
		endablePeriod: startedPeriod?.endDate === date ? null : startedPeriod,
		movablePeriod: isJustStarted ? startedPeriod : upcomingPeriod,
		canStart: !coveringPeriod && !isJustStarted,
		isAwaitingEnd,
	};
}

/**
 * Counts the days from a period's start to the next one's.
 *
 * @param {object} period
 * @param {object} [nextPeriod]
 * @returns {number | null} Null for periods that overlap, as when two devices marked the same one,
 *   and for an interval so long that it is more likely a gap in logging.
 */
export function getCycleLength(period, nextPeriod) {
	if (!nextPeriod || nextPeriod.startDate <= getLastPeriodDate(period)) return null;
	const dayCount = countDaysBetween(period.startDate, nextPeriod.startDate);
	return dayCount <= CYCLE_COVERAGE_DAYS_AFTER ? dayCount : null;
}
