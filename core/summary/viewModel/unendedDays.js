import { formatCount } from './formatting.js';

const countUnendedDays = (days) => days.filter((day) => day.isFromUnendedAttack).length;

/**
 * Returns the footnote mark of a figure that counts days from an unended attack.
 *
 * @param {import('../../statistics/types.js').DayStatistics[]} days - Those that the figure covers.
 * @returns {string} Empty without such a day.
 */
export function getUnendedMark(days) {
	return countUnendedDays(days) > 0 ? '*' : '';
}

/**
 * Returns the footnote that explains `getUnendedMark`.
 *
 * @param {import('../../statistics/types.js').DayStatistics[]} days
 * @returns {string | null}
 */
export function describeUnendedDays(days) {
	const dayCount = countUnendedDays(days);
	if (dayCount === 0) return null;
	return `* Includes ${formatCount(dayCount, 'day')} from an attack that has not been ended.`;
}
