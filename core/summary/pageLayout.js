// Page geometry in points. The content is equally wide on both paper sizes, so it wraps equally.

export const CONTENT_WIDTH = 523;
export const COLUMN_GAP = 17;
export const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3;

export const FONT_SIZE = 8.6;
export const SMALL_FONT_SIZE = 8.1;

/** `contentBottom` is within Letter's height for A4 too, as a print dialog can change the paper. */
const PAPER_SIZES = new Map([
	['a4', { name: 'A4', width: 595, height: 842, contentTop: 40, contentBottom: 774 }],
	['letter', { name: 'letter', width: 612, height: 792, contentTop: 30, contentBottom: 752 }],
]);

/** The regions whose paper size in Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * Returns the paper size that is usual in a region.
 *
 * @param {string | null} regionCode - ISO 3166-1 alpha-2. An unknown region uses A4.
 * @returns {'a4' | 'letter'}
 */
export function getRegionPaperSize(regionCode) {
	return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/**
 * Returns the geometry of a paper size.
 *
 * @param {string} [paperSize] - `a4` or `letter`, in any case.
 * @returns {{ name: string, width: number, height: number, contentTop: number,
 *   contentBottom: number }}
 * @throws {RangeError} For any other size.
 */
export function getPaper(paperSize = 'a4') {
	const paper = PAPER_SIZES.get(String(paperSize).toLowerCase());
	if (!paper) throw new RangeError(`paperSize must be "a4" or "letter", got ${paperSize}`);
	return paper;
}

/**
 * Returns the expo-print options that go with the summary document. They have no `margins`, which
 * the document contains. `textZoom` stops Android from applying the system font scale.
 *
 * @param {string} [paperSize]
 * @returns {{ width: number, height: number, textZoom: number }}
 */
export function getPrintOptions(paperSize) {
	const { width, height } = getPaper(paperSize);
	return { width, height, textZoom: 100 };
}
