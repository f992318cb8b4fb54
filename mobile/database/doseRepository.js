import { compareEventTimes, DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '@fernshade/core/time';
import { and, between, desc, eq, gte, lt } from 'drizzle-orm';
import { findFollowUpAttack, findOngoingAttack } from './attackRepository';
import { getValue } from './keyValueRepository';
import { loadMedicationOptions } from './medicationRepository';
import { findRecord, selectRecords } from './recordRepository';
import { getDateIndexMs, OPEN_END_MS } from './recordRows';
import { records } from './tables';

/** The ids of the doses that this device has asked about. "Unsure" alone cannot tell. */
export const ASKED_DOSE_IDS_KEY = 'askedDoseIds';

/** Relief is conventionally judged two hours after a dose. */
const MIN_RATING_DELAY_MS = 2 * HOUR_MS;
const MAX_RATING_DELAY_MS = 2 * DAY_MS;
const EARLIER_DOSE_WINDOW_MS = 4 * HOUR_MS;

/**
 * Lists the doses in a range of instants, oldest first.
 *
 * @param {object} reader
 * @param {number} startMs
 * @param {number} [endMs] - Inclusive; open by default.
 * @returns {Promise<object[]>}
 */
export function listDoses(reader, startMs, endMs = OPEN_END_MS) {
	return selectRecords(
		reader,
		and(eq(records.type, 'medicationDose'), between(records.startMs, startMs, endMs)),
	);
}

/**
 * Lists the doses whose local date is `date`, oldest first.
 *
 * @param {object} reader
 * @param {{ date: string }} params
 * @returns {Promise<object[]>}
 */
export async function listDosesOnDate(reader, { date }) {
	const dateMs = getDateIndexMs(date);
	const doses = await listDoses(reader, dateMs - DAY_MS, dateMs + 2 * DAY_MS);
	return doses.filter(({ takenAt }) => takenAt.startsWith(date));
}

/**
 * Finds the attack during which a dose was taken. Members pick whole minutes, so the minute before
 * an attack's start counts as part of it.
 *
 * @param {object} reader
 * @param {{ takenAt: string, attackId?: string | null }} dose - Of overlapping attacks, `attackId`
 *   is preferred, then the latest start.
 * @returns {Promise<object | null>}
 */
export async function findAttackForDose(reader, { takenAt, attackId }) {
	const takenMs = toEpochMs(takenAt);
	const attacks = await selectRecords(
		reader,
		and(gte(records.endMs, takenMs), lt(records.startMs, takenMs + MINUTE_MS)),
		{ orderBy: [desc(records.startMs)] },
	);
	return attacks.find(({ id }) => id === attackId) ?? attacks[0] ?? null;
}

/**
 * Loads the last acute dose of the past 24 hours, and the unrated acute doses of the past two days
 * that the member has not been asked about, newest first. None is offered during an attack or its
 * follow-up.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<{ lastDose: object | null, unratedDoses: object[], now: string }>}
 */
export async function loadRecentDoses(reader, { now }) {
	const doses = (await listDoses(reader, toEpochMs(now) - MAX_RATING_DELAY_MS))
		.filter(({ isAcute }) => isAcute)
		.reverse();
	const getAgeMs = ({ takenAt }) => compareEventTimes(now, takenAt);
	const lastDose = doses.find((dose) => getAgeMs(dose) < DAY_MS) ?? null;
	const candidates = doses.filter(
		(dose) => dose.helped === 'unsure' && getAgeMs(dose) >= MIN_RATING_DELAY_MS,
	);
	if (
		candidates.length === 0 ||
		(await findOngoingAttack(reader)) ||
		(await findFollowUpAttack(reader, now))
	)
		return { lastDose, unratedDoses: [], now };

	const askedIds = (await getValue(reader, ASKED_DOSE_IDS_KEY)) ?? [];
	return { lastDose, unratedDoses: candidates.filter(({ id }) => !askedIds.includes(id)), now };
}

/**
 * Loads Quick Log's medication options, and an acute dose that was logged shortly before the
 * attack, which the member might otherwise log again.
 *
 * @param {object} reader
 * @param {{ attackId: string, now: string }} params
 * @returns {Promise<object>} The result of `loadMedicationOptions`, with `earlierDose`.
 */
export async function loadQuickLogMedications(reader, { attackId, now }) {
	const earlierDoses = (await listDoses(reader, toEpochMs(now) - EARLIER_DOSE_WINDOW_MS)).filter(
		(dose) => dose.isAcute && dose.attackId !== attackId,
	);
	return {
		...(await loadMedicationOptions(reader, { now, excludedAttackId: attackId })),
		earlierDose: earlierDoses.at(-1) ?? null,
	};
}

/**
 * Loads what the dose editor needs.
 *
 * @param {object} reader
 * @param {{ doseId?: string, attackId?: string, now: string }} params - `attackId` is the attack
 *   that a new dose is added to.
 * @returns {Promise<object | null>} The result of `loadMedicationOptions`, with `dose` and
 *   `attack`. Null when the requested record is missing or deleted.
 */
export async function loadDoseEditor(reader, { doseId, attackId, now }) {
	const dose = doseId ? await findRecord(reader, String(doseId)) : null;
	const attack = attackId ? await findRecord(reader, String(attackId)) : null;
	if ((doseId && dose?.type !== 'medicationDose') || (attackId && attack?.type !== 'attack'))
		return null;
	return { ...(await loadMedicationOptions(reader, { now })), dose, attack };
}
