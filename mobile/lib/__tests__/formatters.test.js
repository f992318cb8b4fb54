import { HOUR_MS, MINUTE_MS } from '@fernshade/core/time';
import i18next from 'i18next';
import { createFormatters } from '../formatters';
import { initializeI18n } from '../i18n';

initializeI18n();
const clock = { now: () => Date.parse('2026-06-15T12:00:00Z') };
const american = createFormatters({ regionCode: 'US', uses24HourClock: false }, i18next.t, clock);
const british = createFormatters({ regionCode: 'GB', uses24HourClock: true }, i18next.t, clock);
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

describe('formatTime', () => {
	it('shows the stored wall clock in the clock format of the device', () => {
		expect(british.formatTime('2026-03-01T00:30:00+14:00')).toBe('00:30');
		expect(normalizeSpaces(american.formatTime('2026-03-01T00:30:00+14:00'))).toBe('12:30 am');
		expect(normalizeSpaces(american.formatTime('2026-03-01T12:05:00-08:00'))).toBe('12:05 pm');
	});
});

describe('formatDate', () => {
	it('shows the stored date in the order of the region', () => {
		expect(british.formatDate('2026-05-25T23:30:00-11:00', 'dayMonthYear')).toBe('25 May 2026');
		expect(american.formatDate('2026-05-25', 'dayMonthYear')).toBe('May 25, 2026');
	});

	it.each(['SA', 'TH'])(
		'does not pass %s to Intl, which would change the calendar',
		(regionCode) => {
			expect(createFormatters({ regionCode }, i18next.t, clock).languageTag).toBe('en-GB');
		},
	);
});

describe('formatDateTime', () => {
	it('names the year unless it is the current one', () => {
		expect(british.formatDateTime('2026-03-09T07:00:00Z')).toBe('9 Mar, 07:00');
		expect(british.formatDateTime('2025-03-09T07:00:00Z')).toBe('9 Mar 2025, 07:00');
	});
});

describe('formatElapsed', () => {
	it.each([
		[-MINUTE_MS, 'just now'],
		[110 * MINUTE_MS, '1 h 50 min ago'],
		[50 * HOUR_MS, '2 days ago'],
	])('formats %d ms as "%s"', (elapsedMs, expected) => {
		expect(normalizeSpaces(british.formatElapsed(elapsedMs))).toBe(expected);
	});
});
