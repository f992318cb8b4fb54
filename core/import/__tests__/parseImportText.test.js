import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_LOG } from '../../export/__tests__/sampleLog.js';
import { serializeLogCsv, serializeLogJson } from '../../export/index.js';
import { flattenTrackingLog } from '../../records/index.js';
import { parseRecord } from '../../schemas/index.js';
import { createMigraineBuddyCsv, MIGRAINE_BUDDY_HEADERS } from '../../testing/migraineBuddyCsv.js';
import { ImportError, MAX_IMPORT_BYTES, parseImportText } from '../index.js';
import { NOW, trackingLogArbitrary } from './trackingLogArbitrary.js';

const JSON_EXPORT = serializeLogJson(SAMPLE_LOG, { now: NOW });
const [ATTACK] = SAMPLE_LOG.attacks;

const parseText = (text) => parseImportText(text, { now: NOW, getUtcOffsetMinutes: () => 0 });
const editExport = (changes) => JSON.stringify({ ...JSON.parse(JSON_EXPORT), ...changes });

function assertResultOrCodedError(text) {
	let result;
	try {
		result = parseText(text);
	} catch (error) {
		assert.ok(error instanceof ImportError, error);
		return;
	}
	const records = flattenTrackingLog(result.trackingLog);
	assert.ok(records.every((record) => parseRecord(record).success));
	assert.equal(new Set(records.map(({ id }) => id)).size, records.length);
	assert.ok(result.skippedRows.every(({ rowNumber, reason }) => rowNumber > 0 && reason));
}

describe('parseImportText', () => {
	it('returns the records of any JSON export unchanged', () => {
		const property = fc.property(trackingLogArbitrary, (trackingLog) => {
			const result = parseText(serializeLogJson(trackingLog, { now: NOW }));
			assert.deepEqual(result, { source: 'fernshade', trackingLog, skippedRows: [] });
		});
		fc.assert(property, { seed: 4, numRuns: 60 });
	});

	it('reads a JSON export that an editor saved with a byte-order mark and CRLF', () => {
		const text = `\uFEFF\r\n${JSON_EXPORT.replaceAll('\n', '\r\n')}`;
		assert.deepEqual(parseText(text).trackingLog, SAMPLE_LOG);
	});

	for (const [record, expected] of [
		[null, { reason: 'invalid_record', field: 'id' }],
		[
			{ ...ATTACK, endAt: ATTACK.startAt },
			{ reason: 'invalid_record', field: 'endAt' },
		],
		[
			{ ...ATTACK, helpedNote: 'x'.repeat(501) },
			{ reason: 'text_too_long', field: 'helpedNote', maximum: 500 },
		],
		[{ ...ATTACK, deleted: true }, { reason: 'deleted_record' }],
		[ATTACK, { reason: 'duplicate_row', firstRowNumber: 1 }],
	]) {
		it(`skips a JSON record with ${JSON.stringify(expected)}`, () => {
			const { trackingLog, skippedRows } = parseText(editExport({ attacks: [ATTACK, record] }));
			assert.deepEqual(trackingLog, SAMPLE_LOG);
			assert.deepEqual(skippedRows, [{ recordType: 'attack', rowNumber: 2, ...expected }]);
		});
	}

	for (const [description, text, code] of [
		['an empty file', '', 'unknown_format'],
		['another table', '#,Name,Price\n1,Tea,3', 'unknown_format'],
		['another JSON document', '{"attacks":[]}', 'unknown_format'],
		['a JSON array', '[]', 'unknown_format'],
		['a ZIP archive', 'PK\x03\x04\x14\0\0\0\uFFFD', 'unknown_format'],
		['a newer export', editExport({ version: 2 }), 'newer_version'],
		['an export without a version', editExport({ version: undefined }), 'damaged_file'],
		['a truncated export', JSON_EXPORT.slice(0, -20), 'damaged_file'],
		['an export whose attacks are no array', editExport({ attacks: {} }), 'damaged_file'],
		['the CSV export', serializeLogCsv(SAMPLE_LOG, { now: NOW }), 'csv_export'],
		['UTF-16', Buffer.from(`\uFEFF${JSON_EXPORT}`, 'utf16le').toString(), 'unsupported_encoding'],
		[
			'Latin-1',
			Buffer.from(JSON_EXPORT.replace('Jaw', 'Jäw'), 'latin1').toString(),
			'unsupported_encoding',
		],
		['a file over 50 MB', ' '.repeat(MAX_IMPORT_BYTES + 1), 'file_too_large'],
	]) {
		it(`rejects ${description} with ${code}`, () => {
			assert.throws(() => parseText(text), { name: 'ImportError', code });
		});
	}

	describe('fuzzing', () => {
		const fragment = fc.oneof(
			fc.string({ unit: 'binary', maxLength: 6 }),
			fc.constantFrom(...'",;\t\n\r#{}[]():/-09\0\uD800', 'null', '__proto__', '1e999', 'Ongoing'),
			fc.constantFrom('99999.5', '0001-01-01 0:00', '1/1/70 0:00+99:99', '9999d', '1x ', ' 5mg'),
		);
		const csvFile = createMigraineBuddyCsv([
			{ 'Pain Level': '4', Symptoms: 'Nausea, Aura', 'Helpful Medication': '2x Advil 200mg Oral' },
			{ Started: '4/5/25 6:55', Lasted: 'Ongoing' },
		]);

		it('gives a valid result or a coded error for corrupted files', () => {
			const edit = fc.tuple(fc.noBias(fc.nat(10_000)), fc.nat(8), fragment);
			const property = fc.property(
				fc.constantFrom(csvFile, JSON_EXPORT),
				fc.array(edit, { minLength: 1, maxLength: 4 }),
				(file, edits) => {
					const corruptedFile = edits.reduce((text, [position, deleteCount, insertion]) => {
						const index = position % text.length;
						return text.slice(0, index) + insertion + text.slice(index + deleteCount);
					}, file);
					assertResultOrCodedError(corruptedFile);
				},
			);
			fc.assert(property, { seed: 4, numRuns: 1500 });
		});

		it('gives a valid result or a coded error for arbitrary cells', () => {
			const cell = fc.array(fragment, { maxLength: 3 }).map((parts) => parts.join(''));
			const row = fc.dictionary(fc.constantFrom(...MIGRAINE_BUDDY_HEADERS), cell, { maxKeys: 4 });
			const property = fc.property(fc.array(row, { maxLength: 3 }), (rows) =>
				assertResultOrCodedError(createMigraineBuddyCsv(rows)),
			);
			fc.assert(property, { seed: 4, numRuns: 1000 });
		});

		it('gives a valid result or a coded error for arbitrary JSON fields', () => {
			const changes = fc.dictionary(fc.constantFrom(...Object.keys(ATTACK)), fc.jsonValue(), {
				maxKeys: 2,
			});
			const property = fc.property(changes, fc.jsonValue(), (fields, value) =>
				assertResultOrCodedError(editExport({ attacks: [{ ...ATTACK, ...fields }, value] })),
			);
			fc.assert(property, { seed: 4, numRuns: 500 });
		});
	});
});
