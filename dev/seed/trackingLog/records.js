import { deriveRecordId } from '@fernshade/core/schemas';

/**
 * Returns the instant of a wall-clock time in the runtime's time zone.
 *
 * @param {string} date
 * @param {number} hour - 24 and above fall on a later date.
 * @param {number} [minute]
 * @returns {number} Milliseconds since the Unix epoch.
 */
export function getLocalEpochMs(date, hour, minute = 0) {
	const [year, month, day] = date.split('-').map(Number);
	return new Date(year, month - 1, day, hour, minute).getTime();
}

/**
 * Creates a live record with its `type` and a deterministic id.
 *
 * @param {string} type
 * @param {{ naturalKey: string[], updatedMs: number }} version - The generated log omits a record
 *   whose `updatedMs` is in the future.
 * @param {object} fields
 * @returns {object}
 */
export function createRecord(type, { naturalKey, updatedMs }, fields) {
	const id = deriveRecordId(type, ...naturalKey);
	return { type, id, updatedAt: new Date(updatedMs).toISOString(), deleted: false, ...fields };
}
