import { dateSchema } from '@fernshade/core/schemas';
import { getLocalDate, setWallClock } from '@fernshade/core/time';

/**
 * Returns the time to suggest for a new entry on a route's `date`.
 *
 * @param {unknown} date - An unvalidated route parameter.
 * @param {string} now
 * @returns {string | null} Noon of that date; null unless it is a date before today.
 */
export function getNoonOfEarlierDate(date, now) {
	const isEarlierDate = dateSchema.safeParse(date).success && date < getLocalDate(now);
	return isEarlierDate ? setWallClock(now, { date, time: '12:00' }) : null;
}
