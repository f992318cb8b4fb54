// An unended attack counts every later day as an attack day, and an import never invents an end.
import { isAttackOverdue } from '../statistics/index.js';
import { compareEventTimes } from '../time/index.js';

/**
 * Selects the unended attacks that cannot be the ongoing one: all but the latest, and that one too
 * when it started 72 hours ago or more.
 *
 * @param {object[]} records - With their `type`.
 * @param {string} now
 * @returns {object[]}
 */
export function selectStaleAttacks(records, now) {
	return records
		.filter((record) => record.status === 'in_progress')
		.sort((first, second) => compareEventTimes(second.startAt, first.startAt))
		.filter((attack, index) => index > 0 || isAttackOverdue(attack, { now }));
}

/**
 * Removes attacks and their pain points from a list. Their doses stay, as doses outside an attack,
 * because they count toward acute medication days.
 *
 * @param {object[]} records - With their `type`.
 * @param {{ id: string }[]} attacks
 * @returns {object[]}
 */
export function omitAttacks(records, attacks) {
	const ids = new Set(attacks.map(({ id }) => id));
	return records
		.filter((record) => !ids.has(record.type === 'painPoint' ? record.attackId : record.id))
		.map((record) => (ids.has(record.attackId) ? { ...record, attackId: null } : record));
}
