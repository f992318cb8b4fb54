// An unended attack counts every later day as an attack day, and an import never invents an end.
// So the member decides what happens to each one that is not evidently the ongoing attack.
import { groupBy } from '../collections/index.js';
import { getLastEventTime, isAttackOverdue } from '../statistics/index.js';
import { compareEventTimes } from '../time/index.js';

/**
 * @typedef {object} EndPrompt
 * @property {object} attack
 * @property {object[]} painPoints - Oldest first.
 * @property {string} lastEventAt
 * @property {boolean} canContinue - It is from a JSON export and would be the only one in progress.
 *
 * @typedef {{ action: 'end', endAt: string } | { action: 'continue' | 'skip' }} EndAnswer
 */

const listUnendedAttacks = (attacks) =>
	attacks
		.filter(({ status }) => status === 'in_progress')
		.sort((first, second) => compareEventTimes(first.startAt, second.startAt));

/**
 * Selects all unended attacks but the latest, and that one too when it started 72 hours ago or more.
 *
 * @param {object[]} attacks
 * @param {string} now
 * @returns {object[]} Oldest first.
 */
export function selectStaleAttacks(attacks, now) {
	const unendedAttacks = listUnendedAttacks(attacks);
	return unendedAttacks.filter(
		(attack) => attack !== unendedAttacks.at(-1) || isAttackOverdue(attack, { now }),
	);
}

/**
 * Creates the entry of `skippedRows` for an attack without an end.
 *
 * @param {{ startAt: string }} attack
 * @param {object} rowFields
 * @returns {import('./parseImportText.js').SkippedRow}
 */
export function createUnendedRow({ startAt }, rowFields) {
	return { ...rowFields, reason: 'unended_attack', startAt };
}

/**
 * Lists the attacks whose end the member must be asked about: the stale ones, or every unended one
 * while another attack stays in progress on the device.
 *
 * @param {object[]} attacks - Those that the import would write.
 * @param {{ records: object[], source: string, keepsOngoingAttack: boolean, now: string }} context
 *   `records` are all those of the file, with their `type`.
 * @returns {EndPrompt[]} Oldest first.
 */
export function listEndPrompts(attacks, { records, source, keepsOngoingAttack, now }) {
	const unendedAttacks = listUnendedAttacks(attacks);
	const recordsByAttackId = groupBy(records, ({ attackId }) => attackId);

	return (keepsOngoingAttack ? unendedAttacks : selectStaleAttacks(attacks, now)).map((attack) => {
		const children = recordsByAttackId.get(attack.id) ?? [];
		return {
			attack,
			painPoints: children
				.filter(({ type }) => type === 'painPoint')
				.sort((first, second) => compareEventTimes(first.at, second.at)),
			lastEventAt: getLastEventTime(attack, children),
			canContinue:
				source === 'fernshade' && !keepsOngoingAttack && attack === unendedAttacks.at(-1),
		};
	});
}

/**
 * Ends, keeps or skips the attack of each prompt; one without a valid answer is skipped. A skipped
 * attack takes its pain points with it. Its doses stay, outside an attack, because they count
 * toward acute medication days.
 *
 * @param {object[]} records - With their `type`.
 * @param {EndPrompt[]} endPrompts
 * @param {Record<string, EndAnswer>} endAnswers - By attack id.
 * @returns {{ records: object[], skippedRows: object[] }}
 */
export function applyEndAnswers(records, endPrompts, endAnswers) {
	const endedAttacksById = new Map();
	const skippedAttacks = [];
	for (const { attack, canContinue } of endPrompts) {
		const { action, endAt } = endAnswers[attack.id] ?? {};
		if (action === 'end') endedAttacksById.set(attack.id, { ...attack, endAt, status: 'ended' });
		else if (action !== 'continue' || !canContinue) skippedAttacks.push(attack);
	}

	const skippedIds = new Set(skippedAttacks.map(({ id }) => id));
	return {
		records: records
			.filter(
				(record) => !skippedIds.has(record.type === 'painPoint' ? record.attackId : record.id),
			)
			.map((record) => (skippedIds.has(record.attackId) ? { ...record, attackId: null } : record))
			.map((record) => endedAttacksById.get(record.id) ?? record),
		skippedRows: skippedAttacks.map((attack) => createUnendedRow(attack, { recordType: 'attack' })),
	};
}
