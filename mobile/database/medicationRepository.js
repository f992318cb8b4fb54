import {
	getDrugKey,
	getMedicationKey,
	getNameKey,
	getStrengthKey,
	hasSameName,
	isUsedBothWays,
} from '@fernshade/core/catalogs';
import { groupBy, pickChangedFields, removeDuplicates } from '@fernshade/core/collections';
import { getLocalDate } from '@fernshade/core/time';
import { and, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { listRecords, selectRecords } from './recordRepository';
import { records } from './tables';

/** "Most used" is judged on this many doses, so it follows current habits at a constant cost. */
const RECENT_DOSE_COUNT = 150;

const DOSE_NAME = sql`json_extract(${records.body}, '$.name')`;
const IS_LIVE_DOSE = and(eq(records.type, 'medicationDose'), isNotNull(records.startMs));

/**
 * Returns the fields that a medication and its doses share.
 *
 * @param {object} medicationOrDose
 * @returns {{ name: string, strength: string | null, drugClass: string | null, isAcute: boolean }}
 */
export function pickDrugFields({ name, strength, drugClass, isAcute }) {
	return { name, strength: strength?.trim() || null, drugClass, isAcute };
}

/**
 * Lists the member's medications by name. One whose stop date has passed has `isStopped`.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<object[]>}
 */
export async function listMedications(reader, { now }) {
	const today = getLocalDate(now);
	return (await listRecords(reader, 'medication'))
		.map((medication) => ({ ...medication, isStopped: (medication.endDate ?? today) < today }))
		.sort((first, second) => (getMedicationKey(first) < getMedicationKey(second) ? -1 : 1));
}

/** Orders medications by how many of `doses` share their key, most first. */
function createUsageComparator(doses, getKey) {
	const dosesByKey = groupBy(doses, getKey);
	const getDoseCount = (medication) => dosesByKey.get(getKey(medication))?.length ?? 0;
	return (first, second) => getDoseCount(second) - getDoseCount(first);
}

/**
 * Loads the medications to choose from when logging a dose.
 *
 * @param {object} reader
 * @param {{ now: string, excludedAttackId?: string }} params - That attack's doses do not affect
 *   the order, so chips stay where they are while it is logged.
 * @returns {Promise<{ usualMedications: object[], otherMedications: object[], now: string }>} The
 *   current list, acute and most used first, each with the `lastTakenAt` of its drug under any
 *   name; then stopped medications and those that only recent doses name, as drafts.
 */
export async function loadMedicationOptions(reader, { now, excludedAttackId }) {
	const medications = await listMedications(reader, { now });
	const recentDoses = await listRecords(reader, 'medicationDose', {
		orderBy: [desc(records.startMs)],
		limit: RECENT_DOSE_COUNT,
	});
	const countedDoses = recentDoses.filter(({ attackId }) => attackId !== excludedAttackId);
	const compareByName = createUsageComparator(countedDoses, ({ name }) => getNameKey(name));
	const compareByStrength = createUsageComparator(countedDoses, getMedicationKey);
	const latestDoses = removeDuplicates(recentDoses, ({ name }) => name);

	const currentMedications = medications.filter(({ isStopped }) => !isStopped);
	const usualMedications = removeDuplicates(currentMedications, getMedicationKey)
		.map((medication) => {
			const drugKey = getDrugKey(medication.name);
			return {
				...pickDrugFields(medication),
				lastTakenAt: latestDoses.find(({ name }) => getDrugKey(name) === drugKey)?.takenAt,
			};
		})
		.sort(
			(first, second) =>
				second.isAcute - first.isAcute ||
				compareByName(first, second) ||
				compareByStrength(first, second),
		);
	const otherMedications = removeDuplicates([...medications, ...latestDoses], ({ name }) =>
		getNameKey(name),
	)
		.filter((candidate) => !usualMedications.some((usual) => hasSameName(usual, candidate)))
		.map((candidate) => ({
			...pickDrugFields(candidate),
			isAcute: isUsedBothWays(candidate.name) ? null : candidate.isAcute,
		}));
	return { usualMedications, otherMedications, now };
}

/**
 * Loads what the medication editor needs.
 *
 * @param {object} reader
 * @param {{ medicationId?: string, now: string }} params - No id means a new medication.
 * @returns {Promise<{ medication: object | null, otherEntries: object[],
 *   unlistedMedications: object[] } | null>} Null when the medication is missing or removed.
 */
export async function loadMedicationEditor(reader, { medicationId, now }) {
	const medications = await listMedications(reader, { now });
	const medication = medications.find(({ id }) => id === medicationId) ?? null;
	if (medicationId && !medication) return null;
	return {
		medication,
		otherEntries: medications.filter((entry) => entry !== medication),
		unlistedMedications: (await loadMedicationOptions(reader, { now })).otherMedications,
	};
}

/** SQLite cannot compute a name key, so the distinct stored spellings are compared here. */
async function listDosesByName(reader, medication) {
	const rows = await reader.selectDistinct({ name: DOSE_NAME }).from(records).where(IS_LIVE_DOSE);
	const spellings = rows.filter((row) => hasSameName(row, medication)).map(({ name }) => name);
	return selectRecords(reader, and(IS_LIVE_DOSE, inArray(DOSE_NAME, spellings)));
}

/** Of several entries with one name, a dose belongs to the one with its use, then its strength. */
function scoreMatch(dose, entry) {
	const hasSameStrength = getStrengthKey(dose.strength) === getStrengthKey(entry.strength);
	return 2 * Number(dose.isAcute === entry.isAcute) + Number(hasSameStrength);
}

/**
 * Finds the past doses that disagree with an edit of a medication's name, use or class, or with the
 * use of a new one. A changed strength is a new prescription and corrects nothing.
 *
 * @param {object} reader
 * @param {{ medication: object | null, fields: object }} edit - `medication` is the entry as it was.
 * @returns {Promise<{ doseIds: string[], changes: object }>}
 */
export async function planDoseCorrection(reader, { medication, fields }) {
	const { name, isAcute, drugClass } = fields;
	const changes = medication
		? pickChangedFields({ name, isAcute, drugClass }, medication)
		: { isAcute };
	if (Object.keys(changes).length === 0) return { doseIds: [], changes };

	const owner = medication ?? fields;
	const sameNameEntries = (await listRecords(reader, 'medication')).filter(
		(entry) => entry.id !== medication?.id && hasSameName(entry, owner),
	);
	const doseIds = (await listDosesByName(reader, owner))
		.filter((dose) =>
			sameNameEntries.every((entry) => scoreMatch(dose, owner) >= scoreMatch(dose, entry)),
		)
		.filter((dose) => Object.keys(pickChangedFields(changes, dose)).length > 0)
		.map(({ id }) => id);
	return { doseIds, changes };
}
