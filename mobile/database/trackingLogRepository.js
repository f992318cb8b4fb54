import { getSum } from '@fernshade/core/collections';
import { createTrackingLog } from '@fernshade/core/records';
import { DAY_MS } from '@fernshade/core/time';
import { count, isNotNull, sql } from 'drizzle-orm';
import { selectRecords } from './recordRepository';
import { getDateIndexMs } from './recordRows';
import { records } from './tables';

/** One day for any UTC offset, and one for the 24-hour early-sign and pressure windows. */
const MARGIN_MS = 2 * DAY_MS;

const PAGE_SIZE = 2000;

const ENTRY_TYPES = ['attack', 'medicationDose', 'earlySign', 'attackFreeDay'];

/**
 * Loads, by index, a log on which `core/` computes the same figures for a date range as on the
 * whole log: the entries in and near the range, the children of its attacks, every cycle entry and
 * medication, and the first entries of the whole log, which tell when logging began.
 *
 * @param {object} reader
 * @param {{ startDate: string, endDate: string, includePressure?: boolean }} range - Inclusive.
 * @returns {Promise<object>} A tracking log, each array oldest first.
 */
export async function loadTrackingLog(reader, { startDate, endDate, includePressure = false }) {
	const startMs = getDateIndexMs(startDate) - MARGIN_MS;
	const endMs = getDateIndexMs(endDate) + DAY_MS + MARGIN_MS;
	const rangedTypes = includePressure ? [...ENTRY_TYPES, 'pressureReading'] : ENTRY_TYPES;

	const attackIds = sql`select id from records where end_ms >= ${startMs} and start_ms <= ${endMs}`;
	const rowIdQueries = [
		sql`select rowid from records where id in (${attackIds})`,
		sql`select rowid from records where attack_id in (${attackIds})`,
		sql`select rowid from records where type in ${rangedTypes} and start_ms between ${startMs} and ${endMs}`,
		sql`select rowid from records where type in ('cycleEntry', 'medication') and start_ms is not null`,
		...ENTRY_TYPES.map(
			(type) => sql`select rowid from records where type = ${type} and start_ms <=
				(select min(start_ms) + ${MARGIN_MS} from records where type = ${type})`,
		),
	];
	const condition = sql`rowid in (${sql.join(rowIdQueries, sql` union all `)})`;
	return createTrackingLog(await selectRecords(reader, condition));
}

/**
 * Counts the live records of each type, from the index alone.
 *
 * @param {object} reader
 * @returns {Promise<Record<string, number>>} Only the types that occur.
 */
export async function countRecordsByType(reader) {
	const rows = await reader
		.select({ type: records.type, recordCount: count() })
		.from(records)
		.where(isNotNull(records.startMs))
		.groupBy(records.type);
	return Object.fromEntries(rows.map(({ type, recordCount }) => [type, recordCount]));
}

/**
 * Loads every live record, in pages so that the screen stays responsive. Only export needs this.
 *
 * @param {object} reader
 * @param {{ onProgress?: (progress: number) => void }} [options] - Progress is from 0 to 1.
 * @returns {Promise<object>} A tracking log, each array oldest first.
 */
export async function loadWholeTrackingLog(reader, { onProgress } = {}) {
	const typeCounts = await countRecordsByType(reader);
	const totalCount = getSum(Object.values(typeCounts));
	const recordList = [];
	for (const [type, recordCount] of Object.entries(typeCounts)) {
		for (let offset = 0; offset < recordCount; offset += PAGE_SIZE) {
			const condition = sql`rowid in (select rowid from records where type = ${type} and start_ms is not null
				order by start_ms, rowid limit ${PAGE_SIZE} offset ${offset})`;
			recordList.push(...(await selectRecords(reader, condition)));
			onProgress?.(recordList.length / totalCount);
		}
	}
	return createTrackingLog(recordList);
}
