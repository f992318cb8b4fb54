import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { getLocale } from '../locale';

jest.mock('expo-localization', () => ({
	...jest.requireActual('expo-localization'),
	getCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
	getLocales: jest.fn(),
}));

describe('getLocale', () => {
	it.each([
		['US', false, Weekday.SUNDAY, 0],
		['419', true, Weekday.MONDAY, 1],
		['EG', false, Weekday.SATURDAY, 6],
	])('reads the conventions of region %s', (regionCode, is24Hour, weekday, expectedWeekday) => {
		getLocales.mockReturnValueOnce([{ regionCode }, { regionCode: 'FR' }]);
		getCalendars.mockReturnValueOnce([{ uses24hourClock: is24Hour, firstWeekday: weekday }]);
		expect(getLocale()).toEqual({
			regionCode,
			uses24HourClock: is24Hour,
			firstWeekday: expectedWeekday,
		});
	});

	it.each([null, '', 'EEA'])('has no region for the code %j', (regionCode) => {
		getLocales.mockReturnValueOnce([{ regionCode }]);
		expect(getLocale().regionCode).toBeNull();
	});
});
