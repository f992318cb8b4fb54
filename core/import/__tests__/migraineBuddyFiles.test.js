import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createMigraineBuddyCsv, MIGRAINE_BUDDY_HEADERS } from '../../testing/migraineBuddyCsv.js';
import { parseImportText } from '../index.js';

const CELLS = {
	'Pain Level': '4',
	'Potential Triggers': 'Stress',
	Symptoms: 'Nausea, Neck pain',
	'Helpful Medication': '1x Sumatriptan 50mg Oral',
	Notes: 'Café; then\nhome',
};

const parseText = (text) =>
	parseImportText(text, { now: '2026-06-15T12:00:00Z', getUtcOffsetMinutes: () => -480 });
const createFile = (config, cells) => createMigraineBuddyCsv([{ ...CELLS, ...cells }], config);

const CLEAN_FILE = createFile();

const SPREADSHEET_VARIANTS = {
	semicolons: createFile({ delimiter: ';', quotes: false }),
	tabs: createFile({ delimiter: '\t', quotes: false }),
	'tab-separated rows under the original header': createFile({ delimiter: '\t' }).replace(
		/^"#".*$/m,
		MIGRAINE_BUDDY_HEADERS.join(','),
	),
	'other unit spellings in headers': CLEAN_FILE.replace('(min)', '（minutes）').replace(
		' (min)',
		'',
	),
	'no quotes': createFile({ quotes: false }),
	CRLF: CLEAN_FILE.replaceAll('\n', '\r\n'),
	CR: CLEAN_FILE.replaceAll('\n', '\r'),
	'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
	'a byte-order mark': `\uFEFF${CLEAN_FILE}`,
	'no health-events table': `\uFEFF${CLEAN_FILE.slice(CLEAN_FILE.indexOf('"#"'))}`,
	'a long health-events table': `${'1/2/25,,Cold,\n'.repeat(200)}${CLEAN_FILE}`,
	'a separator line': `sep=;\n${createFile({ delimiter: ';' })}`,
	'empty rows': `\n${CLEAN_FILE.replace('\n"1",', '\n,,,\n\n"1",')}\n , ,\n`,
	'empty columns': createFile({ headers: ['', ...MIGRAINE_BUDDY_HEADERS, '', ''] }),
	'reordered columns': createFile({ headers: [...MIGRAINE_BUDDY_HEADERS].reverse() }),
	'upper-case headers': CLEAN_FILE.replace(/^"#".*$/m, (line) => line.toUpperCase()),
	'padded cells': createFile({}, { Started: ' 3/21/25  18:05 ', 'Pain Level': '\u00A04 ' }),
	'formatted numbers': createFile({}, { 'Pain Level': '4,0', 'Start UTC Offset (min)': '+60.00' }),
};

const DATE_SPELLINGS = [
	'03/21/2025 18:05:00',
	'21/03/2025 18:05',
	'21.03.25 18.05',
	'3/21/25, 6:05\u202FPM',
	'21-3-2025 6:05 p. m.',
	'2025-03-21 18:05:00',
	'2025-03-21T18:05:00.000+01:00',
	'2025/3/21 18:05',
	'21-Mar-25 18:05',
	'Friday, March 21st, 2025 at 6:05 PM',
	'45737.7534722222',
];

describe('parseImportText with Migraine Buddy files', () => {
	const expected = parseText(CLEAN_FILE);

	it('reads the file as the app writes it', () => {
		const { attacks, painPoints, medicationDoses } = expected.trackingLog;
		assert.equal(attacks[0].startAt, '2025-03-21T18:05:00.000+01:00');
		assert.deepEqual([attacks.length, painPoints.length, medicationDoses.length], [1, 1, 1]);
		assert.deepEqual(expected.skippedRows, []);
	});

	for (const [name, text] of Object.entries(SPREADSHEET_VARIANTS)) {
		it(`gives the same result with ${name}`, () => {
			assert.deepEqual(parseText(text), expected);
		});
	}

	for (const started of DATE_SPELLINGS) {
		it(`gives the same result for the date spelling ${started}`, () => {
			assert.deepEqual(parseText(createFile({}, { Started: started })), expected);
		});
	}

	for (const [reason, line] of [
		['not_an_attack', 'Total: 1 attack'],
		['not_an_attack', MIGRAINE_BUDDY_HEADERS.join(',')],
		['unbalanced_quote', '"2","3/22/25 8:00","01h 0'],
		['extra_cells', `2,3/22/25 8:00,01h 00m${','.repeat(21)}first,second`],
		['unsupported_encoding', `2,3/22/25 8:00,01h 00m${','.repeat(21)}Caf\uFFFD`],
	]) {
		it(`reports ${line.slice(0, 24)} as ${reason}`, () => {
			const { trackingLog, skippedRows } = parseText(`${CLEAN_FILE}\n\n${line}`);
			assert.deepEqual(trackingLog, expected.trackingLog);
			assert.deepEqual(
				skippedRows.map((row) => [row.rowNumber, row.reason]),
				[[7, reason]],
			);
		});
	}

	for (const [code, headers, details] of [
		['translated_headers', '"Iniziato","Durato"', { value: 'Iniziato' }],
		['missing_column', '"Started","Length"', { column: 'Lasted' }],
		['duplicate_column', '"Started","Lasted","Lasted"', { column: 'Lasted' }],
	]) {
		it(`rejects the headers ${headers} with ${code}`, () => {
			const text = CLEAN_FILE.replace('"Started","Lasted"', headers);
			assert.throws(() => parseText(text), { code, details });
		});
	}
});
