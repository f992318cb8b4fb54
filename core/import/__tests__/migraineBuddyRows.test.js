import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { flattenTrackingLog } from '../../records/index.js';
import { createMigraineBuddyCsv, MIGRAINE_BUDDY_HEADERS } from '../../testing/migraineBuddyCsv.js';
import { parseImportText } from '../index.js';

const OPTIONS = { now: '2026-06-15T12:00:00+01:00', getUtcOffsetMinutes: () => -480 };

const parseRows = (rows, options, config) =>
	parseImportText(createMigraineBuddyCsv(rows, config), { ...OPTIONS, ...options });
const parseAttack = (cells) => parseRows([cells]).trackingLog.attacks[0];
const listStarts = ({ trackingLog }) => trackingLog.attacks.map(({ startAt }) => startAt);

describe('parseImportText with Migraine Buddy rows', () => {
	it('maps columns to fields, drops placeholders and the location, and notes the rest', () => {
		const { source, trackingLog, skippedRows } = parseRows([
			{
				Geohash: 'u33dc0',
				'Pain Level': '7',
				'Affected Activities': 'Not affected',
				'Potential Triggers': 'stress, Food (cheese, nuts), No idea, Stress',
				Symptoms: 'Sensitivity to light, Throbbing pain',
				'Premonitory Symptoms': "Yawning, Don't know yet",
				'Pain Positions': 'Left Eye, Left Temple',
				'Unsure Medication': 'No medication',
				'Helpful Non Drug Relief Methods': 'Sleep',
				'Somewhat Helpful Non Drug Relief Methods': 'Ice packs',
				'Unhelpful Non Drug Relief Methods': 'No relief',
				Notes: 'No, not "mild"\nat all 😣',
			},
		]);
		const [{ id, ...attack }] = trackingLog.attacks;
		assert.deepEqual(attack, {
			updatedAt: '2025-03-21T17:05:00.000Z',
			deleted: false,
			startAt: '2025-03-21T18:05:00.000+01:00',
			endAt: '2025-03-21T20:35:00.000+01:00',
			status: 'ended',
			symptoms: ['light_sensitivity', 'throbbing'],
			triggers: ['stress', 'Food (cheese, nuts)'],
			warningSigns: ['yawning'],
			helpedNote: 'Sleep, Ice packs (somewhat)',
			note: 'No, not "mild"\nat all 😣\nPain Positions: Left Eye, Left Temple',
			disabilityLevel: null,
		});
		assert.deepEqual(
			trackingLog.painPoints.map(({ attackId, at, level }) => [attackId, at, level]),
			[[id, attack.startAt, 7]],
		);
		assert.deepEqual(
			[source, trackingLog.medicationDoses, skippedRows],
			['migraine_buddy', [], []],
		);
	});

	it('stores a pain level of 0, and none for an empty cell', () => {
		const { trackingLog } = parseRows([{ 'Pain Level': '0' }, { Started: '3/22/25 8:00' }]);
		assert.deepEqual(
			trackingLog.painPoints.map(({ level }) => level),
			[0],
		);
	});

	it('reads doses with their strength, class, use and rating', () => {
		const { trackingLog } = parseRows([
			{
				'Helpful Medication': '1x Naproxen sodium 550mg Oral, 1x Imitrex 6mg/0.5ml Injection',
				'Somewhat Helpful Medication': '2x Tylenol 3',
				'Unhelpful Medication': '1x Imitrex 2,5 mg',
				'Unsure Medication': '1x Propranolol hydrochloride 40mg Oral, Ginger drops',
			},
		]);
		const {
			attacks: [attack],
			medicationDoses: doses,
		} = trackingLog;
		assert.deepEqual(
			doses.map((dose) => [dose.name, dose.strength, dose.drugClass, dose.isAcute, dose.helped]),
			[
				['Naproxen sodium', '550 mg', 'non_opioid_analgesic', true, 'yes'],
				['Imitrex', '6 mg/0.5ml', 'triptan', true, 'yes'],
				['Tylenol 3', null, 'combination_analgesic', true, 'yes'],
				['Imitrex', '2,5 mg', 'triptan', true, 'no'],
				['Propranolol hydrochloride', '40 mg', 'beta_blocker', false, 'unsure'],
				['Ginger drops', null, null, true, 'unsure'],
			],
		);
		assert.equal(new Set(doses.map(({ id }) => id)).size, 6);
		assert.ok(
			doses.every((dose) => dose.attackId === attack.id && dose.takenAt === attack.startAt),
		);
		assert.equal(
			attack.note,
			'Helpful Medication: 1x Imitrex 6mg/0.5ml Injection\nSomewhat Helpful Medication: 2x Tylenol 3',
		);
	});

	for (const [entry, ...expected] of [
		['1x Emgality Subcutaneous', 'cgrp_antibody', false],
		['1x Erenumab-aooe 140mg/ml', 'cgrp_antibody', false],
		['1x Candesartan cilexetil 8mg Oral', 'angiotensin_receptor_blocker', false],
		['1x Trokendi XR Capsule', 'antiseizure', false],
		['1x Sumatriptan succinate Nasal Spray', 'triptan', true],
		['1x Rimegepant sulfate 75mg Oral', 'gepant', true],
		['1x Codeine phosphate 30mg Oral', 'opioid', true],
		['1x Magnesium citrate 400mg Oral', 'supplement', false],
		['1x Vitamin B2 400mg', 'supplement', false],
		['1x CoQ10', 'supplement', false],
		['1x Ibuprofen codeine tablets', null, true],
	]) {
		it(`finds the class and use of "${entry}"`, () => {
			const [dose] = parseRows([{ 'Helpful Medication': entry }]).trackingLog.medicationDoses;
			assert.deepEqual([dose.drugClass, dose.isAcute], expected);
		});
	}

	for (const [lasted, expectedEndAt] of [
		['57h 27m', '2025-03-24T03:32:00.000+01:00'],
		['1d 02h 15m', '2025-03-22T20:20:00.000+01:00'],
		['01h 00m\n(ended in sleep)', '2025-03-21T19:05:00.000+01:00'],
		['45 min', '2025-03-21T18:50:00.000+01:00'],
		['26:30:00', '2025-03-22T20:35:00.000+01:00'],
		['00h 00m', '2025-03-21T18:05:01.000+01:00'],
	]) {
		it(`reads the duration ${JSON.stringify(lasted)}`, () => {
			assert.equal(parseAttack({ Lasted: lasted }).endAt, expectedEndAt);
		});
	}

	it('keeps different start and end offsets', () => {
		const attack = parseAttack({
			'Start UTC Offset (min)': '-300',
			'End UTC Offset (min)': '-480',
		});
		assert.equal(attack.startAt, '2025-03-21T18:05:00.000-05:00');
		assert.equal(attack.endAt, '2025-03-21T17:35:00.000-08:00');
	});

	it("uses the device's zone, with daylight saving, for a file without offsets", () => {
		const transitionMs = Date.parse('2025-03-30T01:00:00Z');
		const { trackingLog } = parseRows(
			[{ Started: '30/03/2025 1:30' }, { Started: '30/03/2025 3:00' }],
			{ getUtcOffsetMinutes: (epochMs) => (epochMs < transitionMs ? 60 : 120) },
			{ headers: MIGRAINE_BUDDY_HEADERS.filter((header) => !header.includes('Offset')) },
		);
		assert.deepEqual(
			trackingLog.attacks.map(({ startAt, endAt }) => [startAt, endAt]),
			[
				['2025-03-30T01:30:00.000+01:00', '2025-03-30T05:00:00.000+02:00'],
				['2025-03-30T03:00:00.000+02:00', '2025-03-30T05:30:00.000+02:00'],
			],
		);
	});

	it('derives ids from the wall-clock start, whatever the offset and the row number', () => {
		const cells = { 'Pain Level': '5', 'Helpful Medication': '1x Maxalt' };
		const listIds = (row) => flattenTrackingLog(parseRows([row]).trackingLog).map(({ id }) => id);
		assert.deepEqual(listIds({ ...cells, '#': '9', 'Start UTC Offset (min)': '' }), listIds(cells));
	});

	describe('date order', () => {
		const createRows = (...dates) => dates.map((date) => ({ Started: `${date} 6:55` }));
		const getFirstDate = (rows, options) => listStarts(parseRows(rows, options))[0].slice(0, 10);

		it('is inferred from any row of the file', () => {
			assert.equal(getFirstDate(createRows('4/05/22', '30/05/2022')), '2022-05-04');
			assert.equal(getFirstDate(createRows('4/05/22', '5/30/22')), '2022-04-05');
		});

		it('is not needed when both orders give the same dates', () => {
			assert.equal(getFirstDate(createRows('4/04/22')), '2022-04-04');
		});

		it('is requested when no row proves it, or rows contradict each other', () => {
			for (const rows of [createRows('4/05/22'), createRows('4/05/22', '30/5/22', '5/31/22')]) {
				assert.throws(() => parseRows(rows), {
					code: 'ambiguous_date_order',
					details: { value: '4/05/22 6:55', dmy: '2022-05-04', mdy: '2022-04-05' },
				});
			}
		});

		it('is requested when a two-digit year may come first', () => {
			for (const rows of [createRows('24-11-16'), createRows('24/11/16', '24/11/20', '24/12/3')]) {
				assert.throws(() => parseRows(rows), {
					code: 'ambiguous_date_order',
					details: { value: rows[0].Started, dmy: '2016-11-24', ymd: '2024-11-16' },
				});
			}
		});

		it('is day first when a leading year would be in the future or spread the dates', () => {
			assert.equal(getFirstDate(createRows('16-11-24', '30-11-24')), '2024-11-16');
			assert.equal(getFirstDate(createRows('16/11/24', '20/11/24')), '2024-11-16');
		});

		it('follows the dateOrder option', () => {
			assert.equal(getFirstDate(createRows('24-11-16'), { dateOrder: 'ymd' }), '2024-11-16');
			assert.equal(getFirstDate(createRows('4/05/22'), { dateOrder: 'dmy' }), '2022-05-04');
			assert.equal(getFirstDate(createRows('4/05/22'), { dateOrder: 'mdy' }), '2022-04-05');
		});
	});

	describe('ongoing attacks', () => {
		const createRow = (started) => ({ Started: started, Lasted: 'Ongoing' });

		it('keeps only the latest one in progress', () => {
			const result = parseRows([createRow('6/14/26 9:00'), createRow('6/15/26 9:00')]);
			assert.deepEqual(listStarts(result), ['2026-06-15T09:00:00.000+01:00']);
			assert.equal(result.trackingLog.attacks[0].status, 'in_progress');
			assert.equal(result.skippedRows[0].reason, 'unended_attack');
		});

		it('reports one that is 72 hours old as skipped, with its records', () => {
			const { trackingLog, skippedRows } = parseRows([
				{ ...createRow('2026-06-12 12:00'), 'Pain Level': '5', 'Helpful Medication': '1x Maxalt' },
			]);
			const [{ records, ...skippedRow }] = skippedRows;
			assert.deepEqual(flattenTrackingLog(trackingLog), []);
			assert.deepEqual(skippedRow, {
				rowNumber: 5,
				reason: 'unended_attack',
				startAt: '2026-06-12T12:00:00.000+01:00',
			});
			assert.deepEqual(
				records.map(({ type }) => type),
				['attack', 'painPoint', 'medicationDose'],
			);
		});
	});

	it('moves text that is too long for its field to the note, uncut', () => {
		const attack = parseAttack({
			Symptoms: `Nausea, ${'s'.repeat(101)}`,
			'Helpful Non Drug Relief Methods': 'r'.repeat(501),
		});
		assert.deepEqual([attack.symptoms, attack.helpedNote], [['nausea'], '']);
		assert.match(attack.note, /^Symptoms: s{101}\nHelpful Non Drug Relief Methods: r{501}$/);
	});

	for (const [cells, expected] of [
		[{ Started: '2/30/25 8:00' }, { reason: 'invalid_date', value: '2/30/25 8:00' }],
		[{ Started: '3/22/25 24:10' }, { reason: 'invalid_date', value: '3/22/25 24:10' }],
		[{ Started: '3/22/25' }, { reason: 'invalid_date', value: '3/22/25' }],
		[{ Started: '6/15/26 11:00' }, { reason: 'future_time', value: '6/15/26 11:00' }],
		[{ Lasted: '' }, { reason: 'missing_duration', value: '' }],
		[{ Lasted: '90' }, { reason: 'invalid_duration', value: '90' }],
		[{ Lasted: '-1h 00m' }, { reason: 'invalid_duration', value: '-1h 00m' }],
		[{ 'End UTC Offset (min)': '900' }, { reason: 'invalid_offset', value: '900' }],
		[{ 'Pain Level': '11' }, { reason: 'invalid_pain_level', value: '11' }],
		[{ 'Pain Level': '4.5' }, { reason: 'invalid_pain_level', value: '4.5' }],
		[{ Notes: 'n'.repeat(10_001) }, { reason: 'text_too_long', field: 'note', maximum: 10_000 }],
		[{ Symptoms: 'a, '.repeat(30_000) }, { reason: 'text_too_long', maximum: 60_000 }],
		[{ Notes: 'a\0b' }, { reason: 'invalid_record', field: 'note' }],
		[{ Lasted: '05h 00m' }, { reason: 'duplicate_row', firstRowNumber: 5 }],
	]) {
		it(`skips only the row with ${JSON.stringify(cells).slice(0, 40)}`, () => {
			const { trackingLog, skippedRows } = parseRows([{}, cells]);
			assert.equal(trackingLog.attacks.length, 1);
			assert.deepEqual(skippedRows, [{ rowNumber: 6, ...expected }]);
		});
	}
});
