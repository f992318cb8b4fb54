import { flattenTrackingLog } from '@fernshade/core/records';
import { createMigraineBuddyCsv } from '@fernshade/core/testing';
import { callApi, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { buildAttackRecords, buildDoseRecord } from './support/records.js';
import { downloadExport, pickImportFile } from './support/transfer.js';

const NOTE = '=Woke at 3, "sick"\nthen slept 😴';

const getCountRow = (page, name) => page.getByRole('group', { name, exact: true });

async function countSyncedRecords(member) {
	const { records } = await callApi(member, 'GET', '/sync/pull?since=');
	return records.filter((record) => !record.deleted).length;
}

function buildLogRecords(attackOptions) {
	const records = buildAttackRecords({
		startHoursAgo: 80,
		endHoursAgo: 76,
		levels: [5, 7],
		symptoms: ['light_sensitivity'],
		note: NOTE,
		...attackOptions,
	});
	return [...records, buildDoseRecord(79, { attackId: records[0].id })];
}

test('a JSON export has the account, and restores the same log, open attack included, in another account', async ({
	openApp,
}) => {
	const member = await createMember({
		profile: { displayName: 'Maya' },
		records: buildLogRecords({ endHoursAgo: undefined }),
	});
	const exportPage = await openApp(member, { path: '/export' });
	await expect(getCountRow(exportPage, 'Attacks: 1')).toBeVisible();
	const { fileName, text } = await downloadExport(exportPage, 'JSON');
	const exported = JSON.parse(text);
	expect(fileName).toMatch(/^fernshade-log-\d{4}-\d\d-\d\d\.json$/);
	expect(exported).toMatchObject({
		attacks: [{ note: NOTE }],
		account: { profile: { displayName: 'Maya' }, posts: [] },
	});

	const newMember = await createMember();
	const page = await openApp(newMember, { path: '/more' });
	await getButton(page, 'Import').click();
	await pickImportFile(page, text, fileName);
	await getButton(page, 'Still going').click();
	await getButton(page, 'Import 4 entries').click();
	await expect(getCountRow(page, 'Added: 4')).toBeVisible();
	await expect.poll(() => countSyncedRecords(newMember)).toBe(4);

	await getButton(page, 'Back').click();
	await getButton(page, 'Export').click();
	const exportedAgain = JSON.parse((await downloadExport(page, 'JSON')).text);
	expect(flattenTrackingLog(exportedAgain)).toEqual(flattenTrackingLog(exported));
});

test('export works without the server and says what the file lacks', async ({ openApp }) => {
	const page = await openApp(await createMember({ records: buildLogRecords() }), { path: '/more' });
	await getButton(page, 'Export').click();
	await expect(getCountRow(page, 'Pain points: 2')).toBeVisible();

	await page.route('**/me/export', (route) => route.abort());
	const exported = JSON.parse((await downloadExport(page, 'JSON')).text);
	expect([exported.attacks.length, exported.account]).toEqual([1, undefined]);
	await expect(getText(page, 'The server could not be reached')).toBeVisible();

	await page.context().setOffline(true);
	await expect(getText(page, /^The file will have your log, but not your profile/)).toBeVisible();
	const { fileName, text } = await downloadExport(page, 'CSV');
	expect(text).toMatch(/^\uFEFFRecord type,.*\r\nAttack,.*Light sensitivity/);
	expect(text).toContain(`"'=Woke at 3, ""sick""\nthen slept 😴"`);

	await getButton(page, 'Back').click();
	await getButton(page, 'Import').click();
	await pickImportFile(page, text, fileName);
	await expect(getText(page, /choose JSON in Export and import that file/)).toBeVisible();
});

test('a Migraine Buddy file is previewed, imported offline, undone, restored and never doubled', async ({
	openApp,
}) => {
	const content = createMigraineBuddyCsv([
		{ Started: '4/05/22 6:55', 'Pain Level': '7', 'Helpful Medication': '1x Maxalt 10mg Oral' },
		{ Started: '1/02/22 9:00' },
		{ Started: '2/02/22 9:00', 'Pain Level': '12' },
	]);
	const page = await openApp(await createMember(), { path: '/more' });
	await page.context().setOffline(true);

	async function previewFile(dateName = /4 May 2022/) {
		await pickImportFile(page, content);
		await getButton(page, dateName).click();
	}

	await getButton(page, 'Import').click();
	await previewFile(/5 April 2022/);
	await expect(getText(page, '2 Jan 2022 to 5 Apr 2022')).toBeVisible();
	await getButton(page, 'Change the date order').click();
	await getButton(page, /4 May 2022/).click();
	await expect(getText(page, '1 Feb 2022 to 4 May 2022')).toBeVisible();
	await expect(getCountRow(page, 'Attacks: 2')).toBeVisible();
	await expect(getText(page, 'Row 7')).toBeVisible();
	await expect(getText(page, /^The pain level, “12”, is not/)).toBeVisible();

	await getButton(page, 'Import 4 entries').click();
	await getButton(page, 'Undo').click();
	await getButton(page, 'Undo import').click();
	await expect(getText(page, 'Import undone')).toBeVisible();
	await previewFile();
	await expect(getCountRow(page, 'Deleted entries to restore: 4')).toBeVisible();
	await getButton(page, 'Import 4 entries').click();
	await getButton(page, 'Open History').click();
	await expect(getButton(page, /Attack · 2\sh 30\smin.*Maxalt/)).toBeVisible();

	await openTab(page, 'More');
	await getButton(page, 'Import').click();
	await previewFile();
	await expect(getText(page, 'Nothing new to import')).toBeVisible();
	await expect(getCountRow(page, 'Already in your log: 4')).toBeVisible();
});
