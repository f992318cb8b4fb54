import { getCalendars, getLocales } from 'expo-localization';

/**
 * Reads the device's regional conventions.
 *
 * @returns {{ regionCode: string | null, uses24HourClock: boolean, firstWeekday: number }}
 *   `firstWeekday` is 0 for Sunday.
 */
export function getLocale() {
	const [{ regionCode }] = getLocales();
	const [{ uses24hourClock, firstWeekday }] = getCalendars();
	return { regionCode, uses24HourClock: uses24hourClock, firstWeekday: firstWeekday - 1 };
}
