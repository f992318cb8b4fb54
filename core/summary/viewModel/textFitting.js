import { FONT_SIZE } from '../pageLayout.js';

const ELLIPSIS = '…';

/** White space, control characters, and the directional overrides that would reorder figures. */
const SEPARATOR_PATTERN = /[\s\0-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069]+/g;

/** Advance widths in em, at the wide end of the system fonts. The first match applies. */
const CHARACTER_WIDTHS = [
	[/[ijlI.,:;'’|! ]/, 0.3],
	[/[ftr()/-]/, 0.4],
	[/[mwMW@%…æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1],
	[/[a-zà-ÿ“”]/, 0.6],
	[/\d/, 0.64],
	[/[#&+<=>^~]/, 0.84],
	[/[ -\u052F]/, 0.76],
	[/[\u2E80-\uD7AF]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 1.3;

function getCharacterWidth(character) {
	const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
	return (entry?.[1] ?? DEFAULT_CHARACTER_WIDTH) * FONT_SIZE;
}

/**
 * Estimates the printed width of a text.
 *
 * @param {string} text
 * @returns {number} Points.
 */
export function estimateWidth(text) {
	return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Returns the index of the first character, from `startIndex`, that exceeds `width`. */
function findOverflowIndex(characters, startIndex, width) {
	let usedWidth = 0;
	for (let index = startIndex; index < characters.length; index += 1) {
		usedWidth += getCharacterWidth(characters[index]);
		if (usedWidth > width) return index;
	}
	return characters.length;
}

/**
 * Collapses a text's white space and shortens it, with an ellipsis, to a number of wrapped lines.
 *
 * @param {string} text
 * @param {{ width: number, maxLineCount?: number }} bounds - `width` is in points.
 * @returns {{ text: string, lineCount: number, isTruncated: boolean }}
 */
export function fitText(text, { width, maxLineCount = 1 }) {
	const characters = [...text.replace(SEPARATOR_PATTERN, ' ').trim()];
	let startIndex = 0;
	for (let lineCount = 1; ; lineCount += 1) {
		const overflowIndex = findOverflowIndex(characters, startIndex, width);
		if (overflowIndex === characters.length) {
			return { text: characters.join(''), lineCount, isTruncated: false };
		}
		if (lineCount >= maxLineCount) {
			const endIndex = findOverflowIndex(characters, startIndex, width - estimateWidth(ELLIPSIS));
			const keptText = characters.slice(0, endIndex).join('').trimEnd();
			return { text: keptText + ELLIPSIS, lineCount, isTruncated: true };
		}
		const spaceIndex = characters.lastIndexOf(' ', overflowIndex);
		startIndex = spaceIndex > startIndex ? spaceIndex + 1 : overflowIndex;
	}
}

/**
 * Joins as many entries as fit, at least one, and counts the rest as "and 2 more".
 *
 * @param {string[]} entries
 * @param {{ width: number, maxLineCount?: number, separator: string }} bounds
 * @returns {{ text: string, lineCount: number }}
 */
export function fitList(entries, { separator, ...bounds }) {
	const getSuffix = (shownCount) =>
		shownCount < entries.length ? `${separator}and ${entries.length - shownCount} more` : '';

	let result = null;
	for (let shownCount = 1; shownCount <= entries.length; shownCount += 1) {
		const shownText = entries.slice(0, shownCount).join(separator);
		if (fitText(shownText, bounds).isTruncated) break;
		const candidate = fitText(shownText + getSuffix(shownCount), bounds);
		if (!candidate.isTruncated) result = candidate;
	}
	if (result) return result;

	const firstEntry = fitText(entries[0] ?? '', {
		width: bounds.width - estimateWidth(getSuffix(1)),
	});
	return { text: firstEntry.text + getSuffix(1), lineCount: 1 };
}
