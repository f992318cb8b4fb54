import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { isStartTime } from './startTimes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_HEADERS = ['Started', 'Lasted'];
/** The number of columns in the oldest known layout. */
const MIN_COLUMN_COUNT = 19;

/**
 * @typedef {object} TableRow
 * @property {number} rowNumber - As a spreadsheet shows it.
 * @property {string[]} cells - Trimmed, without trailing empty cells.
 * @property {boolean} hasQuoteError
 * @property {number} endIndex - Where the next row begins in the parsed text.
 */

/**
 * Returns the key by which a header is matched: lower case, without punctuation or unit.
 *
 * @param {string} header
 * @returns {string}
 */
export function getColumnKey(header) {
	return header
		.normalize('NFKC')
		.toLowerCase()
		.replace(/[\s_().-]/g, '')
		.replace(/min(?:ute)?s?$/, '');
}

function parseRows(text, delimiter, { precedingRowCount = 0, isLastRow }) {
	const rows = [];
	let rowNumber = precedingRowCount;
	Papa.parse(text, {
		delimiter,
		newline: '\n',
		step({ data, errors, meta }, parser) {
			rowNumber += 1;
			const cells = data.map((cell) => cell.trim());
			while (cells.at(-1) === '') cells.pop();
			if (cells.length === 0) return;
			rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0, endIndex: meta.cursor });
			if (isLastRow?.(rows.at(-1))) parser.abort();
		},
	});
	return rows;
}

// Papa Parse guesses from the first ten rows, which belong to the health-events table.
function listCandidateDelimiters(text) {
	return DELIMITERS.filter((delimiter) =>
		new RegExp(`(?:#|started|lasted)[ \u00A0"]{0,40}[${delimiter}]`, 'i').test(text),
	);
}

const hasHeader = ({ cells }, header) => cells.map(getColumnKey).includes(getColumnKey(header));

const isHeaderRow = (row) => REQUIRED_HEADERS.every((header) => hasHeader(row, header));
const hasStartTime = (row) => row?.cells.some(isStartTime);

// Rows that were pasted from a spreadsheet under the original header have their own delimiter.
function parseBody(text, headerRow, headerDelimiter) {
	const parseWith = (delimiter) =>
		parseRows(text.slice(headerRow.endIndex), delimiter, {
			precedingRowCount: headerRow.rowNumber,
		});
	for (const delimiter of new Set([headerDelimiter, ...DELIMITERS])) {
		const rows = parseWith(delimiter);
		if (rows.some(hasStartTime)) return rows;
	}
	return parseWith(headerDelimiter);
}

function createHeaderError(headerRow, nextRow) {
	const missingHeaders = REQUIRED_HEADERS.filter((header) => !hasHeader(headerRow, header));
	if (missingHeaders.length < REQUIRED_HEADERS.length) {
		const [column] = missingHeaders;
		return new ImportError('missing_column', `Column "${column}" is missing`, { column });
	}
	const [, secondHeader = ''] = headerRow.cells;
	const hasKnownLayout = headerRow.cells.length >= MIN_COLUMN_COUNT || hasStartTime(nextRow);
	if (!hasKnownLayout) return null;
	const value = secondHeader.slice(0, 40);
	return new ImportError('translated_headers', `Header is "${value}"; expected "Started"`, {
		value,
	});
}

/**
 * Finds the attack table of a Migraine Buddy CSV, ignoring blank rows and all rows above its header.
 *
 * @param {string} fileText
 * @returns {{ headers: string[], rows: TableRow[] }}
 * @throws {ImportError} `missing_column`, `translated_headers` or `unknown_format`.
 */
export function findAttackTable(fileText) {
	const text = fileText.replace(/^\uFEFF+/, '').replace(/\r{1,2}\n|\r/g, '\n');
	let headerError = null;
	for (const delimiter of listCandidateDelimiters(text)) {
		const rows = parseRows(text, delimiter, { isLastRow: isHeaderRow });
		const headerRow = rows.find(isHeaderRow);
		if (headerRow) return { headers: headerRow.cells, rows: parseBody(text, headerRow, delimiter) };

		const markerIndex = rows.findIndex(({ cells }) => cells[0] === '#');
		if (markerIndex >= 0) {
			headerError ??= createHeaderError(rows[markerIndex], rows[markerIndex + 1]);
		}
	}
	throw headerError ?? new ImportError('unknown_format', 'No row has "Started" and "Lasted" cells');
}
