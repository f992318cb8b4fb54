import Papa from 'papaparse';
import { MetarFileError } from './MetarFileError.js';
import { parseMetarRow } from './parseMetarRow.js';

const COLUMN_NAMES = [
	'raw_text',
	'station_id',
	'observation_time',
	'latitude',
	'longitude',
	'altim_in_hg',
];
const HEADER_PATTERN = /raw_text|station_id/i;

function parseHeader(line) {
	const { data, meta } = Papa.parse(line);
	const names = (data[0] ?? []).map((name) => name.trim().toLowerCase());
	const missingNames = COLUMN_NAMES.filter((name) => !names.includes(name));
	if (missingNames.length > 0) {
		throw new MetarFileError(
			'missing_columns',
			`Not a METAR cache CSV in UTF-8: the header lacks ${missingNames.join(', ')}`,
		);
	}
	const columnIndexes = COLUMN_NAMES.map((name) => names.indexOf(name));
	// A row that ends in a used column may have been cut within its value.
	const minCellCount = Math.min(Math.max(...columnIndexes) + 2, names.length);
	return { delimiter: meta.delimiter, columnIndexes, minCellCount };
}

function parseLine(line, { delimiter, columnIndexes, minCellCount }) {
	const cells = (Papa.parse(line, { delimiter }).data[0] ?? []).map((cell) => cell.trim());
	if (cells.every((cell) => cell === '')) return null;
	if (cells.length < minCellCount) return { reason: 'incomplete row', value: line };
	const entries = COLUMN_NAMES.map((name, index) => [
		name,
		cells[columnIndexes[index]].toUpperCase(),
	]);
	return parseMetarRow(Object.fromEntries(entries));
}

/**
 * Parses a METAR cache CSV. Lines before the header and blank rows are ignored. Each line is parsed
 * by itself, so a stray quote costs one row.
 *
 * @param {string} text
 * @returns {{ lineNumber: number, reading?: object, reason?: string, value?: string }[]} Per row, its
 *   reading or the reason why it has none.
 * @throws {MetarFileError} Without a header that has the used columns.
 */
export function parseMetarCsv(text) {
	const lines = text.split(/\r\n?|\n/);
	const headerIndex = lines.findIndex((line) => HEADER_PATTERN.test(line));
	const header = parseHeader(lines[headerIndex] ?? '');
	return lines.flatMap((line, index) => {
		const row = index > headerIndex && parseLine(line, header);
		return row ? { lineNumber: index + 1, ...row } : [];
	});
}
