import { createTrackingLog } from '../../records/index.js';
import { computeStatistics } from '../index.js';

/**
 * Computes the statistics of typed records, by default for the first quarter of 2026.
 *
 * @param {object[]} records
 * @param {{ startMonth?: string, endMonth?: string, now?: string }} [options]
 * @returns {import('../types.js').Statistics}
 */
export function computeForRecords(records, options) {
	return computeStatistics(createTrackingLog(records), {
		startMonth: '2026-01',
		endMonth: '2026-03',
		now: '2026-06-15T12:00:00Z',
		...options,
	});
}
