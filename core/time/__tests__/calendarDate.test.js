import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getMonthBounds, getWeekday, listDates, listMonths } from '../index.js';

process.env.TZ = 'America/Los_Angeles';

describe('listDates', () => {
	it('includes both ends and a leap day', () => {
		assert.deepEqual(listDates('2028-02-28', '2028-03-01'), [
			'2028-02-28',
			'2028-02-29',
			'2028-03-01',
		]);
	});

	it('is empty for a reversed range', () => {
		assert.deepEqual(listDates('2026-03-05', '2026-03-01'), []);
	});
});

describe('listMonths', () => {
	it('crosses a year boundary', () => {
		assert.deepEqual(listMonths('2026-11', '2027-01'), ['2026-11', '2026-12', '2027-01']);
	});
});

describe('getMonthBounds', () => {
	it('ends on the last day of endMonth', () => {
		assert.deepEqual(getMonthBounds('2025-12', '2026-02'), {
			startDate: '2025-12-01',
			endDate: '2026-02-28',
		});
	});
});

describe('getWeekday', () => {
	it('does not depend on the device zone', () => {
		assert.equal(getWeekday('2026-05-25'), 1);
	});
});
