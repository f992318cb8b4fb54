import { getNameKey, normalizeChip } from '../../catalogs/index.js';

/** Migraine Buddy's wording of built-in chips. Other wording is kept as a custom chip. */
const CHIP_SYNONYMS = new Map([
	['sensitivity to light', 'light_sensitivity'],
	['sensitivity to noise', 'sound_sensitivity'],
	['sensitivity to sound', 'sound_sensitivity'],
	['sensitivity to smell', 'smell_sensitivity'],
	['throbbing pain', 'throbbing'],
	['worse pain if moving', 'worse_with_activity'],
	['lack of sleep', 'poor_sleep'],
	['skipped meal', 'missed_meal'],
	['frequent yawning', 'yawning'],
	['food craving', 'food_cravings'],
]);

/**
 * Converts list items to stored chips, each once.
 *
 * @param {string[]} items
 * @returns {string[]}
 */
export function convertToChips(items) {
	const chips = items.map((item) => CHIP_SYNONYMS.get(getNameKey(item)) ?? normalizeChip(item));
	return [...new Map(chips.map((chip) => [getNameKey(chip), chip])).values()];
}
