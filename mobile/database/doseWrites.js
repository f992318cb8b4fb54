// Write operations on doses. `writer` is a `RecordWriter`.
import { getMedicationKey, hasSameName } from '@fernshade/core/catalogs';
import { pickChangedFields } from '@fernshade/core/collections';
import { MINUTE_MS, toEpochMs } from '@fernshade/core/time';
import { findOngoingAttack, loadAttackEvents } from './attackRepository';
import { getNextEventTime, setFollowUpAttack } from './attackWrites';
import { ASKED_DOSE_IDS_KEY, findAttackForDose, listDoses } from './doseRepository';
import { getValue, setValue } from './keyValueRepository';
import { pickDrugFields } from './medicationRepository';
import { ensureMedicationListed } from './medicationWrites';

const REPEATED_DOSE_WINDOW_MS = MINUTE_MS;
const MAX_ASKED_DOSE_COUNT = 100;

function findLatestDose(doses, medication) {
	const key = getMedicationKey(medication);
	return doses.filter((dose) => getMedicationKey(dose) === key).at(-1);
}

/**
 * Logs a dose now, in the ongoing attack if there is one. It is idempotent under repeated taps: the
 * same medication within a minute is the same dose.
 *
 * @param {object} writer
 * @param {object} medication
 * @returns {Promise<{ dose: object, isNew: boolean }>}
 */
export async function logDose(writer, medication) {
	const attack = await findOngoingAttack(writer.transaction);
	const attackId = attack?.id ?? null;
	const takenAt = attack ? await getNextEventTime(writer, attack) : writer.now;
	const takenMs = toEpochMs(takenAt);
	const recentDoses = await listDoses(
		writer.transaction,
		takenMs - REPEATED_DOSE_WINDOW_MS,
		takenMs,
	);
	const repeatedDose = findLatestDose(
		recentDoses.filter((dose) => dose.attackId === null || dose.attackId === attackId),
		medication,
	);
	if (repeatedDose)
		return { dose: await writer.update(repeatedDose.id, { attackId }), isNew: false };

	const fields = { ...pickDrugFields(medication), attackId, takenAt };
	await ensureMedicationListed(writer, fields);
	return { dose: await writer.create('medicationDose', fields), isNew: true };
}

/**
 * Removes the ongoing attack's latest dose of a medication, or logs one if it has none.
 *
 * @param {object} writer
 * @param {object} attack
 * @param {object} medication
 * @returns {Promise<unknown>}
 */
export async function toggleAttackDose(writer, attack, medication) {
	const { doses } = await loadAttackEvents(writer.transaction, attack);
	const dose = findLatestDose(doses, medication);
	return dose ? writer.remove(dose.id) : logDose(writer, medication);
}

/**
 * Records on this device that the member was asked whether some doses helped.
 *
 * @param {object} writer
 * @param {{ id: string }[]} doses
 * @returns {Promise<void>}
 */
export async function markDosesAsked(writer, doses) {
	const askedIds = (await getValue(writer.transaction, ASKED_DOSE_IDS_KEY)) ?? [];
	const ids = [...new Set([...askedIds, ...doses.map(({ id }) => id)])];
	await setValue(writer.transaction, ASKED_DOSE_IDS_KEY, ids.slice(-MAX_ASKED_DOSE_COUNT));
}

/**
 * Ends the offer of an attack's follow-up, which was also the one offer to rate its doses.
 *
 * @param {object} writer
 * @param {object} attack
 * @returns {Promise<void>}
 */
export async function dismissFollowUp(writer, attack) {
	await setFollowUpAttack(writer, null);
	await markDosesAsked(writer, (await loadAttackEvents(writer.transaction, attack)).doses);
}

/**
 * Rates a dose. "Unsure" equals the default value, so that answer is remembered on the device.
 *
 * @param {object} writer
 * @param {object} dose
 * @param {'yes' | 'no' | 'unsure'} helped
 * @returns {Promise<object>} The dose.
 */
export async function rateDose(writer, dose, helped) {
	if (helped === 'unsure') await markDosesAsked(writer, [dose]);
	return writer.update(dose.id, { helped });
}

/**
 * Creates a dose, or writes the fields that the member changed. A new or moved dose belongs to the
 * attack at its time, if any.
 *
 * @param {object} writer
 * @param {object} fields - The drug fields, `takenAt`, `helped`, and the preferred `attackId`.
 * @param {object | null} dose - The dose as the editor opened it.
 * @returns {Promise<object>} The dose.
 */
export async function saveDose(writer, fields, dose) {
	const values = { ...fields, ...pickDrugFields(fields) };
	if (values.takenAt !== dose?.takenAt)
		values.attackId = (await findAttackForDose(writer.transaction, values))?.id ?? null;
	if (!dose || !hasSameName(dose, values)) await ensureMedicationListed(writer, values);
	return dose
		? writer.update(dose.id, pickChangedFields(values, dose))
		: writer.create('medicationDose', values);
}
