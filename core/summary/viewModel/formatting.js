import { HOUR_MS, MINUTE_MS } from '../../time/index.js';

export const NO_VALUE = '–';

const DATE_STYLES = {
	formatLongDate: { day: 'numeric', month: 'long', year: 'numeric' },
	formatLongDay: { day: 'numeric', month: 'long' },
	formatShortDate: { day: 'numeric', month: 'short', year: 'numeric' },
	formatShortDay: { day: 'numeric', month: 'short' },
	formatMonth: { month: 'long' },
	formatShortMonth: { month: 'short' },
	formatWeekday: { weekday: 'narrow' },
};

/**
 * Creates one formatter per date style. Each takes a `YYYY-MM-DD` date or a `YYYY-MM` month.
 *
 * @param {string} locale - A BCP 47 tag. The calendar is Gregorian in every locale.
 * @returns {Record<keyof DATE_STYLES, (date: string) => string>}
 */
export function createDateFormatters(locale) {
	const createFormatter = (style) => {
		const formatter = new Intl.DateTimeFormat(locale, { ...style, calendar: 'gregory' });
		return (date) => {
			const [year, month, day = 15] = date.split('-').map(Number);
			return formatter.format(new Date(year, month - 1, day, 12));
		};
	};
	return Object.fromEntries(
		Object.entries(DATE_STYLES).map(([name, style]) => [name, createFormatter(style)]),
	);
}

/**
 * Formats a count with its noun.
 *
 * @param {number} count
 * @param {string} noun - A singular whose plural ends in "s".
 * @returns {string}
 */
export function formatCount(count, noun) {
	return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rounds half up, also where binary floating point gives 57.49999999999999 for 0.575 × 100. */
const roundHalfUp = (value) => Math.round(Number(value.toFixed(8)));

/**
 * Formats an average with one decimal, rounding half up.
 *
 * @param {number} value
 * @returns {string}
 */
export function formatDecimal(value) {
	return (roundHalfUp(value * 10) / 10).toFixed(1);
}

/**
 * Formats a rate as a whole percentage.
 *
 * @param {number} rate - From 0 to 1.
 * @returns {string}
 */
export function formatPercent(rate) {
	return `${roundHalfUp(rate * 100)}%`;
}

/**
 * Formats a duration in minutes below an hour, and otherwise in hours, with a decimal below ten.
 *
 * @param {number} durationMs
 * @returns {string}
 */
export function formatRoundedDuration(durationMs) {
	const minutes = Math.round(durationMs / MINUTE_MS);
	if (minutes < 60) return `${minutes || '<1'}\u00a0min`;
	const hours = durationMs / HOUR_MS;
	return `${hours < 10 ? Number(formatDecimal(hours)) : Math.round(hours)}\u00a0h`;
}

/**
 * Says what a bounded section omits, as in "top 5, and 9 more".
 *
 * @param {string} selection - How the shown items were chosen, such as "top" or "latest".
 * @param {number} shownCount
 * @param {number} totalCount
 * @returns {string | null} Null when nothing is omitted.
 */
export function formatOmission(selection, shownCount, totalCount) {
	const omittedCount = totalCount - shownCount;
	return omittedCount > 0 ? `${selection} ${shownCount}, and ${omittedCount} more` : null;
}
