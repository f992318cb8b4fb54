import { getNameKey } from '../catalogs/index.js';
import { omitAttacks } from './unendedAttacks.js';

/** A member who starts a new account enters these again, under new ids, before importing. */
const CONTENT_KEY_GETTERS = {
	medication: ({ name, strength, isAcute, startDate, endDate }) =>
		JSON.stringify([getNameKey(name), getNameKey(strength ?? ''), isAcute, startDate, endDate]),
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

function getEffect(record, storedRecord, contentKeys) {
	if (storedRecord && storedRecord.type !== record.type) return 'unchanged';
	if (!storedRecord || storedRecord.deleted) {
		if (contentKeys.has(getContentKey(record))) return 'unchanged';
		return storedRecord ? 'restored' : 'added';
	}
	if (record.updatedAt === storedRecord.updatedAt) {
		// A CSV row that was imported while ongoing has the same `updatedAt` once it has ended.
		const isEnding = storedRecord.status === 'in_progress' && record.status === 'ended';
		return isEnding ? 'updated' : 'unchanged';
	}
	return record.updatedAt > storedRecord.updatedAt ? 'updated' : 'unchanged';
}

/**
 * Decides what importing each record does: a missing record is added, a deleted one is restored,
 * and a live one is replaced only by a newer version. An unended attack is skipped while another
 * stays in progress.
 *
 * @param {object[]} records - The records of the file, with their `type`.
 * @param {object} stored
 * @param {Map<string, object>} stored.recordsById - The stored versions, tombstones included.
 * @param {object[]} stored.settingRecords - The live records of `SETTING_TYPES`.
 * @param {string[]} stored.ongoingAttackIds
 * @returns {{ entries: ImportEntry[], skippedRows: object[] }}
 */
export function planImport(records, { recordsById, settingRecords, ongoingAttackIds }) {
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
	const conflictingAttacks = changedAttacks.filter(
		({ status }) => keepsOngoingAttack && status === 'in_progress',
	);
	return {
		entries: omitAttacks(records, conflictingAttacks).map(createEntry),
		skippedRows: conflictingAttacks.map(({ startAt }) => ({
			recordType: 'attack',
			reason: 'second_ongoing_attack',
			startAt,
		})),
	};
}
