import { pickChangedFields } from '@fernshade/core/collections';
import { formatIssues, parseRecord } from '@fernshade/core/schemas';
import { toEpochMs, toEventTime } from '@fernshade/core/time';
import { findRecord, getStoredRecords } from './recordRepository';
import { upsertAndEnqueueRecords } from './recordRows';

/**
 * @typedef {object} RecordWriter
 * @property {object} transaction - The Drizzle transaction; pass it to reads as their `reader`.
 * @property {string} now - The event time at which the transaction began.
 * @property {(type: string, fields: object) => Promise<object>} create - `fields.id` is optional.
 * @property {(id: string, changes: object) => Promise<object>} update - Throws for a missing id.
 * @property {(changesById: Map<string, object>) => Promise<object[]>} updateMany - Writes in batches.
 *   Skips missing ids, and resolves to the other records.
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

	function parseVersion(fields, previous) {
		const parsed = parseRecord(createNewVersion(fields, previous, nowMs));
		if (!parsed.success) {
			throw new Error(`Invalid ${fields.type} record: ${formatIssues(parsed.error.issues)}`);
		}
		return parsed.data;
	}

	async function saveVersion(fields, previous) {
		const version = parseVersion(fields, previous);
		await upsertAndEnqueueRecords(transaction, [version]);
		return version;
	}

	async function create(type, fields) {
		const id = fields.id ?? generateUuid();
		const previous = fields.id && (await getStoredRecords(transaction, [id])).get(id);
		undoSteps.unshift((writer) =>
			previous && !previous.deleted ? writer.create(type, previous) : writer.remove(id),
		);
		return saveVersion({ ...fields, type, id, deleted: false }, previous);
	}

	async function updateMany(changesById) {
		const recordsById = await getStoredRecords(transaction, [...changesById.keys()]);
		// Only the changed fields are reverted, so edits made before the undo are kept.
		const previousValuesById = new Map();
		for (const [id, previous] of recordsById) {
			const changes = changesById.get(id);
			const changedKeys = Object.keys(pickChangedFields(changes, previous));
			if (previous.deleted || changedKeys.length === 0) continue;
			previousValuesById.set(
				id,
				Object.fromEntries(changedKeys.map((key) => [key, previous[key]])),
			);
			recordsById.set(id, parseVersion({ ...previous, ...changes }, previous));
		}
		if (previousValuesById.size > 0)
			undoSteps.unshift((writer) => writer.updateMany(previousValuesById));
		await upsertAndEnqueueRecords(
			transaction,
			[...previousValuesById.keys()].map((id) => recordsById.get(id)),
		);
		return [...recordsById.values()].filter((record) => !record.deleted);
	}

	async function update(id, changes) {
		const [record] = await updateMany(new Map([[id, changes]]));
		if (!record) throw new Error(`Cannot update record ${id}: it is missing or deleted`);
		return record;
	}

	async function remove(id) {
		const previous = await findRecord(transaction, id);
		if (!previous) return;
		undoSteps.unshift((writer) => writer.create(previous.type, previous));
		await saveVersion({ type: previous.type, id, deleted: true }, previous);
	}

	return { transaction, now: toEventTime(nowMs), create, update, updateMany, remove, undoSteps };
}
