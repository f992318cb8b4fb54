import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import {
	buildAttack,
	buildDailyDoses,
	buildPainPoint,
	buildRecord,
} from '../../testing/recordBuilders.js';
import { buildSummaryViewModel } from '../index.js';

const buildViewModel = (records, options) =>
	buildSummaryViewModel(createTrackingLog(records), {
		endMonth: '2026-03',
		now: '2026-04-05T12:00:00Z',
		...options,
	});

const formatRows = ({ rows }) => rows.map(({ label, values }) => [label, ...values].join(' | '));

describe('buildSummaryViewModel', () => {
	it('states what each headline figure and its comparison cover', () => {
		const attack = buildAttack('2026-01-05T20:00:00Z', { endAt: '2026-01-06T04:00:00Z' });
		const { figures } = buildViewModel([
			...buildDailyDoses('2025-12', 4),
			attack,
			buildPainPoint(attack, 7),
			buildAttack('2026-03-02T09:00:00Z'),
		]);
		assert.deepEqual(
			figures.map((figure) => `${figure.value} | ${figure.basisText} | ${figure.comparisonText}`),
			[
				'1.5 | average of 2 full months | 1 previous month: 0.0',
				'0.0 | average of 2 full months | 1 previous month: 4.0',
				'7.0 | 1 of 2 attacks | previous 3 months: no data',
				'4.5\u00a0h | 2 attacks | previous 3 months: no data',
			],
		);
	});

	it('distinguishes a late start, no entries, the current month and an unended attack', () => {
		const { monthTable, rangeText } = buildViewModel(
			[
				buildAttack('2026-01-20T09:00:00Z'),
				buildAttack('2026-03-08T09:00:00Z', { endAt: null }),
				...buildDailyDoses('2026-03', 10),
			],
			{ now: '2026-03-10T12:00:00Z' },
		);
		assert.equal(rangeText, '1 January to 10 March 2026');
		assert.deepEqual(
			monthTable.columns.map(({ note }) => note),
			['from 20 Jan', null, 'so far', null],
		);
		assert.deepEqual(formatRows(monthTable), [
			'Attack days | 1 | no entries | 3* | 4*',
			'Acute medication days | 0 | no entries | 10 | 10',
			'Triptan | 0 | – | 10 | 10',
			'Days confirmed attack-free | 0 | – | 0 | 0',
			'Days with no entry | 30 | 28 | 7 | 65',
		]);
		assert.deepEqual(monthTable.remarks, [
			'Acute medication was taken on 10 or more days in March.',
			'* Includes 3 days from an attack that has not been ended.',
		]);
	});

	it('marks an average only if it counts days from an unended attack', () => {
		const formatAverages = (startAt, options) => {
			const records = [
				buildAttack('2025-12-01T09:00:00Z'),
				buildAttack('2026-01-05T09:00:00Z'),
				buildAttack(startAt, { endAt: null }),
			];
			const [{ value, comparisonText }] = buildViewModel(records, options).figures;
			return `${value} | ${comparisonText}`;
		};
		assert.equal(formatAverages('2025-12-30T09:00:00Z'), '30.0* | 1 previous month: 3.0*');
		assert.equal(
			formatAverages('2026-03-08T09:00:00Z', { now: '2026-03-10T12:00:00Z' }),
			'1.0 | 1 previous month: 1.0',
		);
	});

	it('says when cycle alignment covers fewer attacks than the page', () => {
		const { cycle } = buildViewModel([
			...['2026-01-05', '2026-02-07', '2026-02-20'].map((date) => buildAttack(`${date}T09:00:00Z`)),
			...['2026-02-06', '2026-03-06'].map((startDate) => buildRecord('cycleEntry', { startDate })),
		]);
		assert.match(cycle.text, /^1 of 2 attacks in logged cycles \(50%\)/);
	});

	it('gives four classes a row each and lists the totals of further ones', () => {
		const doses = ['Sumatriptan', 'Naproxen', 'Ubrogepant', 'Tramadol', 'Ergotamine'].map(
			(name, index) => buildDailyDoses('2026-01', 5 - index, { name }),
		);
		const getFourthClassRow = (groups) => formatRows(buildViewModel(groups.flat()).monthTable)[5];
		assert.equal(getFourthClassRow(doses.slice(0, 4)), 'Opioid | 2 | – | – | 2');
		assert.equal(getFourthClassRow(doses), 'Also, in total: Opioid 2, Ergot 1');
	});

	it('lists acute medications first, with the counts behind each helped-rate', () => {
		const { medicationTable } = buildViewModel([
			...buildDailyDoses('2026-01', 31, { name: 'Topiramate', isAcute: false }),
			...buildDailyDoses('2026-01', 2, { strength: '50 mg', helped: 'yes' }),
			...buildDailyDoses('2026-02', 1, { strength: '100 mg', helped: 'no' }),
			...buildDailyDoses('2026-01', 1, { name: 'Rimegepant', helped: 'yes' }),
			...buildDailyDoses('2026-02', 1, { name: 'Rimegepant', isAcute: false }),
		]);
		assert.deepEqual(formatRows(medicationTable), [
			'Sumatriptan 50 mg, 100 mg | Triptan | 3 | 3 | 67% (2 of 3)',
			'Rimegepant | Gepant | 2 (1 acute) | 2 | too few ratings',
			'Topiramate | Preventive | 31 | 31 | not rated',
		]);
	});

	it('says what it omits beyond six medications', () => {
		const getOmissionText = (names) =>
			buildViewModel([...names].flatMap((name) => buildDailyDoses('2026-01', 1, { name })))
				.medicationTable.omissionText;
		assert.equal(getOmissionText('ABCDEF'), null);
		assert.equal(getOmissionText('ABCDEFG'), 'top 6, and 1 more');
	});

	it('dates current and stopped preventives', () => {
		const { preventives } = buildViewModel(
			[
				{ name: 'Propranolol', strength: '80 mg', startDate: '2026-02-09' },
				{ name: 'Topiramate', startDate: '2025-11-03', endDate: '2026-01-20' },
			].map((fields) => buildRecord('medication', { ...fields, isAcute: false })),
		);
		assert.deepEqual(
			preventives.map(({ label, text }) => `${label}: ${text}`),
			[
				'Current preventive: Propranolol 80 mg, since 9 Feb 2026',
				'Stopped preventive: Topiramate, 3 Nov 2025 to 20 Jan 2026',
			],
		);
	});

	it('shows a repeated note once, and a single long note in full', () => {
		const helpedNote = 'Dark room and a cold pack. '.repeat(18).trim();
		const attacks = ['01', '02'].map((month) =>
			buildAttack(`2026-${month}-10T09:00:00Z`, { helpedNote }),
		);
		const { rows } = buildViewModel(attacks).notes;
		assert.deepEqual(
			rows.map(({ dateText, text }) => [dateText, text]),
			[['10 Feb', `“${helpedNote}”`]],
		);
	});

	it('holds cycle data and notes unless they are excluded, and never a private note', () => {
		const records = [
			buildAttack('2026-01-10T09:00:00Z', { helpedNote: 'Cold pack', note: 'Confidential' }),
			...['2026-01-09', '2026-02-06'].map((startDate) => buildRecord('cycleEntry', { startDate })),
		];
		const serializeViewModel = (options) => JSON.stringify(buildViewModel(records, options));
		assert.doesNotMatch(
			serializeViewModel({ includeNotes: false, includeCycle: false }),
			/Cold pack|\bperiod|"isPeriodDay":true/i,
		);
		assert.match(serializeViewModel(), /1 of 1 attack \(100%\).*"isPeriodDay":true.*Cold pack/);
		assert.doesNotMatch(serializeViewModel(), /Confidential/);
		assert.equal(buildViewModel(records.slice(0, 1)).cycle, null);
	});

	it('follows the locale and the first weekday, in the Gregorian calendar', () => {
		const { rangeText, calendars } = buildViewModel([], {
			endMonth: '2026-02',
			locale: 'en-US-u-ca-persian',
			firstWeekday: 0,
		});
		assert.equal(rangeText, 'December 1, 2025 to February 28, 2026');
		assert.equal(calendars.weekdayLabels.join(''), 'SMTWTFS');
		assert.deepEqual(
			calendars.months.map(({ weeks }) => weeks[0].findIndex(Boolean)),
			[1, 4, 0],
		);
	});

	it('rejects malformed options by name', () => {
		assert.throws(() => buildViewModel([], { endMonth: 'March' }), /endMonth must be YYYY-MM/);
		assert.throws(() => buildViewModel([], { firstWeekday: 7 }), /firstWeekday must be/);
	});
});
