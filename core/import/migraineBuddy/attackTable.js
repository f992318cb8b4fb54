import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_HEADERS = ['Started', 'Lasted'];
/** The number of columns in the oldest known layout. */
const MIN_COLUMN_COUNT = 19;
const TIMESTAMP_PATTERN = /\d[/.-]\d.{1,15}\d:\d\d/;

/**
 * @typedef {object} TableRow
 * @property {number} rowNumber - As a spreadsheet shows it.
 * @property {string[]} cells - Trimmed, without trailing empty cells.
 * @property {boolean} hasQuoteError
 */

/**
 * Returns the key by which a header is matched: its letters and digits in lower case.
 *
 * @param {string} header
 * @returns {string}
 */
export function getColumnKey(header) {
	return header.toLowerCase().replace(/[\s_().-]/g, '');
}

function parseRows(text, delimiter) {
	const rows = [];
	let rowNumber = 0;
	Papa.parse(text, {
		delimiter,
		newline: '\n',
		step({ data, errors }) {
			rowNumber += 1;
			const cells = data.map((cell) => cell.trim());
			while (cells.at(-1) === '') cells.pop();
			if (cells.length > 0) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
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

function createHeaderError(headerRow, nextRow) {
	const missingHeaders = REQUIRED_HEADERS.filter((header) => !hasHeader(headerRow, header));
	if (missingHeaders.length < REQUIRED_HEADERS.length) {
		const [column] = missingHeaders;
		return new ImportError('missing_column', `Column "${column}" is missing`, { column });
	}
	const [, secondHeader = ''] = headerRow.cells;
	const hasKnownLayout =
		headerRow.cells.length >= MIN_COLUMN_COUNT || TIMESTAMP_PATTERN.test(nextRow?.cells[1] ?? '');
	if (!hasKnownLayout) return null;
	const value = secondHeader.slice(0, 40);
	return new ImportError('translated_headers', `Header is "${value}"; expected "Started"`, {
		value,
	});
}

/**
 * Finds the attack table of a Migraine Buddy CSV, ignoring blank rows and all rows above its header.
 *
 * @param {string} text
 * @returns {{ headers: string[], rows: TableRow[] }}
 * @throws {ImportError} `missing_column`, `translated_headers` or `unknown_format`.
 */
export function findAttackTable(text) {
	let headerError = null;
	for (const delimiter of listCandidateDelimiters(text)) {
		const rows = parseRows(text.replace(/\r{1,2}\n|\r/g, '\n'), delimiter);
		const headerIndex = rows.findIndex((row) =>
			REQUIRED_HEADERS.every((header) => hasHeader(row, header)),
		);
		if (headerIndex >= 0) {
			return { headers: rows[headerIndex].cells, rows: rows.slice(headerIndex + 1) };
		}
		const markerIndex = rows.findIndex(({ cells }) => cells[0] === '#');
		if (markerIndex >= 0) {
			headerError ??= createHeaderError(rows[markerIndex], rows[markerIndex + 1]);
		}
	}
	throw headerError ?? new ImportError('unknown_format', 'No row has "Started" and "Lasted" cells');
}
