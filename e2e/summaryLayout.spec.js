import { renderSummaryHtml } from '@fernshade/core/summary';
import { expect, test } from '@playwright/test';
import { printPdf, readPdf } from './support/pdf.js';
import { buildAttackLog, buildMaximalLog, SUMMARY_NOW } from './support/summaryLogs.js';

// Lengths in points.
const PAPER_DIMENSIONS = { a4: [595, 842], letter: [612, 792] };
const MIN_FONT_SIZE = 8;
const MIN_SIDE_MARGIN = 35;
const MIN_SPARE_HEIGHT = 36;

const DISCLAIMER = 'Fernshade is not a medical provider and gives no medical advice.';
const FILLER_TEXT = 'Extended-release compounded preparation taken with water, ';

const CASES = [
	{
		name: 'no attacks',
		trackingLog: buildAttackLog(0),
		expectedTexts: ['Attack days no entries no entries no entries', 'No doses logged.'],
	},
	{
		name: 'one attack',
		trackingLog: buildAttackLog(1),
		expectedTexts: ['Attack days 1 no entries no entries 1', 'too few ratings'],
	},
	{
		name: '90 attacks',
		trackingLog: buildAttackLog(90),
		expectedTexts: ['Attack days 30 31 29 90', 'Sumatriptan 50 mg Triptan 90 90 74% (67 of 90)'],
	},
	{
		name: '15 medications with the longest names and notes',
		trackingLog: buildMaximalLog(FILLER_TEXT),
		expectedTexts: ['Medications top 6, and 9 more', '* Includes 5 days'],
	},
	{
		name: 'wide characters without spaces',
		trackingLog: buildMaximalLog('WM'),
		expectedTexts: ['Medications top 6, and 9 more'],
	},
	{
		name: 'markup as text',
		trackingLog: buildMaximalLog('<h1>&amp;</table><!--'),
		expectedTexts: ['10 <h1>&amp;</table>'],
	},
];

const renderHtml = (trackingLog, paperSize) =>
	renderSummaryHtml(trackingLog, {
		now: SUMMARY_NOW,
		displayName: 'Alexandra Featherstone-Okonkwo',
		includeCycle: true,
		paperSize,
	});

function listClippedTexts(page) {
	return page
		.locator('bdi, p, th, td, section')
		.evaluateAll((elements) =>
			elements
				.filter(
					(element) =>
						element.scrollWidth > element.clientWidth + 1 ||
						element.scrollHeight > element.clientHeight + 4,
				)
				.map((element) => element.textContent),
		);
}

for (const [paperSize, dimensions] of Object.entries(PAPER_DIMENSIONS)) {
	for (const { name, trackingLog, expectedTexts } of CASES) {
		test(`prints ${name} on one ${paperSize} page`, async ({ page }) => {
			const pdf = await readPdf(await printPdf(page, renderHtml(trackingLog, paperSize)));
			const getMinimum = (getValue) => Math.min(...pdf.textItems.map(getValue));

			expect(pdf.pageCount).toBe(1);
			expect([pdf.width, pdf.height].map(Math.round)).toEqual(dimensions);
			for (const text of [...expectedTexts, DISCLAIMER]) expect(pdf.text).toContain(text);
			expect(getMinimum(({ fontSize }) => fontSize)).toBeGreaterThanOrEqual(MIN_FONT_SIZE);
			expect(getMinimum(({ baseline }) => baseline)).toBeGreaterThan(MIN_SPARE_HEIGHT);
			expect(getMinimum(({ left, right }) => Math.min(left, pdf.width - right))).toBeGreaterThan(
				MIN_SIDE_MARGIN,
			);
			expect(await listClippedTexts(page)).toEqual([]);
		});
	}
}

test('prints the fullest A4 document on one Letter page in a wide font', async ({ page }) => {
	const overrides = `<style>@page { size: letter } body { font-family: Verdana, 'DejaVu Sans' }</style>`;
	const html = renderHtml(buildMaximalLog(`${FILLER_TEXT}頭痛 🧊 ﷽ `), 'a4') + overrides;
	const pdf = await readPdf(await printPdf(page, html));
	expect([pdf.pageCount, Math.round(pdf.height)]).toEqual([1, PAPER_DIMENSIONS.letter[1]]);
	expect(pdf.text).toContain(DISCLAIMER);
});
