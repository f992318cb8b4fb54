// The rules of the attack editor. `original` is the attack and its events as the form opened.
import { pickChangedFields } from '@fernshade/core/collections';
import {
	addIssue,
	findAttackEndIssue,
	findAttackStartIssue,
	findEventTimeIssue,
	findMovedEventIssue,
	RECORD_FIELDS,
} from '@fernshade/core/schemas';
import {
	addDays,
	compareEventTimes,
	countDaysBetween,
	getLocalDate,
	hasTimeOfDay,
	setLocalDate,
	shiftEventTime,
} from '@fernshade/core/time';
import * as z from 'zod/mini';
import { createAttack, shiftAttackEvents, updateAttack } from '@/database/attackWrites';

const { status, ...editableFields } = RECORD_FIELDS.attack;

const chosenTimeSchema = z.string().check((context) => {
	if (!hasTimeOfDay(context.value)) addIssue(context, { code: 'time_required' });
});

export const attackFormSchema = z.object({
	...editableFields,
	startAt: chosenTimeSchema,
	endAt: chosenTimeSchema,
	isInProgress: z.boolean(),
	painLevel: z.nullable(RECORD_FIELDS.painPoint.level),
	shouldMoveEvents: z.nullable(z.boolean()),
});

/**
 * Returns the form's initial values.
 *
 * @param {object} attack
 * @param {string} now - Offered as the end of an attack in progress.
 * @returns {object}
 */
export function toFormValues(attack, now) {
	return {
		...attack,
		endAt: attack.endAt ?? now,
		isInProgress: attack.endAt === null,
		painLevel: null,
		shouldMoveEvents: null,
	};
}

/**
 * Moves the end by as many days as the start moves, so that changing the day keeps the duration.
 *
 * @param {{ startAt: string, endAt: string }} values
 * @param {string} newStartAt
 * @returns {string} The new end.
 */
export function followStartDate({ startAt, endAt }, newStartAt) {
	return setLocalDate(endAt, addDays(endAt, countDaysBetween(startAt, newStartAt)));
}

const getWindow = ({ startAt, endAt, isInProgress }) => ({
	startAt,
	endAt: isInProgress ? null : endAt,
});

/**
 * Tells whether pain points and doses move with an attack's start. On another day they move by
 * default, unless the new window still contains the latest of them. Within the day, the move is
 * offered only when the start passes a pain point.
 *
 * @param {object} values
 * @param {{ attack: object, painPoints: object[], doses: object[], lastEventAt: string }} original
 * @returns {boolean | null} Null when there is nothing to offer.
 */
export function resolveEventMove(values, { attack, painPoints, doses, lastEventAt }) {
	if (painPoints.length + doses.length === 0 || values.startAt === attack.startAt) return null;
	if (getLocalDate(values.startAt) === getLocalDate(attack.startAt)) {
		const excludesPainPoint = painPoints.some(
			({ at }) => compareEventTimes(at, values.startAt) < 0,
		);
		return excludesPainPoint ? (values.shouldMoveEvents ?? false) : null;
	}
	return (
		values.shouldMoveEvents ??
		findEventTimeIssue(lastEventAt, { now: lastEventAt, attack: getWindow(values) }) !== null
	);
}

function getEventShiftMs(values, original) {
	return resolveEventMove(values, original)
		? compareEventTimes(values.startAt, original.attack.startAt)
		: 0;
}

/**
 * Checks the edited window. An unchanged one passes even if sync left a pain point outside it. A
 * time that is not chosen yet is left to the schema.
 *
 * @param {object} values
 * @param {object} original
 * @param {string} now
 * @returns {{ startAt?: object | null, endAt?: object | null }} An `EventTimeIssue` per field.
 */
export function findWindowIssues(values, original, now) {
	const editedWindow = getWindow(values);
	const { id, startAt, endAt } = original.attack;
	if (id && editedWindow.startAt === startAt && editedWindow.endAt === endAt) return {};
	if (!hasTimeOfDay(values.startAt)) return {};

	const shiftMs = getEventShiftMs(values, original);
	const options = {
		now,
		painPoints: original.painPoints.map(({ at }) => ({ at: shiftEventTime(at, shiftMs) })),
	};
	const startIssue =
		findAttackStartIssue(editedWindow, options) ??
		(shiftMs !== 0 &&
			findMovedEventIssue(editedWindow, {
				now,
				lastEventAt: shiftEventTime(original.lastEventAt, shiftMs),
			}));
	// The end is judged against the start, so the start is corrected first.
	if (startIssue) return { startAt: startIssue };
	const hasEnd = !values.isInProgress && hasTimeOfDay(values.endAt);
	return { endAt: hasEnd ? findAttackEndIssue(editedWindow, options) : null };
}

/**
 * Creates the attack, or writes the fields that the member changed.
 *
 * @param {object} writer
 * @param {object} values
 * @param {object} original
 * @returns {Promise<object>} The attack.
 */
export async function saveAttackForm(writer, values, original) {
	const { attack } = original;
	const fields = { ...values, ...getWindow(values) };
	if (!attack.id) return createAttack(writer, fields);

	const shiftMs = getEventShiftMs(values, original);
	if (shiftMs !== 0) await shiftAttackEvents(writer, attack, shiftMs);
	return updateAttack(writer, attack.id, pickChangedFields(fields, attack));
}
