import { HOUR_MS } from '@fernshade/core/time';
import { buildRecord, createMember, getTimeHoursAgo } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';

const createMemberWithSign = (hoursAgo) =>
	createMember({
		records: [buildRecord('earlySign', { at: getTimeHoursAgo(hoursAgo), signs: ['yawning'] })],
	});

test('acceptance check 4: a sign from 10 hours ago links to a new attack, until that is deleted', async ({
	openApp,
}) => {
	const page = await openApp(await createMemberWithSign(10));
	await expect(getButton(page, /^Yawning.*10.h.* ago · Pending/)).toBeVisible();
	await getButton(page, 'Log attack').click();
	await getButton(page, 'Save').click();
	await expect(getText(page, 'Attack in progress')).toBeVisible();
	await expect(getButton(page, /^Yawning/)).toHaveCount(0);

	await openTab(page, 'History');
	await expect(getButton(page, /^Yawning.*Became an attack/)).toBeVisible();
	await getButton(page, /Attack in progress/).click();
	await getButton(page, /^Yawning.*Early sign, 10.h.* before/).click();
	await expect(getText(page, /^An attack started 10.h/)).toBeVisible();
	await getButton(page, 'Close').click();
	await getButton(page, 'Delete attack').click();
	await getButton(page.getByRole('alertdialog'), /^Delete/).click();
	await expect(getButton(page, /^Yawning.*Pending/)).toBeVisible();
});

test('acceptance check 5: a sign from 25 hours ago shows "No attack", and can be deleted', async ({
	openApp,
}) => {
	const page = await openApp(await createMemberWithSign(25));
	await openTab(page, 'History');
	await getButton(page, /^Yawning.*No attack/).click();
	await getButton(page, 'Delete early sign').click();
	await getButton(page, 'Delete').click();
	await expect(getText(page, 'Nothing logged yet')).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getButton(page, /^Yawning.*No attack/)).toBeVisible();
});

test('a sign is logged, refuses a future time, saves on close and resolves with the clock', async ({
	openApp,
}) => {
	const page = await openApp(await createMember(), {
		now: '2026-05-25T15:00:00+02:00',
		timezoneId: 'Europe/Berlin',
	});
	await getButton(page, 'Feeling one coming').click();
	await page.getByRole('checkbox', { name: 'Stiff neck' }).click();
	await page.getByLabel('Noticed, time').fill('16:30');
	await getButton(page, 'Save').click();
	await expect(getText(page, '25 May, 16:30 is in the future.')).toBeVisible();
	await page.getByLabel('Noticed, time').fill('13:00');
	await getButton(page, 'Save').click();
	await expect(getText(page, 'Early sign logged')).toBeVisible();

	await getButton(page, /^Stiff neck.*2.h.*Pending/).click();
	await page.getByRole('checkbox', { name: 'Thirst' }).click();
	await page.getByLabel('Note', { exact: true }).fill('After lunch');
	await getButton(page, 'Close').click();
	await expect(getButton(page, /^Stiff neck, Thirst/)).toBeVisible();

	await page.clock.fastForward(23 * HOUR_MS);
	await expect(getButton(page, /^Stiff neck/)).toHaveCount(0);
	await openTab(page, 'History');
	await getButton(page, /^Stiff neck, Thirst.*No attack/).click();
	await expect(page.getByLabel('Note', { exact: true })).toHaveValue('After lunch');
});
