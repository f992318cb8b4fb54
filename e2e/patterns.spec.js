import { DAY_MS } from '@fernshade/core/time';
import { createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { buildQuarterRecords, QUARTER_CLOCK } from './support/quarterLog.js';

const chooseRange = (page, name) => page.getByRole('radio', { name }).click();

test('acceptance check 1: a new account has empty states on Home and Patterns', async ({
	openApp,
}) => {
	const page = await openApp(await createMember());
	await expect(getText(page, 'No attacks logged yet')).toBeVisible();
	await openTab(page, 'Patterns');
	await expect(getText(page, 'Patterns appear after a few logs')).toBeVisible();
});

test('Patterns shows each rate with its counts and baseline, and a bar opens its month at 320 px', async ({
	openApp,
}) => {
	const member = await createMember({
		profile: { cycleTracking: true },
		records: buildQuarterRecords(),
	});
	const page = await openApp(member, { ...QUARTER_CLOCK, path: '/patterns' });

	for (const name of [
		'Average pain 6.5',
		'Attacks 6',
		'Typical length 1 h',
		'Sumatriptan, 75% · 3 of 4',
		'Naproxen, Rate 1 more dose',
		'Yawning, about 9 h ahead, An attack followed 1 of 2 times (50%)',
		'Nausea, 50% · 3 of 6',
		'Stress, 33% · 2 of 6',
		'Yawning, 17% · 1 of 6',
		'Attacks on a drop day, 100% · 1 of 1',
		'All days with a drop, 25% · 1 of 4',
		'Attacks near a period start, 40% · 2 of 5',
		'All days near a period start, 16% · 12 of 76',
	])
		await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
	await expect(getText(page, 'Started Propranolol 80 mg on 9 Nov')).toBeVisible();
	await expect(page.getByRole('img', { name: /^Pressure/ })).toHaveAccessibleName(
		'Pressure, 9 Dec – 7 Jan: 1010 to 1015 hPa. Attack days: 20 Dec. Drop days: 20 Dec.',
	);

	await page.setViewportSize({ width: 320, height: 700 });
	await chooseRange(page, '12 months');
	await expect(page.getByRole('img', { name: /^February: .*July: no entries$/ })).toBeVisible();
	await getButton(page, 'October: 3 attack days').click();
	await expect(page.getByRole('heading', { name: 'October 2025' })).toBeVisible();
	await expect(getButton(page, /Attack ·/)).toHaveCount(3);
});

test('Patterns needs three attacks in the range, and omits the cycle while tracking is off', async ({
	openApp,
}) => {
	const member = await createMember({ records: buildQuarterRecords() });
	const page = await openApp(member, {
		...QUARTER_CLOCK,
		now: '2026-04-15T12:00:00Z',
		path: '/patterns',
	});
	await expect(page.getByRole('group', { name: 'Attacks 3' })).toBeVisible();
	await expect(getText(page, /cycle|period/i)).toHaveCount(0);

	await page.clock.fastForward(20 * DAY_MS);
	await expect(getText(page, 'Patterns appear after a few logs')).toBeVisible();
	await expect(
		getText(page, /^They need 3 attacks in these 6 months, and 2 are logged/),
	).toBeVisible();
	await chooseRange(page, '12 months');
	await expect(page.getByRole('group', { name: 'Attacks 6' })).toBeVisible();
});
