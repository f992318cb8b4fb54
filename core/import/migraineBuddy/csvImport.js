import { collectRecords } from '../collectRecords.js';
import { createRowParser, SOURCE } from './attackRow.js';
import { findAttackTable } from './attackTable.js';
import { inferDateOrder } from './startTimes.js';

/**
 * Parses a Migraine Buddy CSV. Record ids derive from each row's wall-clock start, so the same
 * attack has the same id in every export and on every device.
 *
 * @param {string} text
 * @param {import('../parseImportText.js').ImportOptions} options
 * @returns {import('../../progress/index.js').IncrementalTask<object>} Returns a `ParsedImport`.
 */
export function parseMigraineBuddyCsv(text, options) {
	const { headers, rows } = findAttackTable(text);
	const { getStartCell, parseRow } = createRowParser(headers);
	const dateOrder = options.dateOrder ?? inferDateOrder(rows.map(getStartCell));
	return collectRecords(
		rows.map((row) => ({ value: row, location: { rowNumber: row.rowNumber } })),
		(row) => parseRow(row, { ...options, dateOrder }),
		{ source: SOURCE, now: options.now },
	);
}
