import { getMedicationKey } from '../catalogs/index.js';
import { flattenTrackingLog } from '../records/index.js';
import { applyEndAnswers, listEndPrompts } from './unendedAttacks.js';

/** A member who starts a new account enters these again, under new ids, before importing. */
const CONTENT_KEY_GETTERS = {
	medication: (medication) =>
		JSON.stringify([getMedicationKey(medication), medication.startDate, medication.endDate]),
	checkInSchedule: ({ timeLocal, days }) => JSON.stringify([timeLocal, [...days].sort()]),
};

/** The record types that an import matches by content as well as by id. */
export const SETTING_TYPES = Object.keys(CONTENT_KEY_GETTERS);

const getContentKey = (record) => CONTENT_KEY_GETTERS[record.type]?.(record);

/**
 * @typedef {object} ImportEntry
 * @property {object} record - The version in the file.
 * @property {object} [storedRecord]
 * @property {'added' | 'restored' | 'updated' | 'unchanged'} effect
 */

/** An attack that has ended since an earlier import, or a dose whose attack that import skipped. */
const isMoreComplete = (record, storedRecord) =>
	(storedRecord.status === 'in_progress' && record.status === 'ended') ||
	(storedRecord.attackId === null && record.attackId !== null);

function getEffect(record, storedRecord, contentKeys) {
	if (storedRecord && storedRecord.type !== record.type) return 'unchanged';
	if (!storedRecord || storedRecord.deleted) {
		if (contentKeys.has(getContentKey(record))) return 'unchanged';
		return storedRecord ? 'restored' : 'added';
	}
	if (record.updatedAt === storedRecord.updatedAt) {
		return isMoreComplete(record, storedRecord) ? 'updated' : 'unchanged';
	}
	return record.updatedAt > storedRecord.updatedAt ? 'updated' : 'unchanged';
}

/**
 * Lists every valid record of a file, including those of the rows that lack only an end.
 *
 * @param {import('./parseImportText.js').ParsedImport} parsedImport
 * @returns {object[]} Records with their `type`.
 */
export function listFileRecords({ trackingLog, skippedRows }) {
	return [...flattenTrackingLog(trackingLog), ...skippedRows.flatMap((row) => row.records ?? [])];
}

/**
 * Decides what importing each record does: a missing record is added, a deleted one is restored,
 * and a live one is replaced only by a newer version. `endPrompts` does not depend on `endAnswers`.
 *
 * @param {import('./parseImportText.js').ParsedImport} parsedImport
 * @param {object} stored
 * @param {Map<string, object>} stored.recordsById - The stored versions, tombstones included.
 * @param {object[]} stored.settingRecords - The live records of `SETTING_TYPES`.
 * @param {string[]} stored.ongoingAttackIds
 * @param {{ now: string, endAnswers?: Record<string, object> }} options - See `applyEndAnswers`.
 * @returns {{ entries: ImportEntry[], skippedRows: object[],
 *   endPrompts: import('./unendedAttacks.js').EndPrompt[] }}
 */
export function planImport(
	parsedImport,
	{ recordsById, settingRecords, ongoingAttackIds },
	{ now, endAnswers = {} },
) {
	const records = listFileRecords(parsedImport);
	const contentKeys = new Set(settingRecords.map(getContentKey));

	function createEntry(record) {
		const storedRecord = recordsById.get(record.id);
		return { record, storedRecord, effect: getEffect(record, storedRecord, contentKeys) };
	}

	const changedAttacks = records.filter(
		(record) => record.type === 'attack' && createEntry(record).effect !== 'unchanged',
	);
	const keepsOngoingAttack = ongoingAttackIds.some(
		(ongoingId) => !changedAttacks.some(({ id }) => id === ongoingId),
	);
	const { source } = parsedImport;
	const endPrompts = listEndPrompts(changedAttacks, { records, source, keepsOngoingAttack, now });
	const answeredImport = applyEndAnswers(records, endPrompts, endAnswers);
	return {
		entries: answeredImport.records.map(createEntry),
		skippedRows: [
			...answeredImport.skippedRows,
			...parsedImport.skippedRows.filter((row) => !row.records),
		],
		endPrompts,
	};
}
