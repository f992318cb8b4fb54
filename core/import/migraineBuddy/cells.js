import { getNameKey } from '../../catalogs/index.js';
import { ImportError } from '../ImportError.js';

const MAX_EXCERPT_LENGTH = 40;

/** The answers with which Migraine Buddy fills a question that has none. */
const PLACEHOLDERS = new Set([
	'no medication',
	'no idea',
	'no relief',
	'not affected',
	'no',
	"don't know yet",
	'don’t know yet',
]);

// A comma inside parentheses, as in "Food (cheese, nuts)", belongs to its item.
const LIST_SEPARATOR_PATTERN = /,\s(?![^()]{0,100}\))|\n/;

/**
 * Creates the error that skips a row because of one cell.
 *
 * @param {string} reason
 * @param {string} cell - A long cell is quoted by its beginning.
 * @returns {ImportError}
 */
export function createCellError(reason, cell) {
	const value = cell.length > MAX_EXCERPT_LENGTH ? `${cell.slice(0, MAX_EXCERPT_LENGTH)}…` : cell;
	return new ImportError(reason, `Cell "${value}" is rejected: ${reason}`, { value });
}

/**
 * Splits a list cell into its items, without placeholders.
 *
 * @param {string} cell
 * @returns {string[]}
 */
export function parseList(cell) {
	if (cell === '') return [];
	return cell
		.split(LIST_SEPARATOR_PATTERN)
		.map((item) => item.trim())
		.filter((item) => item !== '' && !PLACEHOLDERS.has(getNameKey(item)));
}

/**
 * Parses a whole number, also as a spreadsheet formats it: `4.0`, `4,00`, `+60`, `−300`.
 *
 * @param {string} cell
 * @returns {number} NaN for any other text.
 */
export function parseInteger(cell) {
	return Number(/^'?([+-]?\d+)(?:[.,]0{1,2})?$/.exec(cell.replace('−', '-'))?.[1]);
}
