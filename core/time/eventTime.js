// An event time is an RFC 3339 string with the UTC offset that the device had at that instant.
import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS } from './duration.js';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/**
 * Returns the instant of an event time.
 *
 * @param {string} eventTime
 * @returns {number} Milliseconds since the Unix epoch.
 */
export function toEpochMs(eventTime) {
	return Date.parse(eventTime);
}

/**
 * Returns the UTC offset of the runtime's time zone at an instant.
 *
 * @param {number} epochMs
 * @returns {number} Minutes east of UTC.
 */
export function getDeviceOffsetMinutes(epochMs) {
	return 0 - Math.round(new Date(epochMs).getTimezoneOffset());
}

/**
 * Returns the instant of a wall-clock time in the runtime's time zone. A time that daylight saving
 * skips moves forward, and a repeated one is its first occurrence.
 *
 * @param {string} date
 * @param {string} time - `HH:mm`.
 * @returns {number}
 */
export function getDeviceEpochMs(date, time) {
	return parseISO(`${date}T${time}`).getTime();
}

/**
 * Formats a UTC offset.
 *
 * @param {number} offsetMinutes - Minutes east of UTC.
 * @returns {string} `+HH:mm` or `-HH:mm`
 */
export function formatOffset(offsetMinutes) {
	const magnitude = Math.abs(offsetMinutes);
	const sign = offsetMinutes < 0 ? '-' : '+';
	return `${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/**
 * Formats an instant as an event time with milliseconds.
 *
 * @param {number} epochMs
 * @param {number} [offsetMinutes] - Minutes east of UTC; defaults to the device's offset.
 * @returns {string}
 */
export function toEventTime(epochMs, offsetMinutes = getDeviceOffsetMinutes(epochMs)) {
	const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
	return wallClock + formatOffset(offsetMinutes);
}

/**
 * Returns the stored UTC offset of an event time.
 *
 * @param {string} eventTime
 * @returns {number} Minutes east of UTC.
 */
export function getOffsetMinutes(eventTime) {
	if (eventTime.endsWith('Z')) return 0;
	const magnitude = Number(eventTime.slice(-5, -3)) * 60 + Number(eventTime.slice(-2));
	return eventTime.at(-6) === '-' ? 0 - magnitude : magnitude;
}

/**
 * Returns the calendar date of an event time in its stored offset.
 *
 * @param {string} eventTime
 * @returns {string} `YYYY-MM-DD`
 */
export function getLocalDate(eventTime) {
	return eventTime.slice(0, 10);
}

/**
 * Returns the wall-clock time of an event time in its stored offset.
 *
 * @param {string} eventTime
 * @returns {string} `HH:mm`
 */
export function getLocalTime(eventTime) {
	return eventTime.slice(11, 16);
}

/**
 * Orders event times by instant, for `Array.prototype.sort`.
 *
 * @param {string} first
 * @param {string} second
 * @returns {number} `first` minus `second`, in milliseconds.
 */
export function compareEventTimes(first, second) {
	return toEpochMs(first) - toEpochMs(second);
}

/**
 * Tells an event time from a date, which a form holds until the member chooses a time.
 *
 * @param {string} dateOrEventTime
 * @returns {boolean}
 */
export function hasTimeOfDay(dateOrEventTime) {
	return dateOrEventTime.includes('T');
}

/**
 * Tells whether an event time has the offset that the device's zone has at that instant.
 *
 * @param {string} eventTime
 * @returns {boolean}
 */
export function isInDeviceZone(eventTime) {
	return getOffsetMinutes(eventTime) === getDeviceOffsetMinutes(toEpochMs(eventTime));
}

/**
 * Moves an event time by a duration. A time recorded in the device's zone follows that zone's
 * daylight-saving changes; any other keeps its stored offset.
 *
 * @param {string} eventTime
 * @param {number} durationMs - Negative to move backward.
 * @returns {string}
 */
export function shiftEventTime(eventTime, durationMs) {
	const offsetMinutes = isInDeviceZone(eventTime) ? undefined : getOffsetMinutes(eventTime);
	return toEventTime(toEpochMs(eventTime) + durationMs, offsetMinutes);
}

/**
 * Replaces the wall-clock date or time of an event time, with the offset rule of
 * `shiftEventTime`. Seconds are kept unless `time` changes.
 *
 * @param {string} eventTime
 * @param {{ date?: string, time?: string }} wallClock - `YYYY-MM-DD` and `HH:mm`.
 * @returns {string}
 */
export function setWallClock(
	eventTime,
	{ date = getLocalDate(eventTime), time = getLocalTime(eventTime) },
) {
	const isSameTime = time === getLocalTime(eventTime);
	if (isSameTime && date === getLocalDate(eventTime)) return eventTime;

	const subMinuteMs = isSameTime ? toEpochMs(eventTime) % MINUTE_MS : 0;
	if (isInDeviceZone(eventTime)) {
		return toEventTime(getDeviceEpochMs(date, time) + subMinuteMs);
	}
	const offsetMinutes = getOffsetMinutes(eventTime);
	const epochMs = toEpochMs(`${date}T${time}:00${formatOffset(offsetMinutes)}`) + subMinuteMs;
	return toEventTime(epochMs, offsetMinutes);
}

/**
 * Moves an event time to another date by `setWallClock`. A date without a time stays without one.
 *
 * @param {string} dateOrEventTime
 * @param {string} date - `YYYY-MM-DD`
 * @returns {string}
 */
export function setLocalDate(dateOrEventTime, date) {
	return hasTimeOfDay(dateOrEventTime) ? setWallClock(dateOrEventTime, { date }) : date;
}
