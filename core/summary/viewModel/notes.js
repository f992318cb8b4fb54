import { getNameKey } from '../../catalogs/index.js';
import { getSum, removeDuplicates } from '../../collections/index.js';
import { CONTENT_WIDTH } from '../pageLayout.js';
import { formatOmission } from './formatting.js';
import { fitText } from './textFitting.js';

/** The page has room for this many table rows, remarks, preventive lines and note lines together. */
const SHARED_LINE_COUNT = 21;
/** The height of the column beside the month table, in the same unit. */
const SIDEBAR_LINE_COUNT = 8;
const MAX_SECTION_LINE_COUNT = 6;
const MAX_NOTE_COUNT = 4;
const NOTE_WIDTH = CONTENT_WIDTH - 50;

function countAvailableLines({ monthTable, medicationTable, preventives }) {
	const usedLineCount =
		Math.max(SIDEBAR_LINE_COUNT, monthTable.rows.length + monthTable.remarks.length) +
		medicationTable.rows.length +
		getSum(preventives.map(({ lineCount }) => lineCount));
	return Math.min(MAX_SECTION_LINE_COUNT, SHARED_LINE_COUNT - usedLineCount);
}

/**
 * Builds the latest distinct "what helped" notes, in the lines that the other sections leave.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @param {object} formatters - From `createDateFormatters`.
 * @param {{ monthTable: object, medicationTable: object, preventives: object[] }} otherSections
 * @returns {import('./types.js').Notes}
 */
export function buildNotes({ helpedNotes }, formatters, otherSections) {
	const notes = removeDuplicates(helpedNotes, ({ text }) => getNameKey(text));
	let remainingLineCount = countAvailableLines(otherSections);
	const noteLineLimit = Math.max(2, Math.floor(remainingLineCount / notes.length));
	const rows = [];

	for (const note of notes.slice(0, MAX_NOTE_COUNT)) {
		if (remainingLineCount === 0) break;
		const maxLineCount = Math.min(noteLineLimit, remainingLineCount);
		const { text, lineCount } = fitText(note.text, { width: NOTE_WIDTH, maxLineCount });
		const dateText = formatters.formatShortDay(note.date);
		rows.push({ key: note.attackId, dateText, text: `“${text}”`, lineCount });
		remainingLineCount -= lineCount;
	}
	return {
		title: 'What worked, in the member’s words',
		omissionText: formatOmission('latest', rows.length, notes.length),
		emptyText: rows.length === 0 ? 'No notes on what helped.' : null,
		rows,
	};
}
