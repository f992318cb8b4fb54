import { buildAttack, buildDose } from '@fernshade/core/testing';
import { createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';
import { printPdf, readPdf } from './support/pdf.js';
import { buildQuarterRecords, QUARTER_CLOCK } from './support/quarterLog.js';

/** Replaces the print dialog, which a headless browser lacks, with a queue of the printed documents. */
function recordPrintJobs(page) {
	return page.addInitScript(() => {
		window.printJobs = [];
		window.print = () => {
			const html = `<!doctype html>${document.documentElement.outerHTML}`;
			window.top.printJobs.push({ html, title: window.top.document.title });
			window.dispatchEvent(new Event('afterprint'));
		};
	});
}

/** Taps a button and reads the document that it prints, as a PDF. */
async function printWithButton(page, buttonName) {
	await getButton(page, buttonName).click();
	await expect.poll(() => page.evaluate(() => window.printJobs.length)).toBe(1);
	const { html, title } = await page.evaluate(() => window.printJobs.pop());
	const documentPage = await page.context().newPage();
	const bytes = await printPdf(documentPage, html);
	await documentPage.close();
	return { title, ...(await readPdf(bytes)) };
}

const APP_OPTIONS = { ...QUARTER_CLOCK, path: '/summary', beforeLoad: recordPrintJobs };

test('acceptance check 11: Save PDF gives one page of attack days, medications and helped-rates', async ({
	openApp,
}) => {
	const member = await createMember({
		profile: { displayName: 'Alex' },
		records: buildQuarterRecords(),
	});
	const page = await openApp(member, { ...APP_OPTIONS, path: '/patterns' });
	await expect(getText(page, 'Attack days per month')).toBeVisible();
	await page.context().setOffline(true);
	await getButton(page, 'Doctor summary').click();
	await expect(
		page.getByRole('group', { name: 'Attack days, October 3, November 1, December 2, Total 6' }),
	).toBeVisible();

	const pdf = await printWithButton(page, 'Save PDF');
	expect(pdf.title).toBe('migraine-summary-2025-10-to-2025-12');
	expect([pdf.pageCount, Math.round(pdf.height)]).toEqual([1, 842]);
	for (const text of [
		'Alex · 1 October to 31 December 2025',
		'October November December Total Attack days 3 1 2 6',
		'Sumatriptan Triptan 4 4 75% (3 of 4)',
		'Naproxen Simple painkiller or NSAID 2 2 too few ratings',
		'Propranolol 80 mg, since 9 Nov 2025',
		'“A <b>cold</b> pack”',
	])
		expect(pdf.text).toContain(text);
	expect(pdf.text).not.toMatch(/cycle|period|Private remark/i);
	await expect(page.locator('iframe')).toHaveCount(0);

	await getButton(page, 'Previous month').click();
	expect((await printWithButton(page, 'Print')).text).toContain('Attack days no entries 3 1 4');
});

test('the printed name and omitted sections are remembered, on the paper of the region', async ({
	openApp,
}) => {
	const member = await createMember({
		profile: { cycleTracking: true },
		records: buildQuarterRecords(),
	});
	const page = await openApp(member, { ...APP_OPTIONS, locale: 'en-US' });
	await expect(getText(page, /^2 of 5 attacks in logged cycles \(40%\) began/)).toBeVisible();

	await getButton(page, /^Page options/).click();
	await page.getByRole('switch', { name: /^Notes/ }).click();
	await page.getByRole('switch', { name: /^Cycle data/ }).click();
	await page.getByLabel('Name on the page').fill('x'.repeat(51));
	await getButton(page, 'Done').click();
	await expect(getText(page, 'This has 51 characters. Please shorten it to 50.')).toBeVisible();
	await page.getByLabel('Name on the page').fill(' Zoë <i>O’Neil ');
	await getButton(page, 'Close').click();
	await expect(getText(page, 'Zoë <i>O’Neil')).toBeVisible();

	await page.reload();
	await expect(getText(page, 'Your name · no notes · no cycle data · US Letter')).toBeVisible();
	const pdf = await printWithButton(page, 'Save PDF');
	expect([pdf.pageCount, Math.round(pdf.height)]).toEqual([1, 792]);
	expect(pdf.text).toContain('Zoë <i>O’Neil · October 1 to December 31, 2025');
	expect(pdf.text).not.toMatch(/cycle|period|cold/i);
});

test('printing asks about an attack open for over 72 hours and follows the answer', async ({
	openApp,
}) => {
	const attack = buildAttack('2026-01-02T09:00:00Z', { endAt: null });
	const records = [attack, buildDose('2026-01-03T08:00:00Z', { attackId: attack.id })];
	const page = await openApp(await createMember({ records }), APP_OPTIONS);
	const remark = '* Includes 6 days from an attack that has not been ended.';
	await expect(getText(page, remark)).toBeVisible();

	await getButton(page, 'Print').click();
	await getButton(page, 'Close').click();
	await getButton(page, 'Print').click();
	await expect(getText(page, 'When did it end?')).toBeVisible();
	expect(await page.evaluate(() => window.printJobs)).toEqual([]);
	expect((await printWithButton(page, 'Leave it open')).text).toContain(remark);

	await getButton(page, 'Save PDF').click();
	const { text } = await printWithButton(page, 'It ended then');
	expect(text).toContain('Attack days no entries no entries 2 2');
	expect(text).not.toContain('*');
});
