// Write operations on attacks. `writer` is a `RecordWriter`.
import { compareEventTimes, MINUTE_MS, shiftEventTime } from '@fernshade/core/time';
import { reassignAttackDoses } from './attackDoseWrites';
import { findOngoingAttack, FOLLOW_UP_KEY, loadAttackEvents } from './attackRepository';
import { setValue } from './keyValueRepository';
import { findRecord } from './recordRepository';

const REPEATED_LEVEL_WINDOW_MS = MINUTE_MS;

const getStatus = (endAt) => (endAt ? 'ended' : 'in_progress');

const getTimeAfter = (lastEventAt, now) =>
	compareEventTimes(now, lastEventAt) > 0 ? now : shiftEventTime(lastEventAt, 1);

/**
 * Returns the time of a one-tap write to an attack: now, or 1 ms after its latest event when
 * another device's clock is ahead.
 *
 * @param {object} writer
 * @param {object} attack
 * @returns {Promise<string>}
 */
export async function getNextEventTime(writer, attack) {
	const { lastEventAt } = await loadAttackEvents(writer.transaction, attack);
	return getTimeAfter(lastEventAt, writer.now);
}

/**
 * Starts an attack now, unless one is in progress.
 *
 * @param {object} writer
 * @returns {Promise<{ attack: object, isNew: boolean }>}
 */
export async function startAttack(writer) {
	const ongoingAttack = await findOngoingAttack(writer.transaction);
	if (ongoingAttack) return { attack: ongoingAttack, isNew: false };
	const attack = await writer.create('attack', { startAt: writer.now, status: 'in_progress' });
	return { attack, isNew: true };
}

/**
 * Creates a past attack, with a pain point at its start when `painLevel` is given. The doses in its
 * window that have no attack are attached to it.
 *
 * @param {object} writer
 * @param {{ startAt: string, endAt?: string | null, painLevel?: number | null }} fields
 * @returns {Promise<object>} The attack.
 */
export async function createAttack(writer, { painLevel = null, ...fields }) {
	const attack = await writer.create('attack', { ...fields, status: getStatus(fields.endAt) });
	if (painLevel !== null)
		await writer.create('painPoint', { attackId: attack.id, at: attack.startAt, level: painLevel });
	await reassignAttackDoses(writer, attack);
	return attack;
}

/**
 * Changes an attack's fields. Its status follows `endAt`, and its doses follow its window.
 *
 * @param {object} writer
 * @param {string} attackId
 * @param {object} changes
 * @returns {Promise<object>} The attack.
 */
export async function updateAttack(writer, attackId, changes) {
	const attack = await writer.update(
		attackId,
		'endAt' in changes ? { ...changes, status: getStatus(changes.endAt) } : changes,
	);
	if ('startAt' in changes || 'endAt' in changes) await reassignAttackDoses(writer, attack);
	return attack;
}

/**
 * Records the current pain level of an attack. It is idempotent under repeated taps: the latest
 * level again within a minute is the same point.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {number} level
 * @returns {Promise<object>} The pain point.
 */
export async function addPainPoint(writer, attack, level) {
	const { painPoints, lastEventAt } = await loadAttackEvents(writer.transaction, attack);
	const lastPoint = painPoints.at(-1);
	const isRepeated =
		lastPoint?.level === level &&
		compareEventTimes(writer.now, lastPoint.at) < REPEATED_LEVEL_WINDOW_MS;
	if (isRepeated) return lastPoint;
	return writer.create('painPoint', {
		attackId: attack.id,
		at: getTimeAfter(lastEventAt, writer.now),
		level,
	});
}

/**
 * Sets the level of an attack's first pain point, adding the point if there is none.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {number} level
 * @returns {Promise<object>} The pain point.
 */
export async function setFirstPainLevel(writer, attack, level) {
	const [firstPoint] = (await loadAttackEvents(writer.transaction, attack)).painPoints;
	return firstPoint ? writer.update(firstPoint.id, { level }) : addPainPoint(writer, attack, level);
}

/**
 * Chooses the attack whose follow-up Home offers on this device.
 *
 * @param {object} writer
 * @param {string | null} attackId - Null dismisses the offer.
 * @returns {Promise<void>}
 */
export function setFollowUpAttack(writer, attackId) {
	return setValue(writer.transaction, FOLLOW_UP_KEY, attackId);
}

/**
 * Ends an attack and offers its follow-up. An attack that has already ended keeps its end.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {string} [chosenEndAt] - Defaults to now.
 * @returns {Promise<object>} The attack.
 */
export async function endAttack(writer, attack, chosenEndAt) {
	const storedAttack = await findRecord(writer.transaction, attack.id);
	const endAt =
		storedAttack?.endAt ?? chosenEndAt ?? (await getNextEventTime(writer, storedAttack ?? attack));
	await setFollowUpAttack(writer, attack.id);
	return updateAttack(writer, attack.id, { endAt });
}

/**
 * Moves an attack's pain points and doses by a duration.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {number} durationMs
 * @returns {Promise<void>}
 */
export async function shiftAttackEvents(writer, attack, durationMs) {
	const { painPoints, doses } = await loadAttackEvents(writer.transaction, attack);
	await writer.updateMany(
		new Map([
			...painPoints.map(({ id, at }) => [id, { at: shiftEventTime(at, durationMs) }]),
			...doses.map(({ id, takenAt }) => [id, { takenAt: shiftEventTime(takenAt, durationMs) }]),
		]),
	);
}

/**
 * Deletes an attack and its pain points. Kept doses become doses outside an attack.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {{ shouldKeepDoses: boolean }} options
 * @returns {Promise<void>}
 */
export async function deleteAttack(writer, attack, { shouldKeepDoses }) {
	const { painPoints, doses } = await loadAttackEvents(writer.transaction, attack);
	for (const { id } of painPoints) await writer.remove(id);
	for (const { id } of doses)
		await (shouldKeepDoses ? writer.update(id, { attackId: null }) : writer.remove(id));
	await writer.remove(attack.id);
}
