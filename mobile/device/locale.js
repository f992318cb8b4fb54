import { getCalendars, getLocales } from 'expo-localization';

/** Xiaomi phones report a vendor property as the region, and `Intl` throws on a malformed one. */
const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/;

/**
 * Reads the device's regional conventions.
 *
 * @returns {{ regionCode: string | null, uses24HourClock: boolean, firstWeekday: number }}
 *   `firstWeekday` is 0 for Sunday.
 */
export function getLocale() {
	const [{ regionCode }] = getLocales();
	const [{ uses24hourClock, firstWeekday }] = getCalendars();
	return {
		regionCode: REGION_CODE_PATTERN.test(regionCode) ? regionCode : null,
		uses24HourClock: uses24hourClock,
		firstWeekday: firstWeekday - 1,
	};
}
