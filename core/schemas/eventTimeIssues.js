// Rules for times that a member edits. They depend on `now` and on other records, so sync skips them.
import {
	addDays,
	compareEventTimes,
	getLocalDate,
	setWallClock,
	shiftEventTime,
} from '../time/index.js';

/**
 * @typedef {object} EventTimeIssue
 * @property {string} code
 * @property {string} value - The refused event time.
 * @property {string} limit - The event time that `value` conflicts with.
 * @property {string} correction - The event time to offer instead.
 */

const isAfter = (first, second) => compareEventTimes(first, second) > 0;

const moveByDays = (eventTime, dayCount) =>
	setWallClock(eventTime, { date: addDays(getLocalDate(eventTime), dayCount) });

/**
 * Checks that a time is not in the future and, given an `attack`, lies within its window. A future
 * time that would be valid one day earlier, such as 23:00 picked after midnight, is corrected to that.
 *
 * @param {string} value
 * @param {{ now: string, attack?: { startAt: string, endAt?: string | null } }} options
 * @returns {EventTimeIssue | null}
 */
export function findEventTimeIssue(value, { now, attack }) {
	if (attack && isAfter(attack.startAt, value)) {
		return {
			code: 'before_attack_start',
			value,
			limit: attack.startAt,
			correction: attack.startAt,
		};
	}
	if (attack?.endAt && isAfter(value, attack.endAt)) {
		return { code: 'after_attack_end', value, limit: attack.endAt, correction: attack.endAt };
	}
	if (!isAfter(value, now)) return null;

	const dayBefore = moveByDays(value, -1);
	const isDayBeforeValid =
		!isAfter(dayBefore, now) && (!attack || isAfter(dayBefore, attack.startAt));
	return { code: 'future_time', value, limit: now, correction: isDayBeforeValid ? dayBefore : now };
}

/**
 * Checks an attack's start: not in the future, and not after a pain point.
 *
 * @param {{ startAt: string }} attack
 * @param {{ now: string, painPoints: { at: string }[] }} options - `painPoints` is oldest first.
 * @returns {EventTimeIssue | null}
 */
export function findAttackStartIssue({ startAt: value }, { now, painPoints }) {
	if (isAfter(value, now)) return findEventTimeIssue(value, { now });
	const limit = painPoints[0]?.at;
	return limit && isAfter(value, limit)
		? { code: 'start_excludes_pain_point', value, limit, correction: limit }
		: null;
}

/**
 * Checks that a start which moves an attack's events with it leaves none of them in the future.
 *
 * @param {{ startAt: string }} attack
 * @param {{ now: string, lastEventAt: string }} options - `lastEventAt` is the moved time.
 * @returns {EventTimeIssue | null}
 */
export function findMovedEventIssue({ startAt: value }, { now, lastEventAt: limit }) {
	if (!isAfter(limit, now)) return null;
	const correction = shiftEventTime(value, compareEventTimes(now, limit));
	return { code: 'moved_event_in_future', value, limit, correction };
}

/**
 * Checks an attack's end: after its start, not in the future, and not before a pain point.
 *
 * @param {{ startAt: string, endAt: string }} attack
 * @param {{ now: string, painPoints: { at: string }[] }} options - `painPoints` is oldest first.
 * @returns {EventTimeIssue | null}
 */
export function findAttackEndIssue({ startAt, endAt: value }, { now, painPoints }) {
	if (!isAfter(value, startAt)) {
		const onStartDate = setWallClock(value, { date: getLocalDate(startAt) });
		const nextOccurrence = isAfter(onStartDate, startAt) ? onStartDate : moveByDays(onStartDate, 1);
		const correction = isAfter(nextOccurrence, now) ? now : nextOccurrence;
		return { code: 'end_not_after_start', value, limit: startAt, correction };
	}
	if (isAfter(value, now)) return findEventTimeIssue(value, { now, attack: { startAt } });
	const limit = painPoints.at(-1)?.at;
	return limit && isAfter(limit, value)
		? { code: 'end_excludes_pain_point', value, limit, correction: limit }
		: null;
}
