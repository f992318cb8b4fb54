// Reads `Started` as Migraine Buddy writes it in any region, and as spreadsheets save it again.
import { MAX_YEAR, MIN_YEAR } from '../../records/index.js';
import { DAY_MS, getOffsetMinutes, MINUTE_MS } from '../../time/index.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const MAX_START_LENGTH = 60;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const SERIAL_PATTERN = /^\d{5}[.,]\d+$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN =
	/(?:\sat\s|\s|t)(\d{1,2})[:.](\d\d)(?:[:.]\d\d(?:\.\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|[+-]\d\d:\d\d)?$/;

/**
 * The wall clock that a cell means in each date order, as milliseconds since the epoch as if it
 * were UTC; null where that order gives no valid date.
 *
 * @typedef {Record<'dmy' | 'mdy' | 'ymd', number | null> & { offsetMinutes?: number }} StartCandidates
 */
const createEqualCandidates = (timeMs) => ({ dmy: timeMs, mdy: timeMs, ymd: timeMs });
const NO_CANDIDATES = createEqualCandidates(null);

function parseYear(token) {
	if (/^\d\d$/.test(token)) return Number(token) + (token < '70' ? 2000 : 1900);
	return /^\d{4}$/.test(token) ? Number(token) : NaN;
}

function parseMonth(token) {
	return /^\d\d?$/.test(token) ? Number(token) - 1 : MONTH_PREFIXES.indexOf(token.slice(0, 3));
}

function getMidnightMs(yearToken, monthToken, dayToken) {
	const year = parseYear(yearToken);
	const monthIndex = parseMonth(monthToken);
	const day = Number(/^(\d\d?)(?:st|nd|rd|th)?$/.exec(dayToken)?.[1]);
	const date = new Date(Date.UTC(year, monthIndex, day));
	const isValid = year > MIN_YEAR && year < MAX_YEAR && date.getUTCMonth() === monthIndex;
	return isValid ? date.getTime() : null;
}

function parseDate(text) {
	const tokens = text.replace(WEEKDAY_PATTERN, '').match(/[^\s/.,-]+/g) ?? [];
	if (tokens.length !== 3) return NO_CANDIDATES;

	const [first, second, third] = tokens;
	if (/^\d{4}$/.test(first)) return createEqualCandidates(getMidnightMs(first, second, third));
	const dmy = getMidnightMs(third, second, first);
	const mdy = getMidnightMs(third, first, second);
	const hasMonthName = /^[a-z]/.test(first) || /^[a-z]/.test(second);
	if (hasMonthName) return createEqualCandidates(dmy ?? mdy);
	return { dmy, mdy, ymd: getMidnightMs(first, second, third) };
}

function getMinuteOfDay(hour, minute, meridiem) {
	if (minute > 59 || hour > (meridiem ? 12 : 23)) return null;
	return (meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour) * 60 + minute;
}

/**
 * Parses a date and time to the minute, in each date order.
 *
 * @param {string} text - For example `11/16/24 13:12`, `16 Nov 2024 1:12 PM` or `45612.55`.
 * @returns {StartCandidates}
 */
export function parseStart(text) {
	if (text.length > MAX_START_LENGTH) return NO_CANDIDATES;
	if (SERIAL_PATTERN.test(text)) {
		const minuteCount = Math.round((Number(text.replace(',', '.')) * DAY_MS) / MINUTE_MS);
		const wallClock = new Date(SERIAL_EPOCH_MS + minuteCount * MINUTE_MS);
		return parseStart(wallClock.toISOString().slice(0, 16));
	}

	const match = TIME_PATTERN.exec(text.toLowerCase());
	if (!match) return NO_CANDIDATES;
	const [, hour, minute, meridiem, zone] = match;
	const minuteOfDay = getMinuteOfDay(Number(hour), Number(minute), meridiem);
	if (minuteOfDay === null) return NO_CANDIDATES;

	const { dmy, mdy, ymd } = parseDate(match.input.slice(0, match.index));
	const addTime = (midnightMs) =>
		midnightMs === null ? null : midnightMs + minuteOfDay * MINUTE_MS;
	return {
		dmy: addTime(dmy),
		mdy: addTime(mdy),
		ymd: addTime(ymd),
		offsetMinutes: zone && getOffsetMinutes(zone.toUpperCase()),
	};
}

/**
 * Tells whether a cell is a date and time in at least one date order.
 *
 * @param {string} text
 * @returns {boolean}
 */
export function isStartTime(text) {
	const candidates = parseStart(text);
	return DATE_ORDERS.some((dateOrder) => candidates[dateOrder] !== null);
}
