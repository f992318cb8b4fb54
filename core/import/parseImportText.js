import { CSV_HEADERS } from '../export/csvColumns.js';
import { runToCompletion } from '../progress/index.js';
import { ImportError } from './ImportError.js';
import { parseJsonExport } from './jsonImport.js';
import { parseMigraineBuddyCsv } from './migraineBuddy/csvImport.js';

export const MAX_IMPORT_BYTES = 50_000_000;

// Decoded as UTF-8, UTF-16 text has a NUL beside each ASCII character.
const UTF_16_PATTERN = /^[^]{0,3}(?:[^\0]\0){8}/;
const CSV_EXPORT_PATTERN = new RegExp(
	`^"?${CSV_HEADERS.recordType}"?[,;\t]"?${CSV_HEADERS.start}\\b`,
	'i',
);

/**
 * @typedef {object} ImportOptions
 * @property {string} now
 * @property {(epochMs: number) => number} getUtcOffsetMinutes - For rows without an offset.
 * @property {'dmy' | 'mdy' | 'ymd'} [dateOrder] - Inferred from the file when omitted.
 *
 * @typedef {object} SkippedRow
 * @property {string} reason - A code; further keys hold the values that its message names.
 * @property {number} [rowNumber] - From 1: the spreadsheet row, or the position in a JSON array.
 * @property {string} [recordType] - Absent for a CSV row.
 * @property {object[]} [records] - With `unended_attack`: the row's records, for `planImport`.
 *
 * @typedef {object} ParsedImport
 * @property {'fernshade' | 'migraine_buddy'} source
 * @property {Record<string, object[]>} trackingLog - Valid, live records with distinct ids.
 * @property {SkippedRow[]} skippedRows
 */

/**
 * Creates the incremental form of `parseImportText`.
 *
 * @param {string} text
 * @param {ImportOptions} options
 * @returns {import('../progress/index.js').IncrementalTask<ParsedImport>}
 */
export function* createImportTask(text, options) {
	if (text.length > MAX_IMPORT_BYTES) {
		throw new ImportError('file_too_large', `text exceeds ${MAX_IMPORT_BYTES} bytes`);
	}
	if (UTF_16_PATTERN.test(text)) {
		throw new ImportError('unsupported_encoding', 'text is UTF-16; expected UTF-8');
	}
	const content = text.trimStart();
	if (CSV_EXPORT_PATTERN.test(content)) {
		throw new ImportError('csv_export', 'text is a Fernshade CSV export; use the JSON export');
	}
	return yield* content.startsWith('{')
		? parseJsonExport(content)
		: parseMigraineBuddyCsv(text, options);
}

/**
 * Parses a Fernshade JSON export or a Migraine Buddy CSV. An invalid row is reported and skipped.
 *
 * @param {string} text
 * @param {ImportOptions} options
 * @returns {ParsedImport}
 * @throws {ImportError} When the file as a whole is unreadable, or its date order is ambiguous.
 */
export function parseImportText(text, options) {
	return runToCompletion(createImportTask(text, options));
}
