import { countMatches, groupBy } from '../collections/index.js';
import { getLocalDate, getMonth } from '../time/index.js';
import { filterLiveRecords, getMean } from './aggregation.js';
import { summarizeAcuteDays } from './medications.js';
import { MAX_FIRST_ENTRY_DAY } from './thresholds.js';

/** The time or date field of each record type that shows that the member was logging. */
const ENTRY_FIELDS = {
	attacks: 'startAt',
	medicationDoses: 'takenAt',
	earlySigns: 'at',
	attackFreeDays: 'date',
};

function listEntryDates(trackingLog) {
	return Object.entries(ENTRY_FIELDS)
		.flatMap(([logKey, field]) =>
			filterLiveRecords(trackingLog[logKey]).map((record) => getLocalDate(record[field])),
		)
		.sort();
}

/**
 * Counts days by status. A future day is not a day with no entry.
 *
 * @param {import('./types.js').DayStatistics[]} days
 * @returns {import('./types.js').DayCounts}
 */
export function countDaysByStatus(days) {
	return {
		attackDayCount: countMatches(days, ({ status }) => status === 'attack'),
		attackFreeDayCount: countMatches(days, ({ status }) => status === 'attack_free'),
		noEntryDayCount: countMatches(days, (day) => day.status === 'no_entry' && !day.isFuture),
	};
}

/**
 * Computes the figures of each month, and the averages over the months that were logged in full.
 *
 * @param {object} trackingLog
 * @param {{ days: import('./types.js').DayStatistics[], attacks: object[], doses: object[],
 *   now: string }} rangeData - `doses` come from `normalizeDoses`.
 * @returns {Pick<import('./types.js').Statistics, 'firstEntryDate' | 'months' |
 *   'averagedMonthCount' | 'averageAttackDays' | 'averageAcuteMedicationDays'>}
 */
export function summarizeMonths(trackingLog, { days, attacks, doses, now }) {
	const entryDates = listEntryDates(trackingLog);
	const entryMonths = new Set(entryDates.map(getMonth));
	const [firstEntryDate = null] = entryDates;
	const hasLateStart = Number(firstEntryDate?.slice(-2)) > MAX_FIRST_ENTRY_DAY;
	const attacksByMonth = groupBy(attacks, ({ startAt }) => getMonth(startAt));
	const dosesByMonth = groupBy(doses, ({ takenAt }) => getMonth(takenAt));

	const months = [...groupBy(days, ({ date }) => getMonth(date))].map(([month, monthDays]) => {
		const dayCounts = countDaysByStatus(monthDays);
		const hasEntries = dayCounts.attackDayCount > 0 || entryMonths.has(month);
		const isPartialFirstMonth = hasLateStart && month === getMonth(firstEntryDate);
		return {
			month,
			attackCount: attacksByMonth.get(month)?.length ?? 0,
			...dayCounts,
			...summarizeAcuteDays(dosesByMonth.get(month) ?? []),
			hasEntries,
			isCurrent: month === getMonth(now),
			isPartialFirstMonth,
			countsTowardAverages: hasEntries && !isPartialFirstMonth && month < getMonth(now),
			days: monthDays,
		};
	});

	const averagedMonths = months.filter(({ countsTowardAverages }) => countsTowardAverages);
	const getAverage = (field) => getMean(averagedMonths.map((month) => month[field]));
	return {
		firstEntryDate,
		months,
		averagedMonthCount: averagedMonths.length,
		averageAttackDays: getAverage('attackDayCount'),
		averageAcuteMedicationDays: getAverage('acuteMedicationDayCount'),
	};
}
