import { getDrugKey } from './medicationKeys.js';
import { findCatalogMedication, MEDICATION_CATALOG } from './medications.js';
import { getNameKey } from './nameKey.js';

/** Suggested for an empty query. */
const COMMON_NAMES = [
	'Sumatriptan',
	'Ibuprofen',
	'Acetaminophen (paracetamol)',
	'Rizatriptan',
	'Naproxen',
];
const SUBSTRING_RANK = 3;
const TRAILING_STRENGTH_PATTERN = / (\d[\d.,/]{0,20}) ?(mg|mcg|g|ml)$/i;

/**
 * @typedef {object} MedicationDraft
 * @property {string} name
 * @property {string | null} strength
 * @property {string | null} drugClass
 * @property {boolean | null} isAcute - Null when the member must be asked.
 */

/**
 * Builds a draft from typed text such as "ibuprofen 400mg". The catalog presets class and use;
 * `isAcute` stays null for an unknown name and for a drug that is used both ways.
 *
 * @param {string} text
 * @returns {MedicationDraft}
 */
export function createMedicationDraft(text) {
	const description = text.trim().replace(/\s+/g, ' ');
	const strengthMatch = TRAILING_STRENGTH_PATTERN.exec(description);
	const name = description.slice(0, strengthMatch?.index);
	const { drugClass = null, use = 'both' } = findCatalogMedication(name) ?? {};
	return {
		name,
		strength: strengthMatch && `${strengthMatch[1]} ${strengthMatch[2].toLowerCase()}`,
		drugClass,
		isAcute: use === 'both' ? null : use === 'acute',
	};
}

/** Returns 0 for an equal name, 1 for a prefix, 2 for a word prefix, 3 for a substring, else -1. */
function getMatchRank(name, queryKey) {
	const nameKey = getNameKey(name);
	return [
		nameKey === queryKey,
		nameKey.startsWith(queryKey),
		nameKey.split(/[ (-]/).some((word) => word.startsWith(queryKey)),
		nameKey.includes(queryKey),
	].indexOf(true);
}

/** Lists matching names, best first. Mid-word matches are a fallback, as they invite mix-ups. */
function searchCatalogNames(queryKey) {
	const compareRanks = (first, second) => first.rank - second.rank || first.index - second.index;
	const matches = MEDICATION_CATALOG.flatMap(({ name, brandNames }) => [name, ...brandNames])
		.map((name, index) => ({ name, index, rank: getMatchRank(name, queryKey) }))
		.filter(({ rank }) => rank >= 0)
		.sort(compareRanks);
	const wordMatches = matches.filter(({ rank }) => rank < SUBSTRING_RANK);
	return (wordMatches.length > 0 ? wordMatches : matches).map(({ name }) => name);
}

/**
 * Searches the member's medications, then the catalog, by generic or brand name. A catalog drug is
 * listed once, and not at all if the member has it under any name, so its doses keep one name.
 *
 * @param {string} query - A trailing strength applies to every result. Empty lists common drugs.
 * @param {MedicationDraft[]} [knownMedications] - The member's own, in the order to show them.
 * @returns {MedicationDraft[]}
 */
export function searchMedications(query, knownMedications = []) {
	const { name: queryName, strength } = createMedicationDraft(query);
	const queryKey = getNameKey(queryName);
	const catalogNames = queryKey ? searchCatalogNames(queryKey) : COMMON_NAMES;
	const drugKeys = catalogNames.map(getDrugKey);

	const knownMatches = knownMedications.filter(
		({ name }) => getNameKey(name).includes(queryKey) || drugKeys.includes(getDrugKey(name)),
	);
	const knownDrugKeys = knownMatches.map(({ name }) => getDrugKey(name));
	const catalogMatches = catalogNames.filter(
		(_, index) =>
			drugKeys.indexOf(drugKeys[index]) === index && !knownDrugKeys.includes(drugKeys[index]),
	);
	return [...knownMatches, ...catalogMatches.map(createMedicationDraft)].map((result) =>
		strength ? { ...result, strength } : result,
	);
}
