import { getLocalDate } from '../time/index.js';

/** The field that dates each type of diary entry. */
const DATE_FIELDS = {
	attack: 'startAt',
	medicationDose: 'takenAt',
	earlySign: 'at',
	cycleEntry: 'startDate',
	attackFreeDay: 'date',
};

/**
 * @typedef {object} ImportSummary
 * @property {{ added: number, restored: number, updated: number, unchanged: number }} effectCounts
 * @property {number} changeCount - The number of records to write.
 * @property {Record<string, number>} typeCounts - Only the types that occur.
 * @property {{ startDate: string, endDate: string } | null} dateSpan - Null without diary entries.
 */

/**
 * Counts the entries of an import plan by effect and by type, and finds their first and last date.
 *
 * @param {import('./planImport.js').ImportEntry[]} entries
 * @returns {ImportSummary}
 */
export function summarizeImport(entries) {
	const effectCounts = { added: 0, restored: 0, updated: 0, unchanged: 0 };
	const typeCounts = {};
	const dates = new Set();
	for (const { record, effect } of entries) {
		effectCounts[effect] += 1;
		typeCounts[record.type] = (typeCounts[record.type] ?? 0) + 1;
		if (record.type in DATE_FIELDS) dates.add(getLocalDate(record[DATE_FIELDS[record.type]]));
	}
	const sortedDates = [...dates].sort();
	return {
		effectCounts,
		changeCount: entries.length - effectCounts.unchanged,
		typeCounts,
		dateSpan: dates.size > 0 ? { startDate: sortedDates[0], endDate: sortedDates.at(-1) } : null,
	};
}
