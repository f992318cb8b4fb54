import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDailyDoses, buildDose, buildRecord } from '../../testing/recordBuilders.js';
import { computeForRecords } from './computeForRecords.js';

const getDayCounts = (entries) => entries.map(({ key, dayCount }) => `${key}: ${dayCount}`);

describe('computeStatistics: medications', () => {
	it('counts doses at 21:00, 23:30 and 00:30 as two days', () => {
		const doses = ['10T21:00', '10T23:30', '11T00:30'].map((time) =>
			buildDose(`2026-01-${time}:00+01:00`),
		);
		assert.equal(computeForRecords(doses).acuteMedicationDayCount, 2);
	});

	it('counts a dose on 31 January at 17:00 in Los Angeles in January', () => {
		const { months } = computeForRecords([buildDose('2026-01-31T17:00:00-08:00')]);
		assert.deepEqual(
			months.map((month) => month.acuteMedicationDayCount),
			[1, 0, 0],
		);
	});

	it('counts a day once in the total and once per class and medication', () => {
		const [january] = computeForRecords([
			...buildDailyDoses('2026-01', 3),
			...buildDailyDoses('2026-01', 4, { name: 'Maxalt' }),
			...buildDailyDoses('2026-01', 2, { name: 'Ginger' }),
			...buildDailyDoses('2026-01', 31, { name: 'Topiramate', isAcute: false }),
		]).months;
		assert.equal(january.acuteMedicationDayCount, 4);
		assert.deepEqual(getDayCounts(january.acuteDaysByClass), ['triptan: 4', 'unclassified: 2']);
		assert.deepEqual(getDayCounts(january.acuteDaysByMedication), [
			'maxalt: 4',
			'sumatriptan: 3',
			'ginger: 2',
		]);
		assert.deepEqual(january.days[3].acuteMedicationNames, ['Maxalt']);
	});

	it('groups spellings of a name and of a strength', () => {
		const { medications } = computeForRecords([
			buildDose('2026-01-03T09:00:00Z', { name: 'SUMATRIPTAN', strength: '100 mg' }),
			buildDose('2026-01-01T09:00:00Z', { strength: '50 mg' }),
			{ ...buildDose('2026-01-02T09:00:00Z', { strength: '50MG' }), name: 'sumatriptan ' },
		]);
		assert.deepEqual(
			medications.map(({ name, strengths, doseCount }) => ({ name, strengths, doseCount })),
			[{ name: 'Sumatriptan', strengths: ['50 mg', '100 mg'], doseCount: 3 }],
		);
	});

	it('takes the spelling and a missing class from the medication list', () => {
		const [{ name, drugClass }] = computeForRecords([
			buildDose('2026-01-01T09:00:00Z', { name: 'codeine' }),
			buildRecord('medication', { name: 'Codeine', isAcute: true, drugClass: 'opioid' }),
		]).medications;
		assert.deepEqual([name, drugClass], ['Codeine', 'opioid']);
	});

	it('separates the acute days of a medication that is used both ways', () => {
		const [{ dayCount, acuteDayCount }] = computeForRecords([
			...buildDailyDoses('2026-01', 2, { name: 'Rimegepant' }),
			...buildDailyDoses('2026-02', 5, { name: 'Rimegepant', isAcute: false }),
		]).medications;
		assert.deepEqual([dayCount, acuteDayCount], [7, 2]);
	});

	it('selects current, started and stopped preventives', () => {
		const courses = [
			['Undated', null, null],
			['Stopped before', '2025-01-01', '2025-12-31'],
			['Stopped within', '2025-06-01', '2026-01-01'],
			['Started within', '2026-03-31', '2026-06-15'],
			['Planned', '2026-06-16', null],
		];
		const statistics = computeForRecords([
			buildRecord('medication', { name: 'Acute', isAcute: true }),
			...courses.map(([name, startDate, endDate]) =>
				buildRecord('medication', { name, isAcute: false, startDate, endDate }),
			),
		]);
		const listNames = (field) => statistics[field].map(({ name }) => name);
		assert.deepEqual(listNames('currentPreventives'), ['Undated', 'Started within']);
		assert.deepEqual(listNames('preventiveStarts'), ['Started within']);
		assert.deepEqual(listNames('stoppedPreventives'), ['Stopped within']);
	});
});
