// Record builders for tests. Each returns a live record with its `type`, for `createTrackingLog`.
import { deriveRecordId, formatIssues, parseRecord } from '../schemas/index.js';
import { getOffsetMinutes, HOUR_MS, listDates, toEpochMs, toEventTime } from '../time/index.js';

let recordCount = 0;

/**
 * Builds a valid record with a unique id and the defaults of its type.
 *
 * @param {string} type
 * @param {object} fields
 * @returns {object}
 */
export function buildRecord(type, fields) {
	recordCount += 1;
	const id = deriveRecordId(type, String(recordCount));
	const updatedAt = '2026-01-01T00:00:00.000Z';
	const parsed = parseRecord({ type, id, updatedAt, deleted: false, ...fields });
	if (!parsed.success) throw new Error(`Invalid ${type}: ${formatIssues(parsed.error.issues)}`);
	return parsed.data;
}

/**
 * Builds an attack of one hour, or one in progress if `fields.endAt` is null.
 *
 * @param {string} startAt
 * @param {object} [fields]
 * @returns {object}
 */
export function buildAttack(startAt, fields = {}) {
	const endAt = toEventTime(toEpochMs(startAt) + HOUR_MS, getOffsetMinutes(startAt));
	const status = fields.endAt === null ? 'in_progress' : 'ended';
	return buildRecord('attack', { startAt, endAt, status, ...fields });
}

/**
 * Builds a pain point at the start of an attack.
 *
 * @param {object} attack
 * @param {number} level
 * @returns {object}
 */
export function buildPainPoint(attack, level) {
	return buildRecord('painPoint', { attackId: attack.id, at: attack.startAt, level });
}

/**
 * Builds an acute dose of Sumatriptan outside an attack.
 *
 * @param {string} takenAt
 * @param {object} [fields]
 * @returns {object}
 */
export function buildDose(takenAt, fields) {
	return buildRecord('medicationDose', { name: 'Sumatriptan', isAcute: true, takenAt, ...fields });
}

/**
 * Builds one dose on each of a month's first days.
 *
 * @param {string} month
 * @param {number} dayCount
 * @param {object} [fields]
 * @returns {object[]}
 */
export function buildDailyDoses(month, dayCount, fields) {
	const dates = listDates(`${month}-01`, `${month}-${String(dayCount).padStart(2, '0')}`);
	return dates.map((date) => buildDose(`${date}T09:00:00Z`, fields));
}
