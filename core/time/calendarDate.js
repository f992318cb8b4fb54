// Arithmetic on `YYYY-MM-DD` dates and `YYYY-MM` months, independent of the device's time zone.
import { DAY_MS } from './duration.js';

function toDayNumber(date) {
	return Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10)) / DAY_MS;
}

const toMonthNumber = (month) => +month.slice(0, 4) * 12 + (+month.slice(5, 7) - 1);

/**
 * Moves a date by whole days.
 *
 * @param {string} date
 * @param {number} dayCount - Negative to move backward.
 * @returns {string}
 */
export function addDays(date, dayCount) {
	return new Date((toDayNumber(date) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

/**
 * Returns `endDate` minus `startDate` in days.
 *
 * @param {string} startDate
 * @param {string} endDate
 * @returns {number}
 */
export function countDaysBetween(startDate, endDate) {
	return toDayNumber(endDate) - toDayNumber(startDate);
}

/**
 * Lists the dates of an inclusive range. A reversed range is empty.
 *
 * @param {string} startDate
 * @param {string} endDate
 * @returns {string[]}
 */
export function listDates(startDate, endDate) {
	const length = countDaysBetween(startDate, endDate) + 1;
	return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/**
 * Returns the weekday of a date.
 *
 * @param {string} date
 * @returns {number} 0 for Sunday to 6 for Saturday.
 */
export function getWeekday(date) {
	return new Date(toDayNumber(date) * DAY_MS).getUTCDay();
}

/**
 * Returns the month of a date or an event time.
 *
 * @param {string} dateOrEventTime
 * @returns {string} `YYYY-MM`
 */
export function getMonth(dateOrEventTime) {
	return dateOrEventTime.slice(0, 7);
}

/**
 * Moves a month by whole months.
 *
 * @param {string} month
 * @param {number} monthCount - Negative to move backward.
 * @returns {string}
 */
export function addMonths(month, monthCount) {
	const monthNumber = toMonthNumber(month) + monthCount;
	return `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}`;
}

/**
 * Lists the months of an inclusive range. A reversed range is empty.
 *
 * @param {string} startMonth
 * @param {string} endMonth
 * @returns {string[]}
 */
export function listMonths(startMonth, endMonth) {
	const length = toMonthNumber(endMonth) - toMonthNumber(startMonth) + 1;
	return Array.from({ length }, (_, index) => addMonths(startMonth, index));
}

/**
 * Returns the first and last date of an inclusive range of months.
 *
 * @param {string} startMonth
 * @param {string} [endMonth] - Defaults to `startMonth`.
 * @returns {{ startDate: string, endDate: string }}
 */
export function getMonthBounds(startMonth, endMonth = startMonth) {
	return { startDate: `${startMonth}-01`, endDate: addDays(`${addMonths(endMonth, 1)}-01`, -1) };
}
