import { computeStatistics } from '@fernshade/core/statistics';
import { getMonthBounds } from '@fernshade/core/time';
import { loadTrackingLog } from './trackingLogRepository';

/**
 * Computes the statistics of a range of months from that range's records.
 *
 * @param {object} reader
 * @param {{ startMonth: string, endMonth: string, includePressure?: boolean, now: string }} params
 * @returns {Promise<object>} The result of `computeStatistics`.
 */
export async function loadStatistics(reader, { startMonth, endMonth, includePressure, now }) {
	const trackingLog = await loadTrackingLog(reader, {
		...getMonthBounds(startMonth, endMonth),
		includePressure,
	});
	return computeStatistics(trackingLog, { startMonth, endMonth, now });
}
