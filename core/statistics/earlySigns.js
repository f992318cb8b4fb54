import { countMatches, groupBy } from '../collections/index.js';
import { compareEventTimes, toEpochMs } from '../time/index.js';
import {
	filterLiveRecords,
	getMedian,
	getRatio,
	sortByCount,
	sortLiveRecords,
} from './aggregation.js';
import { groupByChip } from './chips.js';
import { EARLY_SIGN_WINDOW_MS } from './thresholds.js';

/** Returns the live early signs, oldest first, each with a nullable `attackId` and `leadTimeMs`. */
function linkEarlySigns(trackingLog) {
	const attacks = sortLiveRecords(trackingLog.attacks, 'startAt');
	const startTimesMs = [...attacks.map(({ startAt }) => toEpochMs(startAt)), Infinity];
	let attackIndex = 0;

	return sortLiveRecords(trackingLog.earlySigns, 'at').map((sign) => {
		const signMs = toEpochMs(sign.at);
		while (startTimesMs[attackIndex] < signMs) attackIndex += 1;
		const leadTimeMs = startTimesMs[attackIndex] - signMs;
		return leadTimeMs <= EARLY_SIGN_WINDOW_MS
			? { ...sign, attackId: attacks[attackIndex].id, leadTimeMs }
			: { ...sign, attackId: null, leadTimeMs: null };
	});
}

function getOutcome({ at, attackId }, now) {
	if (attackId !== null) return 'became_attack';
	return compareEventTimes(now, at) >= EARLY_SIGN_WINDOW_MS ? 'no_attack' : 'pending';
}

/**
 * Derives the outcome of each live early sign: it links to the first attack that starts from 0 to
 * 24 hours after it, both ends included.
 *
 * @param {{ attacks?: object[], earlySigns?: object[] }} trackingLog
 * @param {{ now: string }} options
 * @returns {{ id: string, outcome: 'pending' | 'became_attack' | 'no_attack',
 *   attackId: string | null, leadTimeMs: number | null }[]} In input order.
 */
export function resolveEarlySigns(trackingLog, { now }) {
	const signsById = new Map(linkEarlySigns(trackingLog).map((sign) => [sign.id, sign]));
	return filterLiveRecords(trackingLog.earlySigns).map(({ id }) => {
		const sign = signsById.get(id);
		const { attackId, leadTimeMs } = sign;
		return { id, outcome: getOutcome(sign, now), attackId, leadTimeMs };
	});
}

/**
 * Returns the early signs linked to each attack, earliest first and each with its `leadTimeMs`.
 * The first one's id is the attack's `earlySignId`. Unlinked signs are under the key null.
 *
 * @param {{ attacks?: object[], earlySigns?: object[] }} trackingLog
 * @returns {Map<string | null, object[]>}
 */
export function getEarlySignsByAttackId(trackingLog) {
	return groupBy(linkEarlySigns(trackingLog), ({ attackId }) => attackId);
}

/**
 * Computes how early each warning sign came and how often it led to an attack.
 *
 * @param {object[]} signs - Values of `getEarlySignsByAttackId`.
 * @param {{ now: string }} options
 * @returns {import('./types.js').EarlySignStatistics[]} Most logged first.
 */
export function summarizeEarlySigns(signs, { now }) {
	const entries = groupByChip(signs, (sign) => sign.signs).map(({ key, chip, records }) => {
		const linkedSigns = records.filter(({ attackId }) => attackId !== null);
		const resolvedCount = countMatches(records, (sign) => getOutcome(sign, now) !== 'pending');
		return {
			key,
			chip,
			loggedCount: records.length,
			resolvedCount,
			becameAttackCount: linkedSigns.length,
			attackRate: getRatio(linkedSigns.length, resolvedCount),
			medianLeadTimeMs: getMedian(linkedSigns.map(({ leadTimeMs }) => leadTimeMs)),
		};
	});
	return sortByCount(entries, 'loggedCount');
}
