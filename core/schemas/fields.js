import * as z from 'zod/mini';
import { MAX_YEAR, MIN_YEAR } from '../records/index.js';
import { addIssue } from './issues.js';

// With the `u` flag a surrogate pair is one code point, so the range matches only unpaired ones.
const INVALID_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const yearRangeCheck = z.check((context) => {
	const year = Number(context.value.slice(0, 4));
	if (year < MIN_YEAR || year > MAX_YEAR) {
		addIssue(context, { code: 'year_out_of_range', minimum: MIN_YEAR, maximum: MAX_YEAR });
	}
});

export const idSchema = z.uuid().check(z.toLowerCase());
export const dateSchema = z.iso.date().check(yearRangeCheck);
export const eventTimeSchema = z.iso.datetime({ offset: true }).check(yearRangeCheck);
export const updatedAtSchema = z.iso.datetime({ precision: 3 }).check(yearRangeCheck);

/**
 * Counts the Unicode code points of a text, the unit of every length limit.
 *
 * @param {string} text
 * @returns {number}
 */
export function countCharacters(text) {
	return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

/**
 * Creates the schema of a text that a member types. It rejects NUL and unpaired surrogates.
 * With a `minimum` above 0 the text is trimmed first.
 *
 * @param {{ minimum?: number, maximum: number }} limits - In code points.
 * @returns {import('zod/mini').ZodMiniString}
 */
export function createTextSchema({ minimum = 0, maximum }) {
	const baseSchema = minimum > 0 ? z.string().check(z.trim()) : z.string();
	return baseSchema.check((context) => {
		const length = countCharacters(context.value);
		if (length > maximum) {
			addIssue(context, { code: 'too_long', maximum, length });
		} else if (length < minimum) {
			addIssue(context, { code: length === 0 ? 'required' : 'too_short', minimum });
		} else if (INVALID_CHARACTER_PATTERN.test(context.value)) {
			addIssue(context, { code: 'invalid_character' });
		}
	});
}
