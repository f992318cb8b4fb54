import { getNameKey } from './nameKey.js';

/** The built-in chip keys of each attack field, most frequent in published studies first. */
export const BUILT_IN_CHIPS = {
	symptoms: [
		'nausea',
		'light_sensitivity',
		'one_sided_pain',
		'throbbing',
		'sound_sensitivity',
		'worse_with_activity',
		'aura',
		'vomiting',
		'smell_sensitivity',
		'dizziness',
		'neck_pain',
		'brain_fog',
	],
	triggers: [
		'stress',
		'hormones',
		'missed_meal',
		'weather',
		'poor_sleep',
		'strong_smell',
		'neck_tension',
		'bright_light',
		'alcohol',
		'smoke',
		'sleeping_late',
		'heat',
		'food',
		'exercise',
		'dehydration',
		'caffeine',
	],
	warningSigns: [
		'tiredness',
		'poor_concentration',
		'stiff_neck',
		'sound_sensitivity',
		'yawning',
		'light_sensitivity',
		'irritability',
		'food_cravings',
		'thirst',
		'visual_changes',
	],
};

/** The English label of each built-in chip key. */
export const CHIP_LABELS = {
	alcohol: 'Alcohol',
	aura: 'Aura',
	brain_fog: 'Brain fog',
	bright_light: 'Bright light',
	caffeine: 'Caffeine',
	dehydration: 'Dehydration',
	dizziness: 'Dizziness',
	exercise: 'Exercise',
	food: 'Food',
	food_cravings: 'Food cravings',
	heat: 'Heat',
	hormones: 'Hormones',
	irritability: 'Irritability',
	light_sensitivity: 'Light sensitivity',
	missed_meal: 'Missed meal',
	nausea: 'Nausea',
	neck_pain: 'Neck pain',
	neck_tension: 'Neck tension',
	one_sided_pain: 'One-sided pain',
	poor_concentration: 'Poor concentration',
	poor_sleep: 'Poor sleep',
	sleeping_late: 'Sleeping late',
	smell_sensitivity: 'Smell sensitivity',
	smoke: 'Smoke',
	sound_sensitivity: 'Sound sensitivity',
	stiff_neck: 'Stiff neck',
	stress: 'Stress',
	strong_smell: 'Strong smell',
	thirst: 'Thirst',
	throbbing: 'Throbbing',
	tiredness: 'Tiredness',
	visual_changes: 'Visual changes',
	vomiting: 'Vomiting',
	weather: 'Weather',
	worse_with_activity: 'Worse with activity',
	yawning: 'Yawning',
};

const chipKeysByLabel = new Map(
	Object.entries(CHIP_LABELS).map(([key, label]) => [getNameKey(label), key]),
);

/**
 * Tells whether a stored chip is a built-in key.
 *
 * @param {string} chip
 * @returns {boolean}
 */
export function isBuiltInChip(chip) {
	return Object.hasOwn(CHIP_LABELS, chip);
}

/**
 * Returns the English label of a stored chip. A custom chip is its own label.
 *
 * @param {string} chip
 * @returns {string}
 */
export function getChipLabel(chip) {
	return isBuiltInChip(chip) ? CHIP_LABELS[chip] : chip;
}

/**
 * Converts typed text to its stored form: the key of a built-in label, otherwise the trimmed text.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeChip(text) {
	return chipKeysByLabel.get(getNameKey(text)) ?? text.trim();
}
