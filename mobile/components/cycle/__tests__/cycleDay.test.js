import { findPeriodIssue } from '@fernshade/core/schemas';
import { listDates } from '@fernshade/core/time';
import { getCycleDay, getCycleLength } from '../cycleDay';

const ENDED_PERIOD = { id: 'ended', startDate: '2026-04-10', endDate: '2026-04-14' };
const UNENDED_PERIOD = { id: 'unended', startDate: '2026-04-20', endDate: null };
const PERIODS = [ENDED_PERIOD, UNENDED_PERIOD];

describe('getCycleDay', () => {
	it.each([
		['2026-04-02', { canStart: true, endablePeriod: null, movablePeriod: null }],
		['2026-04-09', { canStart: true, movablePeriod: ENDED_PERIOD }],
		['2026-04-14', { canStart: false, coveringPeriod: ENDED_PERIOD, endablePeriod: null }],
		['2026-04-15', { endablePeriod: ENDED_PERIOD, isAwaitingEnd: false }],
		['2026-04-21', { canStart: false, movablePeriod: UNENDED_PERIOD, isAwaitingEnd: true }],
		['2026-05-03', { canStart: true, endablePeriod: UNENDED_PERIOD, isAwaitingEnd: true }],
		['2026-05-04', { canStart: true, endablePeriod: null, isAwaitingEnd: false }],
	])('relates %s to its periods', (date, expected) => {
		expect(getCycleDay(PERIODS, date)).toMatchObject(expected);
	});

	it('suggests only changes that the editor would accept', () => {
		const issues = listDates('2026-04-01', '2026-05-10').flatMap((date) => {
			const { canStart, endablePeriod, movablePeriod } = getCycleDay(PERIODS, date);
			return [
				canStart && { startDate: date, endDate: null },
				endablePeriod && { ...endablePeriod, endDate: date },
				movablePeriod && { ...movablePeriod, startDate: date },
			]
				.filter(Boolean)
				.map((period) => findPeriodIssue(period, { periods: PERIODS, today: '2026-05-10' }));
		});
		expect(new Set(issues)).toEqual(new Set([null]));
	});
});

describe('getCycleLength', () => {
	it.each([
		['2026-03-01', null],
		['2026-03-05', null],
		['2026-03-29', 28],
		['2026-04-15', 45],
		['2026-04-16', null],
	])('from 1–5 March to a start on %s is %p', (startDate, expectedDayCount) => {
		const period = { startDate: '2026-03-01', endDate: '2026-03-05' };
		expect(getCycleLength(period, { startDate })).toBe(expectedDayCount);
	});
});
