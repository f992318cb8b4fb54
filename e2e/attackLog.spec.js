import { buildRecord, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { buildAttackRecords, buildDoseRecord } from './support/records.js';

const setPain = (page, level) => getText(page.getByRole('slider'), String(level)).click();
const getTimeInput = (page, label) => page.getByLabel(`${label}, time`);
const getPainChart = (page) => page.getByRole('img', { name: /^Pain \d/ });

async function pickDate(page, label, dayName) {
	await getButton(page, new RegExp(`^${label}, date`)).click();
	if (!(await getButton(page, dayName).isVisible()))
		await getButton(page, 'Previous month').click();
	await getButton(page, dayName).click();
}

async function logAttack(page, level) {
	await getButton(page, 'Log attack').click();
	await setPain(page, level);
	await getButton(page, 'Save').click();
}

test('acceptance check 2: Log attack and pain 6 give an attack in progress with one pain point', async ({
	openApp,
}) => {
	const page = await openApp(await createMember());
	await expect(getText(page, 'No attacks logged yet')).toBeVisible();
	const buttonBox = await getButton(page, 'Log attack').boundingBox();

	await logAttack(page, 6);
	await expect(getText(page, 'Attack in progress')).toBeVisible();
	await expect(getText(page, 'Moderate, just now')).toBeVisible();
	expect(await getButton(page, 'Log attack').boundingBox()).toEqual(buttonBox);
	await getButton(page, /^Attack in progress/).click();
	await expect(getPainChart(page)).toHaveAccessibleName(/^Pain 6 at [^,]+$/);
});

test('acceptance check 3: pain points 8 and 4 give a timeline of 6, 8, 4 with a peak of 8', async ({
	openApp,
}) => {
	const member = await createMember();
	const page = await openApp(member);
	await logAttack(page, 6);
	await getButton(page, 'Add pain point 8').click();
	await getButton(page, 'Add pain point 4').click();
	await getButton(page, 'End attack').click();
	await expect(getText(page, 'Attack ended')).toBeVisible();

	await page.reload();
	for (const device of [page, await openApp(await createMember({ email: member.email }))]) {
		await openTab(device, 'History');
		await getButton(device, /Attack ·/).click();
		await expect(getPainChart(device)).toHaveAccessibleName(
			/^Pain 6 at \S+, Pain 8 at \S+, Pain 4 at \S+$/,
		);
		await expect(device.getByRole('group', { name: 'Peak 8' })).toBeVisible();
	}
});

test('ten fast taps make one attack without a pain level, which survives a restart', async ({
	openApp,
}) => {
	const page = await openApp(await createMember(), { now: Date.now() });
	const { x, y, width } = await getButton(page, 'Log attack').boundingBox();
	await page.clock.pauseAt(Date.now() + 60_000);
	for (let tapCount = 0; tapCount < 10; tapCount += 1) {
		await page.mouse.click(x + width / 2, y + 20);
		await page.clock.runFor(150);
	}
	await page.clock.resume();
	await expect(getText(page, 'Attack logged')).toBeVisible();

	await page.reload();
	await getButton(page, 'Log attack').click();
	await expect(getText(page, 'Pain over time')).toBeVisible();
	await expect(getText(page, 'No pain level yet')).toBeVisible();
	await page.goto('/history');
	await expect(getButton(page, /Attack in progress/)).toHaveCount(1);
});

test('Quick Log corrects one pain point by drag and keyboard, and keeps custom chips', async ({
	openApp,
}) => {
	const page = await openApp(await createMember());
	await getButton(page, 'Log attack').click();
	const slider = page.getByRole('slider');
	await getText(slider, '2').dragTo(getText(slider, '7'), { steps: 8 });
	await expect(slider).toHaveAttribute('aria-valuetext', '7, Severe');
	await slider.press('ArrowLeft');
	await page.getByRole('radio', { name: /^1\sh ago/ }).click();
	await getButton(page, /^Triggers/).click();
	await getButton(page, 'Add your own').click();
	await page.getByLabel('Trigger', { exact: true }).fill('<b>Red wine</b>');
	await getButton(page, 'Add').click();
	await getButton(page, 'Save').click();

	await getButton(page, /^Attack in progress 1\sh/).click();
	await expect(getPainChart(page)).toHaveAccessibleName(/^Pain 6 at [^,]+$/);
	await getButton(page, 'End attack').click();
	await getButton(page, 'Back').click();
	await getButton(page, 'Log attack').click();
	await getButton(page, /^Triggers/).click();
	await expect(page.getByRole('checkbox').first()).toHaveText('<b>Red wine</b>');
	await getButton(page, 'Discard').click();
	await expect(getText(page, 'Attack discarded')).toBeVisible();
	await expect(getText(page, 'Attack in progress')).toBeHidden();
});

test('Quick Log closes when another device deletes its attack', async ({ openApp }) => {
	const member = await createMember();
	const page = await openApp(member);
	await getButton(page, 'Log attack').click();
	const otherPage = await openApp(await createMember({ email: member.email }), {
		path: '/history',
	});
	await getButton(otherPage, /Attack in progress/).click();
	await getButton(otherPage, 'Delete attack').click();
	await getButton(otherPage, 'Delete').click();

	await expect(getText(page, 'That attack was deleted on another device')).toBeVisible();
	await expect(getText(page, 'No attacks logged yet')).toBeVisible();
});

test('on a small phone, one-tap writes can be undone, and the follow-up saves as it goes', async ({
	openApp,
}) => {
	const page = await openApp(
		await createMember({ records: buildAttackRecords({ startHoursAgo: 2, levels: [3] }) }),
		{ viewport: { width: 360, height: 640 } },
	);
	await getButton(page, 'Add pain point 9').click();
	await expect(getText(page, /^Severe/)).toBeVisible();
	await expect(getButton(page, 'End attack')).toBeInViewport({ ratio: 1 });
	await getButton(page, 'Undo').click();
	await expect(getText(page, /^Mild/)).toBeVisible();
	await getButton(page, 'End attack').click();
	await expect(getText(page, /^That one lasted/)).toBeVisible();
	await getButton(page, 'Undo').click();
	await getButton(page, 'End attack').click();

	await getButton(page, 'Add what helped').click();
	await page.getByRole('radio', { name: 'Partly' }).click();
	await page.getByLabel('What helped').fill('Sleep');
	await getButton(page, 'Close').click();
	await openTab(page, 'History');
	await getButton(page, /Attack ·/).click();
	await expect(getText(page, 'Partly')).toBeVisible();
	await expect(getText(page, 'Sleep')).toBeVisible();
});

test('"No attack today" marks the day', async ({ openApp }) => {
	const page = await openApp(await createMember(), {
		now: '2026-03-10T12:00:00Z',
		timezoneId: 'UTC',
	});
	await getButton(page, 'No attack today').click();
	await expect(getButton(page, /10 March: attack-free/)).toBeVisible();
});

test('an attack edited across a month boundary in Los Angeles counts two days in each month', async ({
	openApp,
}) => {
	const page = await openApp(await createMember(), {
		now: '2026-02-10T12:00:00-08:00',
		timezoneId: 'America/Los_Angeles',
	});
	await logAttack(page, 6);
	await getButton(page, 'End attack').click();
	await getButton(page, /10 February: attack/).click();
	await getButton(page, 'Edit').click();
	await pickDate(page, 'Ended', /Monday,? 2 February/);
	await getTimeInput(page, 'Ended').fill('07:27');
	await pickDate(page, 'Started', /30 January/);
	await getTimeInput(page, 'Started').fill('22:00');
	await expect(page.getByRole('switch', { name: /^Move pain points/ })).toBeChecked();
	await getButton(page, 'Save').click();
	await expect(getText(page, /^57\sh 27\smin$/)).toBeVisible();
	await expect(getPainChart(page)).toHaveAccessibleName(/^Pain 6 at Fri 22:0/);

	await page.goto('/history');
	await expect(getText(page, /^2\sattack days/)).toBeVisible();
	await getButton(page, 'Previous month').click();
	await expect(getButton(page, /January 2026, attack day/)).toHaveText(['30', '31']);
});

test('an attack at 00:30 in Berlin stays on its day in London', async ({ openApp }) => {
	const member = await createMember();
	const now = '2026-03-01T00:30:00+01:00';
	const berlinPage = await openApp(member, { now, timezoneId: 'Europe/Berlin' });
	await getButton(berlinPage, 'Log attack').click();
	const londonPage = await openApp(await createMember({ email: member.email }), {
		path: '/history',
		now: '2026-03-02T09:00:00Z',
		timezoneId: 'Europe/London',
	});
	await getButton(londonPage, /Started at 00:3\d Yesterday/).click();
	await expect(londonPage.getByRole('heading', { name: /Sunday,? 1 March/ })).toBeVisible();
	await getButton(londonPage, 'Edit').click();
	await expect(getTimeInput(londonPage, 'Started')).toHaveValue(/^00:3/);
	await expect(getText(londonPage, /where you logged it, UTC\+01:00$/)).toBeVisible();
});

test('the editor names each invalid value, offers its correction and keeps the other input', async ({
	openApp,
}) => {
	const attack = buildRecord('attack', {
		startAt: '2026-03-09T22:00:00Z',
		endAt: '2026-03-09T23:00:00Z',
		status: 'ended',
	});
	const page = await openApp(await createMember({ records: [attack] }), {
		path: `/attacks/${attack.id}`,
		now: '2026-03-10T12:00:00Z',
		timezoneId: 'UTC',
	});
	await getButton(page, 'Edit').click();
	await page.getByLabel('Notes').fill('Kept text');
	await page.getByLabel('What helped').fill('a'.repeat(501));
	await getTimeInput(page, 'Ended').fill('07:00');
	await getButton(page, 'Save').click();
	await expect(
		getText(page, 'The end, 9 Mar, 07:00, must be after the start, 9 Mar, 22:00.'),
	).toBeVisible();
	await expect(getText(page, 'This has 501 characters. Please shorten it to 500.')).toBeVisible();
	await getButton(page, 'Close').click();
	await getButton(page, 'Keep editing').click();

	await getButton(page, 'Use 10 Mar, 07:00').click();
	await getTimeInput(page, 'Ended').fill('13:00');
	await expect(getText(page, '10 Mar, 13:00 is in the future.')).toBeVisible();
	await getTimeInput(page, 'Ended').fill('08:00');
	await page.getByLabel('What helped').fill('Sleep');
	await getButton(page, 'Close').click();
	await expect(page.getByRole('group', { name: /^Lasted 10\sh$/ })).toBeVisible();
	await expect(getText(page, 'Kept text')).toBeVisible();
});

test('a past attack needs chosen times, is logged while another is in progress, and can be edited', async ({
	openApp,
}) => {
	const page = await openApp(
		await createMember({ records: buildAttackRecords({ startHoursAgo: 1 }) }),
		{ path: '/history' },
	);
	await getButton(page, 'Add an entry').click();
	await getButton(page, 'Past attack').click();
	await setPain(page, 7);
	await getButton(page, 'Save').click();
	await expect(getText(page, /^Please choose a time/)).toHaveCount(2);
	await getTimeInput(page, 'Started').fill('09:00');
	await getTimeInput(page, 'Ended').fill('14:30');
	await getButton(page, /^Started, date/).click();
	await getButton(page, 'Previous month').click();
	await getButton(page, / 15 /).click();
	await getButton(page, 'Save').click();
	await expect(getButton(page, /Attack in progress/)).toBeVisible();

	await getButton(page, /^7 Attack · 5\sh 30\smin/).click();
	await getButton(page, '1 pain point').click();
	await getButton(page, /^7 Severe/).click();
	await setPain(page, 5);
	await getButton(page, 'Save').click();
	await expect(page.getByRole('group', { name: 'Peak 5' })).toBeVisible();
});

test('deleting an attack asks first, ignores repeated taps and can keep its dose', async ({
	openApp,
}) => {
	const [attack] = buildAttackRecords({ startHoursAgo: 5, endHoursAgo: 1 });
	const page = await openApp(
		await createMember({ records: [attack, buildDoseRecord(4, { attackId: attack.id })] }),
		{ path: '/history', now: Date.now() },
	);
	await getButton(page, /Attack ·/).click();
	await expect(getButton(page, 'Delete attack')).toBeVisible();
	await page.clock.pauseAt(Date.now() + 60_000);
	await getButton(page, 'Delete attack').click();
	await getButton(page, 'Delete, but keep the dose').click({ force: true });
	await page.clock.runFor(1000);
	// Edit lies under Cancel.
	await getButton(page, 'Cancel').dblclick();
	await page.clock.resume();

	await getButton(page, 'Delete attack').click();
	await getButton(page, 'Delete, but keep the dose').click();
	await expect(getButton(page, /^Sumatriptan 50 mg Outside an attack/)).toBeVisible();
	await expect(getButton(page, /Attack ·/)).toBeHidden();
});

test('after 72 hours the app asks for the end, and again a day after "Still going"', async ({
	openApp,
}) => {
	const records = buildAttackRecords({ startHoursAgo: 73, levels: [6, 5, 3] });
	const page = await openApp(await createMember({ records }), { now: Date.now() });
	await getButton(page, 'Still going').click();
	await expect(getText(page, 'When did it end?')).toBeHidden();
	await page.reload();
	await expect(getButton(page, 'End attack')).toBeVisible();

	await page.clock.fastForward('25:00:00');
	await getButton(page, 'It ended then').click();
	await openTab(page, 'History');
	await expect(getButton(page, /Attack · 2\sh/)).toBeVisible();
});
