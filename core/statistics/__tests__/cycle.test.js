import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildAttack, buildRecord } from '../../testing/recordBuilders.js';
import { computeForRecords } from './computeForRecords.js';

const buildPeriod = (startDate, endDate = null) =>
	buildRecord('cycleEntry', { startDate, endDate });

describe('computeStatistics: cycle', () => {
	const periods = [buildPeriod('2026-03-03', '2026-03-04'), buildPeriod('2026-03-31')];

	it('aligns an attack 2 days before a period start across daylight saving, but not 3', () => {
		const countAligned = (startAt) =>
			computeForRecords([...periods, buildAttack(startAt)]).cycleAlignment.alignedAttackCount;
		assert.equal(countAligned('2026-03-29T00:10:00+01:00'), 1);
		assert.equal(countAligned('2026-03-28T23:50:00+01:00'), 0);
	});

	it('takes the baseline from covered days up to today', () => {
		const attacks = ['01-15', '03-02', '03-15'].map((day) => buildAttack(`2026-${day}T09:00:00Z`));
		const statistics = computeForRecords([...periods, ...attacks], { now: '2026-03-20T12:00:00Z' });
		assert.deepEqual(statistics.cycleAlignment, {
			attackCount: 2,
			alignedAttackCount: 1,
			attackRate: 0.5,
			dayCount: 20,
			windowDayCount: 6,
			baselineRate: 0.3,
		});
	});

	it('counts one period that two devices logged once', () => {
		const statistics = computeForRecords([buildPeriod('2026-03-03'), buildPeriod('2026-03-03')]);
		assert.deepEqual([statistics.periodCount, statistics.cycleAlignment], [1, null]);
	});

	it('marks only the start of a period without an end, in any time zone', () => {
		const { days } = computeForRecords(periods, { now: '2026-06-15T00:30:00+09:00' });
		const periodDates = days.filter(({ isPeriodDay }) => isPeriodDay).map(({ date }) => date);
		assert.deepEqual(periodDates, ['2026-03-03', '2026-03-04', '2026-03-31']);
	});
});
