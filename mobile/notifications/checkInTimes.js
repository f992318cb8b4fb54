// When check-ins occur. A check-in is identified by its event time in the device's current zone.
import { isAttackOverdue, listAttackDates } from '@fernshade/core/statistics';
import {
	addDays,
	compareEventTimes,
	DAY_MS,
	getDeviceEpochMs,
	getLocalDate,
	getWeekday,
	listDates,
	toEventTime,
} from '@fernshade/core/time';

/** Android holds at most 50 triggers and iOS 64. One more may be due and not yet delivered. */
const MAX_UPCOMING_COUNT = 48;
const CONSECUTIVE_COUNT = 20;
const HORIZON_DAY_COUNT = 56;

/** How long an unanswered check-in stays in the Inbox and among the device's notifications. */
export const CHECK_IN_TIMEOUT_MS = DAY_MS;

function listOccurrences(schedules, date) {
	return schedules
		.filter(({ enabled, days }) => enabled && days.includes(getWeekday(date)))
		.map((schedule) => ({ at: toEventTime(getDeviceEpochMs(date, schedule.timeLocal)), schedule }))
		.sort((first, second) => compareEventTimes(first.at, second.at));
}

/** An attack in progress counts until it is overdue, so a forgotten one does not end check-ins. */
function isDayLogged({ attacks, attackFreeDays }, at) {
	const date = getLocalDate(at);
	const coversDate = (attack) =>
		attack.endAt
			? listAttackDates(attack, { now: at, startDate: date, endDate: date }).length > 0
			: !isAttackOverdue(attack, { now: at });
	return attackFreeDays.some((entry) => entry.date === date) || attacks.some(coversDate);
}

/**
 * Lists the next check-ins, earliest first and each instant once. A day that has an attack or is
 * confirmed attack-free has none. After `CONSECUTIVE_COUNT` of them only each day's last is listed,
 * so that a device on which the app does not run has check-ins for weeks, whatever the schedule.
 *
 * @param {object} trackingLog - With the schedules and the entries since yesterday.
 * @param {{ now: string }} options
 * @returns {string[]} At most `MAX_UPCOMING_COUNT` event times, within eight weeks.
 */
export function listUpcomingCheckIns(trackingLog, { now }) {
	const today = getLocalDate(now);
	const eventTimes = new Set();
	for (const date of listDates(today, addDays(today, HORIZON_DAY_COUNT))) {
		const dayTimes = listOccurrences(trackingLog.checkInSchedules, date)
			.map(({ at }) => at)
			.filter((at) => compareEventTimes(at, now) > 0 && !isDayLogged(trackingLog, at));
		for (const at of dayTimes) {
			if (eventTimes.size < CONSECUTIVE_COUNT || at === dayTimes.at(-1)) eventTimes.add(at);
			if (eventTimes.size === MAX_UPCOMING_COUNT) return [...eventTimes];
		}
	}
	return [...eventTimes];
}

/**
 * Finds the latest check-in of the past 24 hours, unless the member has answered it: with an entry
 * for its day or for today, or with an early sign since. A time that had already passed when its
 * schedule was saved does not count.
 *
 * @param {object} trackingLog - With the schedules and the entries since yesterday.
 * @param {{ now: string }} options
 * @returns {string | null} Its event time.
 */
export function findDueCheckIn(trackingLog, { now }) {
	const today = getLocalDate(now);
	const occurrence = [addDays(today, -1), today]
		.flatMap((date) => listOccurrences(trackingLog.checkInSchedules, date))
		.filter(({ at, schedule }) => {
			const ageMs = compareEventTimes(now, at);
			return (
				ageMs >= 0 && ageMs < CHECK_IN_TIMEOUT_MS && compareEventTimes(at, schedule.updatedAt) >= 0
			);
		})
		.at(-1);
	if (!occurrence) return null;

	const isAnswered =
		isDayLogged(trackingLog, occurrence.at) ||
		isDayLogged(trackingLog, now) ||
		trackingLog.earlySigns.some(
			({ updatedAt }) => compareEventTimes(updatedAt, occurrence.at) >= 0,
		);
	return isAnswered ? null : occurrence.at;
}
