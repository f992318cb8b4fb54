import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { createTrackingLog, flattenTrackingLog } from '../../records/index.js';
import { RECORD_TYPES } from '../../schemas/index.js';
import { serializeLogCsv } from '../index.js';
import { ATTACK, createRecord, NOW, SAMPLE_LOG } from './sampleLog.js';

function exportRows(trackingLog) {
	const text = serializeLogCsv(trackingLog, { now: NOW });
	const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
	assert.deepEqual(errors, []);
	return data.map((row) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell)));
}

const exportNote = (note) => exportRows(createTrackingLog([{ ...ATTACK, note }]))[0].Note;

describe('serializeLogCsv', () => {
	it('writes a byte-order mark and the header for an empty log', () => {
		assert.match(serializeLogCsv({}, { now: NOW }), /^\uFEFFRecord type,Start,End,[^\n]+\r\n$/);
	});

	it('writes one row for each record of every type', () => {
		const rows = exportRows(SAMPLE_LOG);
		assert.deepEqual(
			rows.map((row) => row['Record ID']),
			flattenTrackingLog(SAMPLE_LOG).map(({ id }) => id),
		);
		assert.equal(new Set(rows.map((row) => row['Record type'])).size, RECORD_TYPES.length);
	});

	it('writes an attack with local times, labels and derived fields', () => {
		assert.deepEqual(exportRows(SAMPLE_LOG)[0], {
			'Record type': 'Attack',
			Start: '2026-03-07 22:30',
			End: '2026-03-08 07:00',
			'Duration (minutes)': '450',
			Status: 'Ended',
			'Peak pain': '8',
			Symptoms: 'Light sensitivity; Jaw pain',
			Triggers: 'Poor sleep',
			'Stopped usual activities': 'Partly',
			'What helped': 'Dark room',
			'Start time zone': 'UTC-08:00',
			'End time zone': 'UTC-07:00',
			'Record ID': ATTACK.id,
			'Early sign ID': SAMPLE_LOG.earlySigns[0].id,
		});
	});

	it('writes the other types with labels in place of keys', () => {
		const [, , point, dose, sign, period, reading, schedule] = exportRows(SAMPLE_LOG);
		assert.equal(point['Pain level'], '0');
		assert.equal(dose['Medication class'], 'Simple painkiller or NSAID');
		assert.equal(dose['Medication helped'], 'Unsure');
		assert.equal(sign['Early sign outcome'], 'Became an attack');
		assert.equal(sign['Attack ID'], ATTACK.id);
		assert.equal(period.End, '2026-03-10');
		assert.equal(reading['Pressure (hPa)'], '1013.2');
		assert.equal(schedule['Check-in days'], 'Sun; Wed');
		assert.doesNotMatch(serializeLogCsv(SAMPLE_LOG, { now: NOW }), /_|null|undefined/);
	});

	it('omits deleted records', () => {
		const tombstone = { id: ATTACK.id, updatedAt: ATTACK.updatedAt, deleted: true };
		assert.deepEqual(exportRows({ attacks: [tombstone] }), []);
	});

	it('preserves commas, quotes, newlines and emoji', () => {
		const note = 'Woke at 3, "very" sick\r\nthen slept 😴\ncafé; <b>late</b>';
		assert.equal(exportNote(note), note);
	});

	for (const text of ['=1+1', '+49 30', '-2 hours', '@home', '=A1\nsecond line', ' =1', '\t1']) {
		it(`keeps ${JSON.stringify(text)} from being evaluated as a formula`, () => {
			assert.equal(exportNote(text), `'${text}`);
		});
	}

	it('escapes formulas in names and chips too', () => {
		const [attack, medication] = exportRows(
			createTrackingLog([
				{ ...ATTACK, triggers: ['=SUM(A1)'] },
				createRecord('medication', { name: '@night', strength: '+5', isAcute: true }),
			]),
		);
		assert.deepEqual(
			[attack.Triggers, medication.Medication, medication.Strength],
			["'=SUM(A1)", "'@night", "'+5"],
		);
	});
});
