import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { RECORD_TYPES } from '../../schemas/index.js';
import {
	buildAttack,
	buildDailyDoses,
	buildDose,
	buildPainPoint,
	buildRecord,
} from '../../testing/recordBuilders.js';
import { splitDuration } from '../../time/index.js';
import { computeForRecords } from './computeForRecords.js';

const listValues = (items, field) => items.map((item) => item[field]);

describe('computeStatistics', () => {
	it('counts attack days in their own month and the attack in the month of its start', () => {
		const attack = buildAttack('2026-01-30T22:00:00-08:00', { endAt: '2026-02-02T07:27:00-08:00' });
		const records = [attack, buildPainPoint(attack, 8)];
		const statistics = computeForRecords(records);
		assert.deepEqual(listValues(statistics.months, 'attackDayCount'), [2, 2, 0]);
		assert.deepEqual(listValues(statistics.months, 'hasEntries'), [true, true, false]);
		assert.deepEqual(splitDuration(statistics.medianDurationMs), { hours: 57, minutes: 27 });

		const { attackCount, averagePain, days } = computeForRecords(records, {
			startMonth: '2026-02',
		});
		assert.deepEqual([attackCount, averagePain, days[0].peakPain], [0, null, 8]);
	});

	it('lets an attack win over an attack-free answer and counts no future day', () => {
		const attackFreeDays = ['2026-01-01', '2026-01-02'].map((date) =>
			buildRecord('attackFreeDay', { date }),
		);
		const { days, attackDayCount, attackFreeDayCount, noEntryDayCount } = computeForRecords(
			[buildAttack('2026-01-01T09:00:00Z'), ...attackFreeDays],
			{ now: '2026-01-04T12:00:00Z' },
		);
		assert.deepEqual(listValues(days.slice(0, 3), 'status'), ['attack', 'attack_free', 'no_entry']);
		assert.deepEqual(listValues(days.slice(3, 5), 'isFuture'), [false, true]);
		assert.deepEqual([attackDayCount, attackFreeDayCount, noEntryDayCount], [1, 1, 2]);
	});

	it('marks the days that only an unended attack covers, and gives it no duration', () => {
		const { days, unendedAttackCount, medianDurationMs } = computeForRecords(
			[buildAttack('2026-01-01T20:00:00Z', { endAt: null }), buildAttack('2026-01-01T09:00:00Z')],
			{ now: '2026-01-02T12:00:00Z' },
		);
		assert.deepEqual(listValues(days.slice(0, 3), 'isFromUnendedAttack'), [false, true, false]);
		assert.deepEqual([unendedAttackCount, splitDuration(medianDurationMs).hours], [1, 1]);
	});

	it('leaves empty months and the current month out of the averages', () => {
		const statistics = computeForRecords(
			[...buildDailyDoses('2026-01', 6), ...buildDailyDoses('2026-03', 2)],
			{ now: '2026-03-31T12:00:00Z' },
		);
		assert.deepEqual(listValues(statistics.months, 'countsTowardAverages'), [true, false, false]);
		assert.deepEqual(listValues(statistics.months, 'isCurrent'), [false, false, true]);
		assert.deepEqual([statistics.averageAttackDays, statistics.averageAcuteMedicationDays], [0, 6]);
	});

	it('averages the first month of the log only if its entries begin by the 7th', () => {
		const countMonths = (...dates) =>
			computeForRecords(dates.map((date) => buildDose(`${date}T09:00:00Z`))).averagedMonthCount;
		assert.equal(countMonths('2026-01-07'), 1);
		assert.equal(countMonths('2026-01-08'), 0);
		assert.equal(countMonths('2026-01-08', '2024-05-20'), 1);
	});

	it('ranks five chips by attack count, once per attack, with ties in code-point order', () => {
		const statistics = computeForRecords([
			buildAttack('2026-01-01T09:00:00Z', {
				triggers: ['Red  Wine', 'red wine', 'poor_sleep', '😀'],
			}),
			buildAttack('2026-01-02T09:00:00Z', { triggers: ['Poor sleep', 'ｚ', 'b', 'a'] }),
		]);
		assert.deepEqual(listValues(statistics.topTriggers, 'chip'), [
			'poor_sleep',
			'a',
			'b',
			'Red  Wine',
			'ｚ',
		]);
		assert.deepEqual(listValues(statistics.topTriggers, 'attackCount'), [2, 1, 1, 1, 1]);
		assert.equal(statistics.distinctChipCounts.triggers, 6);
	});

	it('counts disability levels and lists helped notes newest first', () => {
		const { disabilityCounts, helpedNotes } = computeForRecords([
			buildAttack('2026-01-01T09:00:00Z', { disabilityLevel: 'complete', helpedNote: 'Sleep' }),
			buildAttack('2026-01-02T09:00:00Z', { disabilityLevel: 'none', helpedNote: ' ' }),
			buildAttack('2026-01-03T09:00:00Z', { helpedNote: 'Ice ' }),
		]);
		assert.deepEqual(disabilityCounts, { none: 1, partial: 0, complete: 1, unrated: 1 });
		assert.deepEqual(listValues(helpedNotes, 'text'), ['Ice', 'Sleep']);
	});

	it('ignores the input order and tombstones of every type', () => {
		const time = '2026-01-01T09:00:00Z';
		const records = ['Tea', 'TEA', 'tea'].flatMap((name) => [
			buildAttack(time, { triggers: [name], helpedNote: name }),
			buildDose(time, { name }),
			buildRecord('earlySign', { at: time, signs: [name] }),
			buildRecord('medication', { name, isAcute: false }),
		]);
		const tombstones = RECORD_TYPES.map((type) => buildRecord(type, { deleted: true }));
		assert.deepEqual(
			computeForRecords([...records, ...tombstones].reverse()),
			computeForRecords(records),
		);
	});

	it('rejects malformed options by name', () => {
		assert.throws(() => computeForRecords([], { endMonth: '2026-13' }), /endMonth must be YYYY-MM/);
		assert.throws(
			() => computeForRecords([], { startMonth: '2026-04' }),
			/2026-04 is after endMonth/,
		);
		assert.throws(
			() => computeForRecords([], { now: new Date(0) }),
			/now must be an RFC 3339 string/,
		);
	});
});
