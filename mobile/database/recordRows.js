import { splitIntoBatches } from '@fernshade/core/collections';
import { toEpochMs } from '@fernshade/core/time';
import { sql } from 'drizzle-orm';
import { records, syncQueue } from './tables';

export const SQL_BATCH_SIZE = 500;

/** The `endMs` of an attack in progress: it overlaps every later range. */
export const OPEN_END_MS = 8_640_000_000_000_000;

const START_FIELDS = {
	attack: 'startAt',
	painPoint: 'at',
	medicationDose: 'takenAt',
	earlySign: 'at',
	pressureReading: 'observedAt',
	noticeDismissal: 'dismissedAt',
};

/**
 * Returns the value by which a date is indexed in `startMs`: its midnight in UTC.
 *
 * @param {string} date - `YYYY-MM-DD`
 * @returns {number}
 */
export function getDateIndexMs(date) {
	return toEpochMs(`${date}T00:00:00Z`);
}

/**
 * Returns the event time or date at which a record starts.
 *
 * @param {object} record
 * @returns {string | null} Null for a tombstone or a record without a time.
 */
export function getRecordTime(record) {
	return record[START_FIELDS[record.type]] ?? record.date ?? record.startDate ?? null;
}

function getStartMs(record) {
	const time = getRecordTime(record);
	if (record.type in START_FIELDS) return toEpochMs(time);
	return time ? getDateIndexMs(time) : 0;
}

function getEndMs(record) {
	if (record.type !== 'attack') return null;
	return record.endAt ? toEpochMs(record.endAt) : OPEN_END_MS;
}

/** Returns the values of a record's row, in the column order of `records`. */
function toRow(record) {
	return [
		record.id,
		record.type,
		record.updatedAt,
		JSON.stringify(record),
		record.deleted ? null : getStartMs(record),
		record.deleted ? null : getEndMs(record),
		record.attackId ?? null,
	];
}

/** Selects `rows` from one JSON parameter, which builds and binds far faster than one per value. */
function selectRows(rows) {
	const columns = rows[0].map((_, index) => `value ->> ${index}`).join(', ');
	// Without a WHERE clause, SQLite would parse a following ON CONFLICT as a join constraint.
	return sql`select ${sql.raw(columns)} from json_each(${JSON.stringify(rows)}) where true`;
}

/**
 * Inserts or replaces validated records as they are, without queueing them for sync.
 *
 * @param {object} transaction - A Drizzle transaction.
 * @param {object[]} recordList - Records with their `type`.
 * @returns {Promise<void>}
 */
export async function upsertRecords(transaction, recordList) {
	for (const batch of splitIntoBatches(recordList, SQL_BATCH_SIZE)) {
		await transaction
			.insert(records)
			.select(selectRows(batch.map(toRow)))
			.onConflictDoUpdate({
				target: records.id,
				set: {
					type: sql`excluded.type`,
					updatedAt: sql`excluded.updated_at`,
					body: sql`excluded.body`,
					startMs: sql`excluded.start_ms`,
					endMs: sql`excluded.end_ms`,
					attackId: sql`excluded.attack_id`,
				},
			});
	}
}

/**
 * Stores validated records and queues them for the next push, replacing earlier queue entries and
 * their rejections.
 *
 * @param {object} transaction - A Drizzle transaction.
 * @param {object[]} recordList
 * @returns {Promise<void>}
 */
export async function upsertAndEnqueueRecords(transaction, recordList) {
	await upsertRecords(transaction, recordList);
	for (const batch of splitIntoBatches(recordList, SQL_BATCH_SIZE)) {
		await transaction
			.insert(syncQueue)
			.select(selectRows(batch.map(({ id, updatedAt }) => [id, updatedAt, null])))
			.onConflictDoUpdate({
				target: syncQueue.recordId,
				set: { updatedAt: sql`excluded.updated_at`, rejection: null },
			});
	}
}
