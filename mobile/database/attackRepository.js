import { getEarlySignsByAttackId, getLastEventTime } from '@fernshade/core/statistics';
import { compareEventTimes, DAY_MS, getLocalDate } from '@fernshade/core/time';
import { eq } from 'drizzle-orm';
import { getValue } from './keyValueRepository';
import { findRecord, selectRecords } from './recordRepository';
import { OPEN_END_MS } from './recordRows';
import { records } from './tables';
import { loadTrackingLog } from './trackingLogRepository';

export const FOLLOW_UP_KEY = 'followUpAttackId';

/**
 * Lists the attacks in progress, oldest first. Only sync can produce more than one.
 *
 * @param {object} reader
 * @returns {Promise<object[]>}
 */
export function listUnendedAttacks(reader) {
	return selectRecords(reader, eq(records.endMs, OPEN_END_MS), {
		orderBy: [records.startMs, records.id],
	});
}

/**
 * Finds the ongoing attack: of those in progress, the one that started last.
 *
 * @param {object} reader
 * @returns {Promise<object | null>}
 */
export async function findOngoingAttack(reader) {
	return (await listUnendedAttacks(reader)).at(-1) ?? null;
}

/**
 * Finds the attack that was ended on this device within the past day, unless its follow-up was
 * opened or dismissed.
 *
 * @param {object} reader
 * @param {string} now
 * @returns {Promise<object | null>}
 */
export async function findFollowUpAttack(reader, now) {
	const attackId = await getValue(reader, FOLLOW_UP_KEY);
	const attack = attackId && (await findRecord(reader, attackId));
	return attack?.endAt && compareEventTimes(now, attack.endAt) < DAY_MS ? attack : null;
}

/**
 * Loads an attack's pain points and doses, oldest first, and the time of its latest event.
 *
 * @param {object} reader
 * @param {object} attack
 * @returns {Promise<{ attack: object, painPoints: object[], doses: object[], lastEventAt: string }>}
 */
export async function loadAttackEvents(reader, attack) {
	const children = await selectRecords(reader, eq(records.attackId, attack.id));
	return {
		attack,
		painPoints: children.filter((child) => child.type === 'painPoint'),
		doses: children.filter((child) => child.type === 'medicationDose'),
		lastEventAt: getLastEventTime(attack, children),
	};
}

/**
 * Loads an attack with its events and its linked early signs.
 *
 * @param {object} reader
 * @param {{ attackId: string, now: string }} params
 * @returns {Promise<object | null>} Null when the attack is missing or deleted.
 */
export async function loadAttackDetail(reader, { attackId, now }) {
	const attack = await findRecord(reader, String(attackId));
	if (attack?.type !== 'attack') return null;
	const startDate = getLocalDate(attack.startAt);
	const trackingLog = await loadTrackingLog(reader, { startDate, endDate: startDate });
	return {
		...(await loadAttackEvents(reader, attack)),
		earlySigns: getEarlySignsByAttackId(trackingLog).get(attack.id) ?? [],
		canBeInProgress: attack.endAt === null || (await findOngoingAttack(reader)) === null,
		now,
	};
}
