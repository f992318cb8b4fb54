import { countCharacters, createTextSchema } from './fields.js';
import { addIssue } from './issues.js';

const LENGTH_LIMITS = { minimum: 2, maximum: 30 };

// Control characters, line breaks, and the bidirectional controls that reorder a text on screen.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/u;
// Format characters, variation selectors, Hangul fillers and the blank Braille cell.
const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const RESERVED_NAME_PATTERN = /^anonymous$|anonymousmember|deletedmember|moderator|fernshade/;

/** The Cyrillic and Greek letters, in either case, and the digits that can pass for a Latin letter. */
const HOMOGLYPHS = {
	a: 'аα',
	b: 'вβ',
	d: 'ԁ',
	e: 'еε',
	h: 'нһη',
	l: 'i1іι',
	m: 'мμ',
	n: 'ν',
	o: '0оο',
	s: 'ѕ',
	t: 'тτ',
	y: 'уυ',
};

/** Reduces a name to the Latin letters that a reader sees, whatever its case, spacing or accents. */
function getSkeleton(name) {
	const toLatinLetter = (character) =>
		Object.keys(HOMOGLYPHS).find((letter) => HOMOGLYPHS[letter].includes(character)) ?? character;
	return Array.from(name.normalize('NFKD').toLowerCase(), toLatinLetter)
		.join('')
		.replace(/[^a-z]/g, '');
}

function findNameIssue(name) {
	if (FORBIDDEN_CHARACTER_PATTERN.test(name)) return { code: 'invalid_character' };
	const visibleText = name.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/^\p{M}+/u, '');
	if (countCharacters(visibleText) < LENGTH_LIMITS.minimum) {
		return { code: 'too_short', minimum: LENGTH_LIMITS.minimum };
	}
	return RESERVED_NAME_PATTERN.test(getSkeleton(name)) ? { code: 'reserved_name' } : null;
}

/** One visible line that cannot be mistaken for an author label of the app. */
export const displayNameSchema = createTextSchema(LENGTH_LIMITS).check((context) => {
	const issue = context.issues.length === 0 && findNameIssue(context.value);
	if (issue) addIssue(context, issue);
});
