import { groupBy } from '../collections/index.js';
import { filterLiveRecords } from './aggregation.js';

/**
 * Returns the highest level among the pain points of one attack.
 *
 * @param {object[]} painPoints - May contain tombstones.
 * @returns {number | null} Null without a live pain point.
 */
export function getPeakPain(painPoints) {
	return filterLiveRecords(painPoints).reduce(
		(peak, { level }) => Math.max(peak ?? 0, level),
		null,
	);
}

/**
 * Returns the peak pain of each attack that has a pain point.
 *
 * @param {{ painPoints?: object[] }} trackingLog
 * @returns {Map<string, number>}
 */
export function getPeakPainByAttackId({ painPoints }) {
	const groups = groupBy(filterLiveRecords(painPoints), ({ attackId }) => attackId);
	return new Map([...groups].map(([attackId, group]) => [attackId, getPeakPain(group)]));
}
