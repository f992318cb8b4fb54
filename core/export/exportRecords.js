import { flattenTrackingLog } from '../records/index.js';
import { getEarlySignsByAttackId, resolveEarlySigns } from '../statistics/index.js';

/**
 * Lists the live records of a log by type, in the log's order, with the fields that are derived on
 * read: an attack's `earlySignId`, and an early sign's `outcome` and `attackId`.
 *
 * @param {Record<string, object[]>} trackingLog
 * @param {{ now: string }} options
 * @returns {object[]} Records with their `type`.
 */
export function listExportRecords(trackingLog, { now }) {
	const signsByAttackId = getEarlySignsByAttackId(trackingLog);
	const resolutionsById = new Map(
		resolveEarlySigns(trackingLog, { now }).map(({ id, outcome, attackId }) => [
			id,
			{ outcome, attackId },
		]),
	);

	return flattenTrackingLog(trackingLog)
		.filter((record) => !record.deleted)
		.map((record) => {
			if (record.type === 'earlySign') return { ...record, ...resolutionsById.get(record.id) };
			if (record.type !== 'attack') return record;
			return { ...record, earlySignId: signsByAttackId.get(record.id)?.[0].id ?? null };
		});
}
