import { getNameKey } from '../../catalogs/index.js';
import { MAX_PAIN_LEVEL } from '../../records/index.js';
import { deriveRecordId, MAX_NOTE_LENGTH } from '../../schemas/index.js';
import { toEpochMs } from '../../time/index.js';
import { ImportError } from '../ImportError.js';
import { validateRecord } from '../validateRecord.js';
import { DETAIL_HEADERS, parseAttackDetails } from './attackDetails.js';
import { getColumnKey } from './attackTable.js';
import { parseAttackWindow } from './attackWindow.js';
import { createCellError, parseInteger, parseList } from './cells.js';

export const SOURCE = 'migraine_buddy';

/** More than all fields of an attack can hold; a longer row is rejected without being parsed. */
const MAX_ROW_LENGTH = 6 * MAX_NOTE_LENGTH;

const MAPPED_HEADERS = [
	'Started',
	'Lasted',
	'Start UTC Offset (min)',
	'End UTC Offset (min)',
	'Pain Level',
	...DETAIL_HEADERS,
];
/** The row counter, and the member's location. */
const DISCARDED_HEADERS = ['#', 'Geohash'];
const KNOWN_COLUMN_KEYS = new Set([...MAPPED_HEADERS, ...DISCARDED_HEADERS].map(getColumnKey));

function parsePainLevel(cell) {
	if (parseList(cell).length === 0) return null;
	const level = parseInteger(cell);
	if (level >= 0 && level <= MAX_PAIN_LEVEL) return level;
	throw createCellError('invalid_pain_level', cell);
}

function createRecords({ startAt, endAt }, level, { fields, doses }) {
	const updatedAt = new Date(toEpochMs(startAt)).toISOString();
	const wallClock = startAt.slice(0, 16);

	function createRecord(type, recordFields, ...keyParts) {
		const id = deriveRecordId(type, SOURCE, wallClock, ...keyParts);
		return validateRecord({ type, id, updatedAt, deleted: false, ...recordFields });
	}

	const status = endAt ? 'ended' : 'in_progress';
	const attack = createRecord('attack', { ...fields, startAt, endAt, status });
	const records = [attack];
	if (level !== null) {
		records.push(createRecord('painPoint', { attackId: attack.id, at: startAt, level }));
	}
	const doseCounts = new Map();
	for (const dose of doses) {
		const nameKey = getNameKey(dose.name);
		const occurrence = (doseCounts.get(nameKey) ?? 0) + 1;
		doseCounts.set(nameKey, occurrence);
		const doseFields = { ...dose, attackId: attack.id, takenAt: startAt };
		records.push(createRecord('medicationDose', doseFields, nameKey, String(occurrence)));
	}
	return records;
}

function checkRowShape({ cells, hasQuoteError }, columnCount, startCell) {
	const rowText = cells.filter(Boolean).join(', ');
	if (hasQuoteError) throw createCellError('unbalanced_quote', rowText);
	if (cells.length > columnCount) throw createCellError('extra_cells', rowText);
	if (!/\d/.test(startCell)) throw createCellError('not_an_attack', rowText);
	if (rowText.includes('\uFFFD')) throw createCellError('unsupported_encoding', rowText);
	if (rowText.length > MAX_ROW_LENGTH) {
		const message = `Row has ${rowText.length} characters; the maximum is ${MAX_ROW_LENGTH}`;
		throw new ImportError('text_too_long', message, { maximum: MAX_ROW_LENGTH });
	}
}

function findColumnIndex(columnKeys, header) {
	const index = columnKeys.indexOf(getColumnKey(header));
	if (index === columnKeys.lastIndexOf(getColumnKey(header))) return index;
	throw new ImportError('duplicate_column', `Column "${header}" occurs twice`, { column: header });
}

/**
 * Creates the parser of an attack table's rows. Columns are mapped by header, in any order.
 *
 * @param {string[]} headers
 * @returns {{ getStartCell: Function, parseRow: Function }} `parseRow` returns the attack followed
 *   by its pain point and doses, or throws an `ImportError` with the reason to skip the row.
 */
export function createRowParser(headers) {
	const columnKeys = headers.map(getColumnKey);
	const indexesByHeader = new Map(
		MAPPED_HEADERS.map((header) => [header, findColumnIndex(columnKeys, header)]),
	);
	// Unnamed leading columns hold the row index that some tools add.
	const firstIndex = columnKeys.findIndex(Boolean);
	const isUnmapped = (index) => index >= firstIndex && !KNOWN_COLUMN_KEYS.has(columnKeys[index]);
	const readCell = (cells, header) => cells[indexesByHeader.get(header)] ?? '';

	function parseRow(row, options) {
		const { cells } = row;
		const getCell = (header) => readCell(cells, header);
		checkRowShape(row, headers.length, getCell('Started'));

		const unmappedCells = cells.flatMap((cell, index) =>
			cell !== '' && isUnmapped(index) ? [[headers[index], cell]] : [],
		);
		return createRecords(
			parseAttackWindow(getCell, options),
			parsePainLevel(getCell('Pain Level')),
			parseAttackDetails(getCell, unmappedCells),
		);
	}

	return { getStartCell: ({ cells }) => readCell(cells, 'Started'), parseRow };
}
