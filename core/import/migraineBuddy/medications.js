import { findCatalogMedication } from '../../catalogs/index.js';
import { MAX_NAME_LENGTH } from '../../schemas/index.js';

const QUANTITY_PATTERN = /^(\d+(?:[.,/]\d+)?) ?[x×] /i;
const STRENGTH_PATTERN =
	/ \(?(\d[\d.,/-]{0,20}) ?((?:mg|mcg|[µμu]g|g|ml|iu|units?)(?:\/[\d.,]{0,8} ?(?:mg|mcg|ml|g)){0,3})\)?(?= |$)/i;
/** The default route, which tells nothing that a dose record lacks. */
const ORAL_SUFFIX_PATTERN = / oral(?: tablet| capsule)?$/i;
/** Salts, routes, dosage forms and the suffixes of biologics do not change a medication's class. */
const QUALIFIERS = [
	'sodium|potassium|succinate|benzoate|(?:di)?hydrochloride|hydrobromide|hcl|hbr|mesylate|malate',
	'maleate|tartrate|sul(?:f|ph)ate|phosphate|tromethamine|cilexetil|lysine',
	'citrate|oxide|chloride|(?:bis)?glycinate',
	'oral|(?:intra)?nasal|subcutaneous|intramuscular|intravenous|sublingual|buccal|rectal',
	'(?:tablet|capsule|caplet|wafer)s?|spray|injection|(?:auto-?)?injector|pen|suppository|solution',
	'powder|odt|mlt|zmt|er|xr|xl|sr|la|extended[ -]release|(?:extra|regular) strength',
	'aooe|vfrm|gnlm|jjmr',
];
const QUALIFIER_PATTERN = new RegExp(`[ -](?:${QUALIFIERS.join('|')})$`, 'i');

/** Qualifiers are removed one at a time, because a catalog name can end in one ("Trokendi XR"). */
function findQualifiedMedication(name) {
	const baseName = name.replace(QUALIFIER_PATTERN, '');
	return (
		findCatalogMedication(name) ?? (baseName === name ? null : findQualifiedMedication(baseName))
	);
}

/**
 * Parses a medication entry such as `1x Naproxen sodium 550mg Oral`. A dose is acute unless the
 * catalog lists its medication as preventive.
 *
 * @param {string} entry
 * @returns {{ fields: object, hasExtraDetail: boolean }} The dose's `name`, `strength`, `drugClass`
 *   and `isAcute`, and whether the entry says more than those, such as a quantity or a route.
 */
export function parseMedication(entry) {
	const text = entry.replace(/\s+/g, ' ').replace(ORAL_SUFFIX_PATTERN, '');
	const [quantityText = '', quantity = '1'] = QUANTITY_PATTERN.exec(text) ?? [];
	const description = text.slice(quantityText.length);
	const strengthMatch = STRENGTH_PATTERN.exec(description);
	const name = description.slice(0, strengthMatch?.index);
	const hasRemainder = strengthMatch !== null && description !== name + strengthMatch[0];
	const medication = name.length <= MAX_NAME_LENGTH ? findQualifiedMedication(name) : null;

	return {
		fields: {
			name,
			strength: strengthMatch && `${strengthMatch[1]} ${strengthMatch[2]}`,
			drugClass: medication?.drugClass ?? null,
			isAcute: medication?.use !== 'preventive',
		},
		hasExtraDetail: quantity !== '1' || hasRemainder,
	};
}
