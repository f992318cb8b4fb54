// Write operations on the member's medication list. `writer` is a `RecordWriter`.
import { getStrengthKey, hasSameName } from '@fernshade/core/catalogs';
import { pickChangedFields } from '@fernshade/core/collections';
import { pickDrugFields } from './medicationRepository';
import { listRecords } from './recordRepository';

const areCompatible = (first, second) => !first || !second || first === second;

/** Other strengths, the other use and other courses of a drug are entries of their own. */
function isDuplicateEntry(first, second) {
	return (
		first.isAcute === second.isAcute &&
		first.endDate === second.endDate &&
		areCompatible(first.startDate, second.startDate) &&
		areCompatible(getStrengthKey(first.strength), getStrengthKey(second.strength))
	);
}

async function writeEntry(writer, medication, fields, sameNameEntries) {
	const duplicate = sameNameEntries.find((entry) => isDuplicateEntry(entry, fields));
	if (duplicate) {
		if (medication) await writer.remove(medication.id);
		const filledFields = Object.entries(fields).filter(([, value]) => value !== null);
		return writer.update(duplicate.id, Object.fromEntries(filledFields));
	}
	return medication
		? writer.update(medication.id, pickChangedFields(fields, medication))
		: writer.create('medication', fields);
}

/**
 * Adds or edits a list entry. A name that the list already has keeps that spelling, and an entry
 * that duplicates another is merged into it.
 *
 * @param {object} writer
 * @param {{ medication: object | null, fields: object,
 *   correction?: { doseIds: string[], changes: object } | null }} edit - `medication` is the entry
 *   as it was; `correction` comes from `planDoseCorrection`.
 * @returns {Promise<object>} The entry.
 */
export async function saveMedication(writer, { medication, fields, correction }) {
	const sameNameEntries = (await listRecords(writer.transaction, 'medication')).filter(
		(entry) => entry.id !== medication?.id && hasSameName(entry, fields),
	);
	const keepsNameKey = medication && hasSameName(medication, fields);
	const { name } = keepsNameKey ? fields : (sameNameEntries[0] ?? fields);

	if (correction) {
		const changes = { ...correction.changes, ...('name' in correction.changes && { name }) };
		await writer.updateMany(new Map(correction.doseIds.map((id) => [id, changes])));
	}
	return writeEntry(writer, medication, { ...fields, name }, sameNameEntries);
}

/**
 * Adds a dose's medication to the list unless an entry has its name and use, so that it is offered
 * next time.
 *
 * @param {object} writer
 * @param {object} dose
 * @returns {Promise<void>}
 */
export async function ensureMedicationListed(writer, dose) {
	const medications = await listRecords(writer.transaction, 'medication');
	const isListed = medications.some(
		(entry) => hasSameName(entry, dose) && entry.isAcute === dose.isAcute,
	);
	if (!isListed) await writer.create('medication', pickDrugFields(dose));
}
