import { addDays } from '@fernshade/core/time';
import i18next from 'i18next';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const REFERENCE_SUNDAY = '2023-01-01';
const NAMED_DAY_SETS = { '': 'none', '0123456': 'everyDay', 12345: 'mondayToFriday' };

/**
 * Lists the days of the week in the device's order.
 *
 * @param {{ firstWeekday: number, formatDate: Function }} formatters
 * @returns {{ day: number, name: string, shortName: string }[]} `day` is 0 for Sunday.
 */
export function listWeekdays({ firstWeekday, formatDate }) {
	return EVERY_DAY.map((offset) => {
		const day = (firstWeekday + offset) % EVERY_DAY.length;
		const date = addDays(REFERENCE_SUNDAY, day);
		return { day, name: formatDate(date, 'weekday'), shortName: formatDate(date, 'weekdayShort') };
	});
}

/**
 * Describes a schedule's days, in any order and with any repeats: "Every day", "Mon, Thu".
 *
 * @param {number[]} days
 * @param {object} formatters
 * @returns {string}
 */
export function formatWeekdays(days, formatters) {
	const setName = NAMED_DAY_SETS[EVERY_DAY.filter((day) => days.includes(day)).join('')];
	if (setName) return i18next.t(`checkIns:days.${setName}`);
	return listWeekdays(formatters)
		.filter(({ day }) => days.includes(day))
		.map(({ shortName }) => shortName)
		.join(', ');
}
