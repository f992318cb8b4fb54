import { getDocumentProxy } from 'unpdf';

/**
 * Prints an HTML document to PDF on the paper that its CSS names.
 *
 * @param {import('@playwright/test').Page} page - Its content is replaced.
 * @param {string} html
 * @returns {Promise<Buffer>}
 */
export async function printPdf(page, html) {
	await page.setContent(html);
	return page.pdf({ preferCSSPageSize: true });
}

/**
 * Reads the page count of a PDF, and the size and selectable text of its first page.
 *
 * @param {Buffer} bytes
 * @returns {Promise<{ pageCount: number, width: number, height: number, text: string,
 *   textItems: { left: number, right: number, baseline: number, fontSize: number }[] }>} Lengths
 *   are in points from the bottom left corner. White space in `text` is collapsed.
 */
export async function readPdf(bytes) {
	const pdf = await getDocumentProxy(new Uint8Array(bytes));
	try {
		const page = await pdf.getPage(1);
		const { width, height } = page.getViewport({ scale: 1 });
		const { items } = await page.getTextContent();
		const visibleItems = items.filter(({ str }) => str.trim());
		return {
			pageCount: pdf.numPages,
			width,
			height,
			text: items
				.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
				.join('')
				.replace(/\s+/g, ' '),
			textItems: visibleItems.map(({ transform: [, , , , left, baseline], ...item }) => ({
				left,
				right: left + item.width,
				baseline,
				fontSize: item.height,
			})),
		};
	} finally {
		await pdf.destroy();
	}
}
