import { splitIntoBatches } from '@fernshade/core/collections';
import { deriveRecordId } from '@fernshade/core/schemas';
import { toEpochMs, toEventTime } from '@fernshade/core/time';
import { desc } from 'drizzle-orm';
import { getStoredRecords, listRecords } from './recordRepository';
import { upsertAndEnqueueRecords } from './recordRows';
import { records } from './tables';

const BACKFILL_BATCH_SIZE = 50;

// Two devices that store the same reading create the same version of the same record.
function createReadingRecord(stationId, { observedAt, pascals }) {
	const observedMs = toEpochMs(observedAt);
	const instant = new Date(observedMs).toISOString();
	return {
		type: 'pressureReading',
		id: deriveRecordId('pressureReading', stationId, instant),
		updatedAt: instant,
		deleted: false,
		observedAt: toEventTime(observedMs),
		pascals,
		stationId,
	};
}

/**
 * Finds the latest stored pressure reading.
 *
 * @param {object} reader
 * @returns {Promise<object | null>}
 */
export async function findLatestReading(reader) {
	const options = { orderBy: [desc(records.startMs)], limit: 1 };
	return (await listRecords(reader, 'pressureReading', options))[0] ?? null;
}

/**
 * Stores the readings that the log lacks, and queues them for sync. Each small batch is a transaction
 * of its own, so the member's writes run in between and an interrupted backfill leaves no gap.
 *
 * @param {object} database
 * @param {string} stationId
 * @param {{ observedAt: string, pascals: number }[]} readings - Validated, oldest first.
 * @returns {Promise<void>}
 */
export async function addMissingReadings(database, stationId, readings) {
	for (const batch of splitIntoBatches(readings, BACKFILL_BATCH_SIZE)) {
		const candidates = batch.map((reading) => createReadingRecord(stationId, reading));
		await database.transaction(async (transaction) => {
			const storedRecords = await getStoredRecords(
				transaction,
				candidates.map(({ id }) => id),
			);
			const newRecords = candidates.filter(({ id }) => !storedRecords.has(id));
			await upsertAndEnqueueRecords(transaction, newRecords);
		});
	}
}
