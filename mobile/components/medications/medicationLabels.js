import { DRUG_CLASS_LABELS, MEDICATION_CATALOG } from '@fernshade/core/catalogs';
import i18next from 'i18next';

export const DRUG_CLASSES = Object.keys(DRUG_CLASS_LABELS);

/**
 * Returns the name of a drug class. An imported class that the catalog lacks is shown as stored.
 *
 * @param {string | null} drugClass
 * @returns {string}
 */
export function describeDrugClass(drugClass) {
	if (drugClass === null) return i18next.t('medications:drugClass.none');
	return DRUG_CLASSES.includes(drugClass)
		? i18next.t(`catalog:drugClasses.${drugClass}`)
		: drugClass;
}

/**
 * Returns the name of the catalog's first medication of a class.
 *
 * @param {string} drugClass - One of `DRUG_CLASSES`.
 * @returns {string}
 */
export function getExampleName(drugClass) {
	return MEDICATION_CATALOG.find((entry) => entry.drugClass === drugClass).name;
}

/**
 * Returns the resource key of a medication's use.
 *
 * @param {boolean} isAcute
 * @returns {'acute' | 'preventive'}
 */
export const getUseKey = (isAcute) => (isAcute ? 'acute' : 'preventive');

/**
 * Joins the parts of a row's description, skipping falsy ones.
 *
 * @param {...(string | null | false | undefined)} parts
 * @returns {string}
 */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
