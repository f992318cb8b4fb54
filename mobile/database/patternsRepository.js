import { addMonths, getMonth } from '@fernshade/core/time';
import { loadStatistics } from './statisticsRepository';

/**
 * Computes the statistics, with pressure, of the `monthCount` months that end with the current one.
 *
 * @param {object} reader
 * @param {{ monthCount: number, now: string }} params
 * @returns {Promise<object>} The result of `computeStatistics`.
 */
export function loadPatterns(reader, { monthCount, now }) {
	const endMonth = getMonth(now);
	const startMonth = addMonths(endMonth, 1 - monthCount);
	return loadStatistics(reader, { startMonth, endMonth, includePressure: true, now });
}
