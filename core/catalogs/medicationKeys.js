import { findCatalogMedication } from './medications.js';
import { getNameKey } from './nameKey.js';

/**
 * Returns the key that a catalog drug's generic and brand names share, or else the name key.
 *
 * @param {string} name
 * @returns {string}
 */
export function getDrugKey(name) {
	return getNameKey(findCatalogMedication(name)?.name ?? name);
}

/**
 * Returns the key by which strengths compare: "50mg" equals "50 MG".
 *
 * @param {string | null | undefined} strength
 * @returns {string} Empty without a strength.
 */
export function getStrengthKey(strength) {
	return getNameKey(strength ?? '').replace(/ /g, '');
}

/**
 * Returns the key that a list entry and a dose share when name, strength and use are all equal.
 *
 * @param {{ name: string, strength?: string | null, isAcute: boolean | null }} medication
 * @returns {string}
 */
export function getMedicationKey({ name, strength, isAcute }) {
	return JSON.stringify([getNameKey(name), getStrengthKey(strength), isAcute]);
}

/**
 * Tells whether two medications or doses have the same name key.
 *
 * @param {{ name: string }} first
 * @param {{ name: string }} second
 * @returns {boolean}
 */
export function hasSameName(first, second) {
	return getNameKey(first.name) === getNameKey(second.name);
}
