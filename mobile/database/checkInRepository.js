import { addDays, getLocalDate } from '@fernshade/core/time';
import { findDueCheckIn, listUpcomingCheckIns } from '@/notifications/checkInTimes';
import { loadRecentDays } from './homeRepository';
import { listRecords } from './recordRepository';
import { loadTrackingLog } from './trackingLogRepository';

/** Resolves to null while no check-in is on, which spares each write the range query. */
async function loadCheckInLog(reader, now) {
	const checkInSchedules = await listCheckInSchedules(reader);
	if (!checkInSchedules.some(({ enabled }) => enabled)) return null;
	const today = getLocalDate(now);
	const range = { startDate: addDays(today, -1), endDate: today };
	return { ...(await loadTrackingLog(reader, range)), checkInSchedules };
}

/**
 * Lists the member's check-in schedules by time of day.
 *
 * @param {object} reader
 * @returns {Promise<object[]>}
 */
export async function listCheckInSchedules(reader) {
	const schedules = await listRecords(reader, 'checkInSchedule');
	const getSortKey = ({ timeLocal, id }) => timeLocal + id;
	return schedules.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/**
 * Loads the check-in that the Inbox shows; see `findDueCheckIn`.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<string | null>} Its event time.
 */
export async function loadDueCheckIn(reader, { now }) {
	const trackingLog = await loadCheckInLog(reader, now);
	return trackingLog && findDueCheckIn(trackingLog, { now });
}

/**
 * Loads the event times of the check-ins for which the device should hold a notification.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<{ dueAt: string | null, upcomingTimes: string[] }>}
 */
export async function loadCheckInPlan(reader, { now }) {
	const trackingLog = await loadCheckInLog(reader, now);
	if (!trackingLog) return { dueAt: null, upcomingTimes: [] };
	return {
		dueAt: findDueCheckIn(trackingLog, { now }),
		upcomingTimes: listUpcomingCheckIns(trackingLog, { now }),
	};
}

/**
 * Loads the two days that a check-in can be answered for.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<Record<'yesterday' | 'today', { date: string, status: string }>>} `status` is
 *   `attack`, `attack_free` or `no_entry`.
 */
export async function loadCheckInDays(reader, { now }) {
	const [yesterday, today] = await loadRecentDays(reader, { now, dayCount: 2 });
	return { yesterday, today };
}
