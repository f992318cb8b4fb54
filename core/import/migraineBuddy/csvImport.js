import { createTrackingLog } from '../../records/index.js';
import { parseUniqueRows } from '../parseUniqueRows.js';
import { createUnendedRow, selectStaleAttacks } from '../unendedAttacks.js';
import { createRowParser, SOURCE } from './attackRow.js';
import { findAttackTable } from './attackTable.js';
import { inferDateOrder } from './dateOrder.js';

/**
 * Parses a Migraine Buddy CSV. Record ids derive from each row's wall-clock start, so the same
 * attack has the same id in every export and on every device. A stale `Ongoing` row is reported
 * as skipped, together with its records.
 *
 * @param {string} text
 * @param {import('../parseImportText.js').ImportOptions} options
 * @returns {import('../../progress/index.js').IncrementalTask<object>} Returns a `ParsedImport`.
 */
export function* parseMigraineBuddyCsv(text, options) {
	const { headers, rows } = findAttackTable(text);
	const { getStartCell, parseRow } = createRowParser(headers);
	const dateOrder = options.dateOrder ?? inferDateOrder(rows.map(getStartCell), options.now);
	const { validRows, skippedRows } = yield* parseUniqueRows(
		rows.map((row) => ({ value: row, location: { rowNumber: row.rowNumber } })),
		(row) => parseRow(row, { ...options, dateOrder }),
	);

	const attacks = validRows.map(({ records: [attack] }) => attack);
	const staleAttacks = new Set(selectStaleAttacks(attacks, options.now));
	const logRecords = [];
	for (const row of validRows) {
		const [attack] = row.records;
		if (staleAttacks.has(attack)) skippedRows.push(createUnendedRow(attack, row));
		else logRecords.push(...row.records);
	}
	skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
	return { source: SOURCE, trackingLog: createTrackingLog(logRecords), skippedRows };
}
