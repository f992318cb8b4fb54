// Reads that apply to every record type. `reader` is a Drizzle handle or transaction.
import { splitIntoBatches } from '@fernshade/core/collections';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { SQL_BATCH_SIZE } from './recordRows';
import { records } from './tables';

/**
 * Selects the records that match a condition on the `records` table.
 *
 * @param {object} reader
 * @param {import('drizzle-orm').SQL} condition
 * @param {{ orderBy?: unknown[], limit?: number }} [options] - Oldest first by default.
 * @returns {Promise<object[]>} Records with their `type`.
 */
export async function selectRecords(
	reader,
	condition,
	{ orderBy = [records.startMs], limit } = {},
) {
	const rows = await reader
		.select({ body: records.body })
		.from(records)
		.where(condition)
		.orderBy(...orderBy)
		.limit(limit);
	return rows.map((row) => row.body);
}

/**
 * Returns the stored version of each id that has one, tombstones included.
 *
 * @param {object} reader
 * @param {string[]} ids
 * @returns {Promise<Map<string, object>>}
 */
export async function getStoredRecords(reader, ids) {
	const recordsById = new Map();
	for (const batch of splitIntoBatches(ids, SQL_BATCH_SIZE)) {
		const batchIds = sql`(select value from json_each(${JSON.stringify(batch)}))`;
		for (const record of await selectRecords(reader, inArray(records.id, batchIds))) {
			recordsById.set(record.id, record);
		}
	}
	return recordsById;
}

/**
 * Finds a live record.
 *
 * @param {object} reader
 * @param {string} id
 * @returns {Promise<object | null>} Null when the record is missing or deleted.
 */
export async function findRecord(reader, id) {
	const [record] = await selectRecords(reader, and(eq(records.id, id), isNotNull(records.startMs)));
	return record ?? null;
}

/**
 * Lists the live records of one type. Pass a `limit` for a type that grows with the log.
 *
 * @param {object} reader
 * @param {string} type
 * @param {{ orderBy?: unknown[], limit?: number }} [options] - Oldest first by default.
 * @returns {Promise<object[]>}
 */
export function listRecords(reader, type, options) {
	return selectRecords(reader, and(eq(records.type, type), isNotNull(records.startMs)), options);
}
