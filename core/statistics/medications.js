import { findCatalogMedication, getNameKey, getStrengthKey } from '../catalogs/index.js';
import { countMatches, groupBy } from '../collections/index.js';
import { getLocalDate } from '../time/index.js';
import { sortByCount, sortLiveRecords } from './aggregation.js';
import { MIN_RATED_DOSE_COUNT } from './thresholds.js';

const filterAcuteDoses = (doses) => doses.filter(({ isAcute }) => isAcute);
const countDoseDays = (doses) => new Set(doses.map(({ takenAt }) => getLocalDate(takenAt))).size;

const getLatestDrugClass = (doses) =>
	doses.reduce((drugClass, dose) => dose.drugClass ?? drugClass, null);

/** Lists the distinct strengths in order of first use. "50mg" and "50 mg" are one strength. */
function listStrengths(doses) {
	const strengths = doses.map(({ strength }) => strength?.trim()).filter(Boolean);
	return [...groupBy(strengths, getStrengthKey).values()].map(([strength]) => strength);
}

/**
 * Counts the local dates with at least one acute dose.
 *
 * @param {object[]} doses
 * @returns {number}
 */
export function countAcuteMedicationDays(doses) {
	return countDoseDays(filterAcuteDoses(doses));
}

/**
 * Gives each dose its medication's `key`, one spelling of its `name`, and a `drugClass`. The
 * member's medication list supplies the spelling and a missing class; without an entry there, the
 * first dose and the catalog do.
 *
 * @param {object[]} doses - Live, oldest first.
 * @param {object[]} [medications] - The member's list.
 * @returns {object[]}
 */
export function normalizeDoses(doses, medications) {
	const medicationsByKey = new Map(
		sortLiveRecords(medications, 'updatedAt').map((entry) => [getNameKey(entry.name), entry]),
	);
	return doses.map((dose) => {
		const key = getNameKey(dose.name);
		if (!medicationsByKey.has(key)) medicationsByKey.set(key, { name: dose.name });
		const medication = medicationsByKey.get(key);
		const drugClass =
			dose.drugClass ?? medication.drugClass ?? findCatalogMedication(key)?.drugClass ?? null;
		return { ...dose, key, name: medication.name.trim(), drugClass };
	});
}

/**
 * Counts acute medication days in total, by class and by medication. A day with several
 * medications counts once in the total and once for each of them.
 *
 * @param {object[]} doses - From `normalizeDoses`.
 * @returns {import('./types.js').AcuteDayStatistics}
 */
export function summarizeAcuteDays(doses) {
	const countDaysBy = (getKey, getFields) => {
		const entries = [...groupBy(filterAcuteDoses(doses), getKey)].map(([key, group]) => ({
			key,
			...getFields(group),
			dayCount: countDoseDays(group),
		}));
		return sortByCount(entries, 'dayCount');
	};
	return {
		acuteMedicationDayCount: countAcuteMedicationDays(doses),
		acuteDaysByClass: countDaysBy(
			({ drugClass }) => drugClass ?? 'unclassified',
			([{ drugClass }]) => ({ drugClass }),
		),
		acuteDaysByMedication: countDaysBy(
			({ key }) => key,
			(group) => ({ name: group[0].name, drugClass: getLatestDrugClass(group) }),
		),
	};
}

/**
 * Computes the use and helped-rate of each medication that has a dose.
 *
 * @param {object[]} doses - From `normalizeDoses`.
 * @returns {import('./types.js').MedicationStatistics[]} Most doses first.
 */
export function summarizeMedications(doses) {
	const entries = [...groupBy(doses, ({ key }) => key)].map(([key, group]) => {
		const yesCount = countMatches(group, ({ helped }) => helped === 'yes');
		const noCount = countMatches(group, ({ helped }) => helped === 'no');
		const ratedCount = yesCount + noCount;
		const acuteDayCount = countAcuteMedicationDays(group);
		return {
			key,
			name: group[0].name,
			strengths: listStrengths(group),
			drugClass: getLatestDrugClass(group),
			isAcute: acuteDayCount > 0,
			dayCount: countDoseDays(group),
			acuteDayCount,
			doseCount: group.length,
			yesCount,
			noCount,
			ratedCount,
			helpedRate: ratedCount >= MIN_RATED_DOSE_COUNT ? yesCount / ratedCount : null,
		};
	});
	return sortByCount(entries, 'doseCount');
}
