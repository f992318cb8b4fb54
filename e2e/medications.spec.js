import { buildRecord, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { buildMedicationRecords, buildMonthlyDoses } from './support/medicationRecords.js';
import { buildAttackRecords, buildDoseRecord } from './support/records.js';

const MARCH_OPTIONS = { now: '2026-03-20T12:00:00Z', timezoneId: 'UTC' };

const getNotice = (page) => getText(page, /^You took acute medication/);
const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const getRating = (page, name, answer) =>
	getRadio(page.getByRole('radiogroup', { name: `Did ${name} help?` }), answer);

/** Restarts the app, checks the date on the detail screen, and returns to Home. */
async function expectNoticeHiddenUntil(page, date) {
	await page.goto('/medication-use');
	await expect(getText(page, `Hidden on Home until ${date}`)).toBeVisible();
	await getButton(page, 'Back').click();
	await expect(getText(page, 'Last 7 days')).toBeVisible();
	await expect(getNotice(page)).toBeHidden();
}

test('acceptance check 6: the notice is hidden for 30 days, after a restart and on a second device', async ({
	openApp,
}) => {
	const member = await createMember({ records: buildMonthlyDoses('2026-01', [12, 12, 12]) });
	const page = await openApp(member, MARCH_OPTIONS);
	const secondPage = await openApp(await createMember({ email: member.email }), MARCH_OPTIONS);
	for (const device of [page, secondPage]) {
		await expect(getNotice(device)).toContainText(
			'12 days in January, 12 in February and 12 so far in March. Needing it this often is worth a talk with a clinician',
		);
	}
	const buttonBox = await getButton(page, 'Log attack').boundingBox();
	await getButton(page, 'Hide for 30 days').dblclick();
	for (const device of [page, secondPage]) await expect(getNotice(device)).toBeHidden();
	expect(await getButton(page, 'Log attack').boundingBox()).toEqual(buttonBox);

	await page.clock.setSystemTime('2026-04-18T13:00:00Z');
	await expectNoticeHiddenUntil(page, '19 Apr');
	await expect(page.getByRole('heading', { name: /18 April/ })).toBeVisible();
	await page.clock.fastForward('24:00:00');
	await expect(getNotice(page)).toContainText('and 12 in March.');
});

test('offline, a forgotten dose in a 9-day month brings the notice, and deleting it removes it', async ({
	openApp,
}) => {
	const records = [...buildMedicationRecords(), ...buildMonthlyDoses('2026-01', [10, 9, 10])];
	const page = await openApp(await createMember({ records }), MARCH_OPTIONS);
	await openTab(page, 'More');
	await getButton(page, 'My medications').click();
	await getButton(page, /^Acute medication days 10 days so far/).click();
	await page.context().setOffline(true);
	await getRadio(page, /^February: 9\sdays/).click();
	await expect(getNotice(page)).toBeHidden();

	await getButton(page, /20 February 2026/).click();
	await getButton(page, 'Add a dose').click();
	await getButton(page, 'Save').click();
	await expect(getText(page, 'Choose the medication you took.')).toBeVisible();
	await getRadio(page, 'Naproxen 500 mg').click();
	await getButton(page, 'Save').click();
	await getButton(page.getByRole('dialog'), 'Close').click();
	await expect(page.getByRole('group', { name: /^Naproxen, 1\sday, Feb 20$/ })).toBeVisible();
	await getButton(page, 'Back').click();
	await getButton(page, 'Back').click();
	await openTab(page, 'Home');
	await expect(getNotice(page)).toContainText('10 in February');

	await getButton(page, 'Details').click();
	await getRadio(page, /^February: 10\sdays/).click();
	await getButton(page, /20 February 2026, acute medication: Naproxen/).click();
	await getButton(page, /^Naproxen 500 mg/).click();
	await getButton(page, 'Delete dose').click();
	await getButton(page, 'Delete').click();
	await getButton(page.getByRole('dialog'), 'Close').click();
	await expect(getRadio(page, /^February: 9\sdays/)).toBeVisible();
	await getButton(page, 'Back').click();
	await expect(getButton(page, 'Log attack')).toBeVisible();
	await expect(getNotice(page)).toBeHidden();
});

test('a usual medication takes two taps, even double ones, and can be undone and backdated', async ({
	openApp,
}) => {
	const page = await openApp(
		await createMember({ records: buildMedicationRecords() }),
		MARCH_OPTIONS,
	);
	await getButton(page, 'Took medication').click();
	await getButton(page, /^Naproxen 500 mg/).click();
	await expect(getButton(page, /^Naproxen 500 mg Last acute dose/)).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getText(page, /^Last acute dose/)).toBeHidden();

	await getButton(page, 'Took medication').dblclick();
	await getButton(page, /^Sumatriptan 50 mg/).dblclick();
	await getButton(page, /^Sumatriptan 50 mg Last acute dose/).click();
	await page.getByLabel('Taken, time').fill('23:00');
	await expect(getText(page, '20 Mar, 23:00 is in the future.')).toBeVisible();
	await getButton(page, 'Use 19 Mar, 23:00').click();
	await getButton(page, 'Close').click();
	await expect(getText(page, /^Last acute dose, 13\sh/)).toBeVisible();
	await openTab(page, 'History');
	await expect(getButton(page, /Outside an attack/)).toHaveText([/^Sumatriptan 50 mg.*Yesterday$/]);
});

test("a new member's doses go from Quick Log and the ongoing card to the follow-up", async ({
	openApp,
}) => {
	const page = await openApp(await createMember());
	await getButton(page, 'Log attack').click();
	await getButton(page.getByRole('group', { name: 'Medication' }), 'Took medication').click();
	await getButton(page, /^Ibuprofen/).click();
	const chip = page.getByRole('checkbox', { name: 'Ibuprofen' });
	for (const checked of [true, false]) {
		await expect(chip).toBeChecked({ checked });
		await chip.click();
	}
	await getButton(page, 'Save').click();

	await getButton(page, 'Took medication').click();
	await page.getByLabel('Find a medication').fill('<b>Ginger</b> 250mg');
	await getButton(page, /^Use “<b>Ginger<\/b> 250 mg”/).click();
	await getButton(page, 'Acute: when needed').click();
	await getButton(page, 'End attack').click();
	await getButton(page, 'Add what helped').click();
	await getRating(page, 'Ibuprofen', 'Yes').click();
	await getRating(page, '<b>Ginger</b> 250 mg', 'No').click();
	await getButton(page, 'Done').click();

	await openTab(page, 'History');
	await getButton(page, /Ibuprofen helped/).click();
	await expect(getRating(page, '<b>Ginger</b> 250 mg', 'No')).toBeChecked();
	await getButton(page, 'Add a dose').click();
	await getRadio(page, 'Ibuprofen').click();
	await getButton(page, 'Save').click();
	await expect(getButton(page, /^Edit dose:/)).toHaveText([/^Ibuprofen/, /^Ibuprofen/, /Ginger/]);
});

test('Home asks about each unrated dose once', async ({ openApp }) => {
	const [attack] = buildAttackRecords({ startHoursAgo: 31, endHoursAgo: 29 });
	const records = [
		attack,
		buildDoseRecord(30, { name: 'Naproxen', attackId: attack.id }),
		buildDoseRecord(3),
	];
	const page = await openApp(await createMember({ records }));
	await getRating(page, 'Sumatriptan 50 mg', 'Unsure').click();
	await expect(getText(page, /did Naproxen 50 mg help\?$/)).toBeVisible();
	await getButton(page, 'Skip').click();
	await expect(getButton(page, 'Skip')).toBeHidden();
	await page.reload();
	await expect(getText(page, /^Last acute dose, 3\sh/)).toBeVisible();
	await expect(getButton(page, 'Skip')).toBeHidden();
});

test('My medications presets from the catalog, merges a brand into its generic, and keeps doses', async ({
	openApp,
}) => {
	const brandFields = { name: 'Imitrex', drugClass: 'triptan', isAcute: true };
	const records = [
		...buildMedicationRecords(),
		buildRecord('medication', brandFields),
		...buildMonthlyDoses('2026-03', [3], brandFields),
	];
	const page = await openApp(await createMember({ records }), {
		...MARCH_OPTIONS,
		path: '/medications',
	});
	const nameInput = page.getByRole('textbox', { name: 'Name' });
	await getButton(page, 'Add medication').click();
	await nameInput.fill('Aimovig');
	await expect(getRadio(page, 'Preventive')).toBeChecked();
	await nameInput.fill('vyd');
	await getButton(page, 'Vydura Rimegepant').click();
	await getButton(page, 'Save').click();
	await expect(getText(page, /^Choose acute/)).toBeVisible();
	await getRadio(page, 'Preventive').click();
	for (const [label, day] of [
		['Started', 12],
		['Stopped', 11],
	]) {
		await getButton(page, `${label}, date: Not set`).click();
		await getButton(page, new RegExp(`${day} March 2026`)).click();
	}
	await expect(getText(page, 'The end date is before the start date.')).toBeVisible();
	await getButton(page, 'Clear Stopped').click();
	await getButton(page, 'Save').click();
	await expect(getButton(page, 'Vydura Gepant · From 12 Mar 2026')).toBeVisible();

	await getButton(page, /^Imitrex/).click();
	await getButton(page, 'Use the name Sumatriptan').click();
	await getButton(page, 'Close').click();
	await expect(getText(page, 'Correct 3 past doses too?')).toBeVisible();
	await getButton(page, 'Correct past doses').click();
	await expect(getText(page, '3 past doses corrected')).toBeVisible();
	await expect(getButton(page, /^(Imitrex|Sumatriptan)/)).toHaveText([/^Sumatriptan 50 mg/]);
	await getButton(page, /^Sumatriptan/).click();
	await getButton(page, 'Remove medication').click();
	await getButton(page, 'Remove').click();
	await getButton(page, /^Acute medication days 3 days so far/).click();
	await expect(page.getByRole('group', { name: /^Sumatriptan, 3\sdays/ })).toBeVisible();
});
