import { MAX_PAIN_LEVEL } from '@fernshade/core/records';
import i18next from 'i18next';

export const PAIN_LEVELS = Array.from({ length: MAX_PAIN_LEVEL + 1 }, (_, level) => level);

const HIGHEST_LEVELS = { none: 0, mild: 3, moderate: 6, severe: 9, worst: MAX_PAIN_LEVEL };

/**
 * Returns the word for a pain level.
 *
 * @param {number} level
 * @returns {string}
 */
export function describePainLevel(level) {
	const band = Object.keys(HIGHEST_LEVELS).find((key) => level <= HIGHEST_LEVELS[key]);
	return i18next.t(`attacks:painWords.${band}`);
}
