import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findPeriodIssue } from '../periodIssues.js';

const ENDED_PERIOD = { id: 'ended', startDate: '2026-04-10', endDate: '2026-04-14' };
const UNENDED_PERIOD = { id: 'unended', startDate: '2026-05-08', endDate: null };
const OPTIONS = { periods: [ENDED_PERIOD, UNENDED_PERIOD], today: '2026-05-25' };

describe('findPeriodIssue', () => {
	it('accepts a single day, today, adjacent periods and a start after an unended period', () => {
		for (const [startDate, endDate] of [
			['2026-05-25', '2026-05-25'],
			['2026-04-15', '2026-05-07'],
			['2026-05-09', null],
		]) {
			assert.equal(findPeriodIssue({ startDate, endDate }, OPTIONS), null);
		}
	});

	it('names the field of a future, reversed or overlapping date', () => {
		const code = 'overlapping_period';
		for (const [startDate, endDate, expected] of [
			['2026-05-26', null, { code: 'future_date', field: 'startDate' }],
			['2026-05-24', '2026-05-26', { code: 'future_date', field: 'endDate' }],
			['2026-05-24', '2026-05-23', { code: 'reversed_dates', field: 'endDate' }],
			['2026-04-14', null, { code, field: 'startDate', otherPeriod: ENDED_PERIOD }],
			['2026-04-01', '2026-04-20', { code, field: 'endDate', otherPeriod: ENDED_PERIOD }],
			['2026-05-04', '2026-05-08', { code, field: 'endDate', otherPeriod: UNENDED_PERIOD }],
		]) {
			assert.deepEqual(findPeriodIssue({ startDate, endDate }, OPTIONS), expected);
		}
	});

	it('holds neither the days nor the stored future date of a period against itself', () => {
		const period = { ...ENDED_PERIOD, startDate: '2026-04-11' };
		assert.equal(findPeriodIssue(period, { ...OPTIONS, today: '2026-04-13' }), null);
	});
});
