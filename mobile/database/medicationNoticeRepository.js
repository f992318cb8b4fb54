import { getMedicationNotice, NOTICE_MONTH_COUNT } from '@fernshade/core/statistics';
import { addMonths, DAY_MS, getMonth } from '@fernshade/core/time';
import { desc } from 'drizzle-orm';
import { listDoses } from './doseRepository';
import { listRecords } from './recordRepository';
import { getDateIndexMs } from './recordRows';
import { loadStatistics } from './statisticsRepository';
import { records } from './tables';

const CHART_MONTH_COUNT = 6;

/**
 * Evaluates the medication notice from the doses of its four months and the latest dismissal.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<object>} The result of `getMedicationNotice`.
 */
export async function loadMedicationNotice(reader, { now }) {
	const startDate = `${addMonths(getMonth(now), -NOTICE_MONTH_COUNT)}-01`;
	const trackingLog = {
		// One day earlier, for any UTC offset.
		medicationDoses: await listDoses(reader, getDateIndexMs(startDate) - DAY_MS),
		noticeDismissals: await listRecords(reader, 'noticeDismissal', {
			orderBy: [desc(records.startMs)],
			limit: 1,
		}),
	};
	return getMedicationNotice(trackingLog, { now });
}

/**
 * Loads the notice, the statistics of the current month and the five before it, and those of one
 * selected month.
 *
 * @param {object} reader
 * @param {{ selectedMonth?: string | null, now: string }} params - The default selection is the last
 *   month of the notice, which is the current one unless the notice is active without it.
 * @returns {Promise<{ notice: object, months: object[], monthStatistics: object, now: string }>}
 */
export async function loadMedicationUse(reader, { selectedMonth, now }) {
	const loadMonths = async (startMonth, endMonth) =>
		(await loadStatistics(reader, { startMonth, endMonth, now })).months;
	const notice = await loadMedicationNotice(reader, { now });
	const months = await loadMonths(addMonths(getMonth(now), 1 - CHART_MONTH_COUNT), getMonth(now));
	const month = selectedMonth ?? notice.months.at(-1).month;
	const monthStatistics =
		months.find((entry) => entry.month === month) ?? (await loadMonths(month, month))[0];
	return { notice, months, monthStatistics, now };
}

/**
 * Hides the notice for 30 days, on every device of the member. It is idempotent under repeated
 * taps, so one undo shows the notice again.
 *
 * @param {object} writer
 * @returns {Promise<void>}
 */
export async function dismissMedicationNotice(writer) {
	const { hiddenUntil } = await loadMedicationNotice(writer.transaction, { now: writer.now });
	if (hiddenUntil === null) await writer.create('noticeDismissal', { dismissedAt: writer.now });
}
