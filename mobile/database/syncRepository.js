import { parseRecord } from '@fernshade/core/schemas';
import { and, count, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { getValue, setValue } from './keyValueRepository';
import { getStoredRecords, selectRecords } from './recordRepository';
import { SQL_BATCH_SIZE, upsertAndEnqueueRecords, upsertRecords } from './recordRows';
import { records, syncQueue } from './tables';

const CHECKPOINT_KEY = 'syncCheckpoint';
const INITIAL_CHECKPOINT = { cursor: '', hasCompletedFirstPull: false, lastSyncedMs: null };

/**
 * Reads how far this device has synced.
 *
 * @param {object} reader
 * @returns {Promise<{ cursor: string, hasCompletedFirstPull: boolean, lastSyncedMs: number | null }>}
 *   An empty `cursor` pulls from the beginning.
 */
export async function getCheckpoint(reader) {
	return { ...INITIAL_CHECKPOINT, ...(await getValue(reader, CHECKPOINT_KEY)) };
}

/**
 * Changes some fields of the checkpoint.
 *
 * @param {object} transaction
 * @param {object} changes
 * @returns {Promise<void>}
 */
export async function updateCheckpoint(transaction, changes) {
	const checkpoint = await getCheckpoint(transaction);
	await setValue(transaction, CHECKPOINT_KEY, { ...checkpoint, ...changes });
}

/**
 * Counts the queue entries. A rejected entry is not counted as pending.
 *
 * @param {object} reader
 * @returns {Promise<{ pendingCount: number, rejectedCount: number }>}
 */
export async function countQueueEntries(reader) {
	const [{ totalCount, rejectedCount }] = await reader
		.select({ totalCount: count(), rejectedCount: count(syncQueue.rejection) })
		.from(syncQueue);
	return { pendingCount: totalCount - rejectedCount, rejectedCount };
}

function selectQueueEntries(reader, condition, limit) {
	return reader
		.select({ record: records.body, rejection: syncQueue.rejection })
		.from(syncQueue)
		.innerJoin(records, eq(records.id, syncQueue.recordId))
		.where(condition)
		.orderBy(syncQueue.recordId)
		.limit(limit);
}

/**
 * Lists one page of the queued records, ordered by id.
 *
 * @param {object} reader
 * @param {{ afterId: string, includeRejected: boolean, limit: number }} options
 * @returns {Promise<object[]>}
 */
export async function listQueuedRecords(reader, { afterId, includeRejected, limit }) {
	const condition = and(
		gt(syncQueue.recordId, afterId),
		includeRejected ? undefined : isNull(syncQueue.rejection),
	);
	const entries = await selectQueueEntries(reader, condition, limit);
	return entries.map((entry) => entry.record);
}

/**
 * Lists records that the server refused, with its reasons.
 *
 * @param {object} reader
 * @param {number} limit
 * @returns {Promise<{ record: object, rejection: { code: string, message: string } }[]>}
 */
export function listRejectedEntries(reader, limit) {
	return selectQueueEntries(reader, isNotNull(syncQueue.rejection), limit);
}

/** Deletes the queue entries that are not later than the given versions. */
async function dequeueVersions(transaction, versions) {
	if (versions.length === 0) return;
	const updatedAtById = Object.fromEntries(versions.map(({ id, updatedAt }) => [id, updatedAt]));
	await transaction.run(sql`delete from sync_queue where record_id in (
		select record_id from json_each(${JSON.stringify(updatedAtById)}) as version
		cross join sync_queue on record_id = version.key and updated_at <= version.value)`);
}

/**
 * Validates records from the server, skipping any that this app version cannot parse, such as one
 * of a newer type.
 *
 * @param {unknown[]} serverRecords
 * @returns {object[]}
 */
export function parseServerRecords(serverRecords) {
	return serverRecords.flatMap((record) => parseRecord(record).data ?? []);
}

/**
 * Stores each server record whose `updatedAt` is at least the local one, and clears its queue entry.
 *
 * @param {object} transaction
 * @param {object[]} parsedRecords - From `parseServerRecords`; versions of one id oldest first.
 * @returns {Promise<number>} The number of rows that changed.
 */
export async function mergeServerRecords(transaction, parsedRecords) {
	const ids = parsedRecords.map((record) => record.id);
	const localRecords = await getStoredRecords(transaction, ids);

	// `parseRecord` fixes the key order and the `updatedAt` format, so both compare as strings.
	const changedRecords = parsedRecords.filter((record) => {
		const local = localRecords.get(record.id);
		if (!local) return true;
		return record.updatedAt >= local.updatedAt && JSON.stringify(record) !== JSON.stringify(local);
	});
	await upsertRecords(transaction, changedRecords);
	await dequeueVersions(
		transaction,
		parsedRecords.filter((record) => localRecords.has(record.id)),
	);
	return changedRecords.length;
}

/**
 * Stores the server's answer to a push. A record edited since it was sent stays pending.
 *
 * @param {object} transaction
 * @param {object[]} sentRecords
 * @param {{ status: string, record?: object, error?: object }[]} results - In request order.
 * @returns {Promise<number>} The number of rows that a returned record replaced.
 */
export async function applyPushResults(transaction, sentRecords, results) {
	const appliedRecords = [];
	const returnedRecords = [];
	for (const [index, sent] of sentRecords.entries()) {
		const { status, record, error } = results[index];
		if (status === 'applied') {
			appliedRecords.push(sent);
		} else if (status === 'stale') {
			returnedRecords.push(record);
		} else {
			await transaction
				.update(syncQueue)
				.set({ rejection: error })
				.where(and(eq(syncQueue.recordId, sent.id), eq(syncQueue.updatedAt, sent.updatedAt)));
		}
	}
	await dequeueVersions(transaction, appliedRecords);
	return mergeServerRecords(transaction, parseServerRecords(returnedRecords));
}

/**
 * Resets the cursor and queues every record, tombstones included, for a server that lost data.
 *
 * @param {object} transaction
 * @returns {Promise<void>}
 */
export async function resetSyncState(transaction) {
	await transaction.run(sql`insert or replace into sync_queue (record_id, updated_at)
		select id, updated_at from records`);
	await updateCheckpoint(transaction, { cursor: INITIAL_CHECKPOINT.cursor });
}

/**
 * Lists one batch of all stored records, tombstones included, ordered by id.
 *
 * @param {object} reader
 * @param {string} afterId - Empty for the first batch.
 * @returns {Promise<object[]>}
 */
export function listRecordsAfter(reader, afterId) {
	return selectRecords(reader, gt(records.id, afterId), {
		orderBy: [records.id],
		limit: SQL_BATCH_SIZE,
	});
}

/**
 * Stores and queues each record of another database that is missing here or has a later `updatedAt`.
 *
 * @param {object} transaction
 * @param {object[]} copiedRecords
 * @returns {Promise<void>}
 */
export async function mergeCopiedRecords(transaction, copiedRecords) {
	const ids = copiedRecords.map((record) => record.id);
	const localRecords = await getStoredRecords(transaction, ids);
	const laterRecords = copiedRecords.filter(
		({ id, updatedAt }) => !localRecords.has(id) || updatedAt > localRecords.get(id).updatedAt,
	);
	await upsertAndEnqueueRecords(transaction, laterRecords);
}
