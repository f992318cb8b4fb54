import { buildAttack } from '@fernshade/core/testing';
import { buildRecord, callApi, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { downloadExport } from './support/transfer.js';

const createTrackingMember = (records) =>
	createMember({ profile: { cycleTracking: true }, records });
const buildPeriod = (startDate, endDate) => buildRecord('cycleEntry', { startDate, endDate });
const BERLIN_DEVICE = {
	path: '/cycle',
	now: '2026-03-31T12:00:00+02:00',
	timezoneId: 'Europe/Berlin',
};

test('a period marked on 25 May in Los Angeles is 25 May in the export and in Tokyo', async ({
	openApp,
}) => {
	const member = await createTrackingMember();
	const options = { path: '/cycle', now: '2026-05-28T22:00:00-07:00' };
	const page = await openApp(member, { ...options, timezoneId: 'America/Los_Angeles' });
	await getButton(page, / 25 May 2026$/).click();
	await getButton(page, /^Period started on this day/).click();
	await getButton(page, 'Period ended today').click();

	const tokyoMember = await createMember({ email: member.email });
	for (const device of [
		page,
		await openApp(tokyoMember, { ...options, timezoneId: 'Asia/Tokyo' }),
	]) {
		await expect(getButton(device, / 25 May 2026, period start$/)).toBeVisible();
		await expect(getButton(device, /^25 May – 28 May.*4 days/)).toBeVisible();
	}
	await page.goto('/export');
	expect(JSON.parse((await downloadExport(page, 'JSON')).text).cycleEntries).toMatchObject([
		{ startDate: '2026-05-25', endDate: '2026-05-28' },
	]);
});

test('in Berlin, a period from 31 March aligns an attack on the 29th but not one on the 28th', async ({
	openApp,
}) => {
	const startTimes = [
		'2026-03-15T12:00:00+01:00',
		'2026-03-28T22:30:00+01:00',
		'2026-03-29T00:30:00+01:00',
	];
	const member = await createTrackingMember([
		buildPeriod('2026-03-03'),
		...startTimes.map((startAt) => buildAttack(startAt)),
	]);
	const page = await openApp(member, BERLIN_DEVICE);
	await getButton(page, 'Period started today').click();
	await getButton(page, / 29 March 2026, attack day$/).click();
	await getButton(page, /^See this day in History/).click();
	await expect(getButton(page, /Attack ·/)).toHaveCount(1);
	await openTab(page, 'Patterns');
	await expect(getText(page, 'Attacks near a period start').locator('..')).toContainText(/1.of.3/);
});

test('the editor explains reversed and overlapping dates, then saves and deletes', async ({
	openApp,
}) => {
	const member = await createTrackingMember([
		buildPeriod('2026-03-02', '2026-03-06'),
		buildPeriod('2026-03-24', '2026-03-27'),
	]);
	const page = await openApp(member, BERLIN_DEVICE);
	async function saveFirstDay(day) {
		await getButton(page, /^First day/).click();
		await getButton(page, new RegExp(` ${day} March 2026`)).click();
		await getButton(page, 'Save').click();
	}

	await getButton(page, /^24 Mar – 27 Mar/).click();
	await saveFirstDay(28);
	await expect(
		getText(page, 'The last day, 27 Mar, is before the first day, 28 Mar.'),
	).toBeVisible();
	await saveFirstDay(6);
	await expect(getText(page, /^This overlaps your period of 2 Mar – 6 Mar/)).toBeVisible();
	await saveFirstDay(23);
	await expect(getButton(page, /^2 Mar – 6 Mar.*5 days · 21-day cycle/)).toBeVisible();

	await getButton(page, /^23 Mar – 27 Mar/).click();
	await getButton(page, 'Delete period').click();
	await getButton(page, 'Delete').click();
	await expect(getButton(page, / 23 March 2026$/)).toBeVisible();
});

test('turning tracking off hides the cycle, and keeps it unless the member deletes it', async ({
	openApp,
}) => {
	const member = await createTrackingMember([buildPeriod('2026-03-02', '2026-03-06')]);
	const page = await openApp(member, { ...BERLIN_DEVICE, path: '/more/settings' });
	const trackingSwitch = page.getByRole('switch', { name: /^Cycle tracking/ });
	async function disableTracking(choice) {
		await expect(trackingSwitch).toBeChecked();
		await trackingSwitch.click();
		await getButton(page, `Turn off and ${choice} it`).click();
		await expect(trackingSwitch).not.toBeChecked();
	}

	await disableTracking('keep');
	await expect.poll(() => callApi(member, 'GET', '/me')).toMatchObject({ cycleTracking: false });
	await page.goto('/cycle');
	await openTab(page, 'More');
	await expect(getButton(page, 'Settings')).toBeVisible();
	await expect(getText(page, /cycle|period/i)).toHaveCount(0);
	await getButton(page, 'Export').click();
	await expect(getText(page, 'Other entries')).toBeVisible();
	await expect(getText(page, /cycle|period/i)).toHaveCount(0);
	await getButton(page, 'Back').click();

	await getButton(page, 'Settings').click();
	await trackingSwitch.click();
	await disableTracking('delete');
	await trackingSwitch.click();
	await getButton(page, 'Back').click();
	await getButton(page, 'Cycle').click();
	await expect(getText(page, 'No periods marked yet')).toBeVisible();
});
