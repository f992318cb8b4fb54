import { groupBy } from '../collections/index.js';
import { getLocalDate, listDates } from '../time/index.js';
import { filterLiveRecords, sortLiveRecords } from './aggregation.js';
import { listAttackDates } from './attacks.js';
import { getPeriodDates } from './cycle.js';
import { getPressureByDate } from './pressure.js';

const NO_PRESSURE = { pascals: null, hasPressureDrop: null };

function getStatus(hasAttack, isConfirmedAttackFree) {
	if (hasAttack) return 'attack';
	return isConfirmedAttackFree ? 'attack_free' : 'no_entry';
}

/**
 * Describes every date of a range, future ones included.
 *
 * @param {object} trackingLog
 * @param {{ startDate: string, endDate: string, today: string, now: string }} range - Inclusive.
 * @param {{ doses: object[], peakPainByAttackId: Map<string, number> }} derivedData - `doses` come
 *   from `normalizeDoses`.
 * @returns {import('./types.js').DayStatistics[]}
 */
export function summarizeDays(trackingLog, range, { doses, peakPainByAttackId }) {
	const attacksByDate = new Map(
		listDates(range.startDate, range.endDate).map((date) => [date, []]),
	);
	for (const attack of sortLiveRecords(trackingLog.attacks, 'startAt')) {
		for (const date of listAttackDates(attack, range)) attacksByDate.get(date).push(attack);
	}
	const acuteDosesByDate = groupBy(
		doses.filter(({ isAcute }) => isAcute),
		({ takenAt }) => getLocalDate(takenAt),
	);
	const attackFreeDates = new Set(
		filterLiveRecords(trackingLog.attackFreeDays).map(({ date }) => date),
	);
	const periodDates = getPeriodDates(trackingLog.cycleEntries, range);
	const pressureByDate = getPressureByDate(trackingLog.pressureReadings, range);

	return [...attacksByDate].map(([date, attacks]) => {
		const peakLevels = attacks.flatMap(({ id }) => peakPainByAttackId.get(id) ?? []);
		const acuteDoses = acuteDosesByDate.get(date) ?? [];
		return {
			date,
			status: getStatus(attacks.length > 0, attackFreeDates.has(date)),
			attackIds: attacks.map(({ id }) => id),
			peakPain: peakLevels.length > 0 ? Math.max(...peakLevels) : null,
			isFromUnendedAttack: attacks.length > 0 && attacks.every(({ endAt }) => !endAt),
			hasAcuteMedication: acuteDoses.length > 0,
			acuteMedicationNames: [...new Set(acuteDoses.map(({ name }) => name))],
			isPeriodDay: periodDates.has(date),
			isFuture: date > range.today,
			...(pressureByDate.get(date) ?? NO_PRESSURE),
		};
	});
}
