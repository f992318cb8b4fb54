import { groupBy } from '../collections/index.js';
import {
	addMonths,
	compareEventTimes,
	getMonth,
	getOffsetMinutes,
	listMonths,
	toEpochMs,
	toEventTime,
} from '../time/index.js';
import { filterLiveRecords } from './aggregation.js';
import { countAcuteMedicationDays } from './medications.js';
import { NOTICE_DAY_THRESHOLD, NOTICE_DISMISSAL_MS, NOTICE_MONTH_COUNT } from './thresholds.js';

/**
 * Tells whether a month has 10 or more acute medication days.
 *
 * @param {{ acuteMedicationDayCount: number }} month
 * @returns {boolean}
 */
export function reachesNoticeThreshold({ acuteMedicationDayCount }) {
	return acuteMedicationDayCount >= NOTICE_DAY_THRESHOLD;
}

function getHiddenUntil(dismissalTimes, now) {
	const latestTime = dismissalTimes.filter(Boolean).sort(compareEventTimes).at(-1);
	if (!latestTime || compareEventTimes(now, latestTime) >= NOTICE_DISMISSAL_MS) return null;
	return toEventTime(toEpochMs(latestTime) + NOTICE_DISMISSAL_MS, getOffsetMinutes(now));
}

/**
 * Evaluates the medication notice. It is active when three consecutive months, ending with the
 * current or the previous one, each have 10 or more acute medication days.
 *
 * @param {{ medicationDoses?: object[], noticeDismissals?: object[] }} trackingLog - Must cover
 *   the current month and the three before it.
 * @param {{ now: string, dismissedAt?: string | null }} options - The latest of `dismissedAt` and
 *   the log's dismissals hides the notice for 30 × 24 hours.
 * @returns {import('./types.js').MedicationNotice}
 */
export function getMedicationNotice(trackingLog, { now, dismissedAt }) {
	const currentMonth = getMonth(now);
	const doses = filterLiveRecords(trackingLog.medicationDoses);
	const dosesByMonth = groupBy(doses, ({ takenAt }) => getMonth(takenAt));
	const months = listMonths(addMonths(currentMonth, -NOTICE_MONTH_COUNT), currentMonth).map(
		(month) => ({
			month,
			acuteMedicationDayCount: countAcuteMedicationDays(dosesByMonth.get(month) ?? []),
			isCurrent: month === currentMonth,
		}),
	);
	const latestMonths = months.slice(1);
	const qualifyingMonths = [latestMonths, months.slice(0, -1)].find((candidateMonths) =>
		candidateMonths.every(reachesNoticeThreshold),
	);

	const dismissals = filterLiveRecords(trackingLog.noticeDismissals);
	const dismissalTimes = [dismissedAt, ...dismissals.map((dismissal) => dismissal.dismissedAt)];
	const hiddenUntil = getHiddenUntil(dismissalTimes, now);
	const isActive = qualifyingMonths !== undefined;
	return {
		isActive,
		isVisible: isActive && hiddenUntil === null,
		hiddenUntil,
		months: qualifyingMonths ?? latestMonths,
	};
}
