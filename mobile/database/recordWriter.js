import { formatIssues, parseRecord } from '@fernshade/core/schemas';
import { toEpochMs, toEventTime } from '@fernshade/core/time';
import { pickChangedFields } from '@/lib/collections';
import { findRecord, getStoredRecords } from './recordRepository';
import { enqueueRecords, upsertRecords } from './recordRows';

/**
 * @typedef {object} RecordWriter
 * @property {object} transaction - The Drizzle transaction; pass it to reads as their `reader`.
 * @property {string} now - The event time at which the transaction began.
 * @property {(type: string, fields: object) => Promise<object>} create - `fields.id` is optional.
 * @property {(id: string, changes: object) => Promise<object>} update - Throws for a missing id.
 * @property {(id: string) => Promise<void>} remove - Does nothing for a missing id.
 * @property {((writer: RecordWriter) => Promise<unknown>)[]} undoSteps - Latest change first.
 */

/**
 * Stamps a record as a new version, which supersedes `previous` whatever the device clock says.
 *
 * @param {object} record
 * @param {{ updatedAt: string } | undefined} previous
 * @param {number} nowMs
 * @returns {object} `record` with its new `updatedAt`.
 */
export function createNewVersion(record, previous, nowMs) {
	const updatedMs = previous ? Math.max(nowMs, toEpochMs(previous.updatedAt) + 1) : nowMs;
	return { ...record, updatedAt: new Date(updatedMs).toISOString() };
}

/**
 * Creates the writer of one transaction. Each change is validated, versioned and queued for sync.
 *
 * @param {object} transaction - A Drizzle transaction.
 * @param {{ nowMs: number, generateUuid: () => string }} dependencies
 * @returns {RecordWriter}
 */
export function createRecordWriter(transaction, { nowMs, generateUuid }) {
	const undoSteps = [];

	async function saveVersion(fields, previous) {
		const parsed = parseRecord(createNewVersion(fields, previous, nowMs));
		if (!parsed.success) {
			throw new Error(`Invalid ${fields.type} record: ${formatIssues(parsed.error.issues)}`);
		}
		await upsertRecords(transaction, [parsed.data]);
		await enqueueRecords(transaction, [parsed.data]);
		return parsed.data;
	}

	async function create(type, fields) {
		const id = fields.id ?? generateUuid();
		const previous = fields.id && (await getStoredRecords(transaction, [id])).get(id);
		undoSteps.unshift((writer) =>
			previous && !previous.deleted ? writer.create(type, previous) : writer.remove(id),
		);
		return saveVersion({ ...fields, type, id, deleted: false }, previous);
	}

	async function update(id, changes) {
		const previous = await findRecord(transaction, id);
		if (!previous) throw new Error(`Cannot update record ${id}: it is missing or deleted`);
		const changedKeys = Object.keys(pickChangedFields(changes, previous));
		if (changedKeys.length === 0) return previous;

		// Only the changed fields are reverted, so edits made before the undo are kept.
		const previousValues = Object.fromEntries(changedKeys.map((key) => [key, previous[key]]));
		undoSteps.unshift((writer) => writer.update(id, previousValues));
		return saveVersion({ ...previous, ...changes }, previous);
	}

	async function remove(id) {
		const previous = await findRecord(transaction, id);
		if (!previous) return;
		undoSteps.unshift((writer) => writer.create(previous.type, previous));
		await saveVersion({ type: previous.type, id, deleted: true }, previous);
	}

	return { transaction, now: toEventTime(nowMs), create, update, remove, undoSteps };
}
