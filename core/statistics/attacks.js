import { countMatches } from '../collections/index.js';
import {
	compareEventTimes,
	getLocalDate,
	getOffsetMinutes,
	listDates,
	toEpochMs,
	toEventTime,
} from '../time/index.js';
import { getMedian } from './aggregation.js';
import { OVERDUE_ATTACK_MS } from './thresholds.js';

/**
 * Lists the local dates that an attack overlaps. An end exactly at midnight adds no date, and the
 * start date counts even when travel makes the end date earlier.
 *
 * @param {{ startAt: string, endAt: string | null }} attack
 * @param {{ now: string, startDate?: string, endDate?: string }} options - `now` ends an attack in
 *   progress. `startDate` and `endDate` limit the result to an inclusive range.
 * @returns {string[]}
 */
export function listAttackDates({ startAt, endAt }, { now, startDate, endDate }) {
	const untilAt = endAt ?? now;
	const firstDate = getLocalDate(startAt);
	const untilDate = getLocalDate(toEventTime(toEpochMs(untilAt) - 1, getOffsetMinutes(untilAt)));
	const lastDate = untilDate > firstDate ? untilDate : firstDate;
	return listDates(
		startDate && startDate > firstDate ? startDate : firstDate,
		endDate && endDate < lastDate ? endDate : lastDate,
	);
}

/**
 * Tells whether an attack has been in progress for 72 hours or more.
 *
 * @param {{ status?: string, startAt?: string }} attack - A tombstone is never overdue.
 * @param {{ now: string }} options
 * @returns {boolean}
 */
export function isAttackOverdue({ status, startAt }, { now }) {
	return status === 'in_progress' && compareEventTimes(now, startAt) >= OVERDUE_ATTACK_MS;
}

/**
 * Returns the time of an attack's latest pain point or dose, or its start if none is later.
 *
 * @param {{ startAt: string }} attack
 * @param {object[]} events - Its pain points and doses, in any order.
 * @returns {string}
 */
export function getLastEventTime({ startAt }, events) {
	return [startAt, ...events.map((event) => event.at ?? event.takenAt)]
		.sort(compareEventTimes)
		.at(-1);
}

/**
 * Computes the figures that need only the attacks' own fields.
 *
 * @param {object[]} attacks - Live, oldest first.
 * @returns {Pick<import('./types.js').Statistics, 'attackCount' | 'unendedAttackCount' |
 *   'medianDurationMs' | 'disabilityCounts' | 'helpedNotes'>}
 */
export function summarizeAttacks(attacks) {
	const durationsMs = attacks
		.filter(({ endAt }) => endAt)
		.map(({ startAt, endAt }) => compareEventTimes(endAt, startAt));
	const countLevel = (level) =>
		countMatches(attacks, ({ disabilityLevel }) => (disabilityLevel ?? null) === level);

	return {
		attackCount: attacks.length,
		unendedAttackCount: attacks.length - durationsMs.length,
		medianDurationMs: getMedian(durationsMs),
		disabilityCounts: {
			none: countLevel('none'),
			partial: countLevel('partial'),
			complete: countLevel('complete'),
			unrated: countLevel(null),
		},
		helpedNotes: attacks
			.filter(({ helpedNote }) => helpedNote?.trim())
			.map(({ id, startAt, helpedNote }) => ({
				attackId: id,
				date: getLocalDate(startAt),
				text: helpedNote.trim(),
			}))
			.reverse(),
	};
}
