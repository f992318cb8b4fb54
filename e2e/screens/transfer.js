import { createMigraineBuddyCsv } from '@fernshade/core/testing';
import { expect } from '@playwright/test';
import { getButton, getText } from '../support/locators.js';
import { buildAttackRecords, buildDoseRecord } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';
import { pickImportFile } from '../support/transfer.js';

const DIARY_FILE = createMigraineBuddyCsv([
	{ 'Pain Level': '6', 'Helpful Medication': '1x Sumatriptan 50mg Oral' },
	{ Started: '11/16/23 13:12', 'Pain Level': '4' },
	{ Started: '2/30/24 8:00' },
	{ Started: '5/2/24 8:00', Lasted: 'all day' },
]);

function createImportEntry(name, mainButtonName, { content, buttonName, expectedText }) {
	const entry = createScreenEntry(name, mainButtonName, {
		path: '/import',
		expectedText: 'Import',
	});
	async function open(fixtures) {
		const { page, member } = await entry.open(fixtures);
		await pickImportFile(page, content);
		if (buttonName) await getButton(page, buttonName).click();
		await expect(getText(page, expectedText)).toBeVisible();
		return { page, member };
	}
	return { ...entry, open };
}

export default [
	createScreenEntry('transfer-export', 'Export CSV', {
		path: '/export',
		buildRecords: () => [
			...buildAttackRecords({ startHoursAgo: 30, endHoursAgo: 26, levels: [5, 7] }),
			buildDoseRecord(29),
		],
		expectedText: 'Pain points',
	}),
	createScreenEntry('transfer-import', 'Choose a file', {
		path: '/import',
		expectedText: 'Bring your history with you',
	}),
	createImportEntry('transfer-date-order', /Month before day/, {
		content: createMigraineBuddyCsv([{ Started: '4/05/22 6:55' }]),
		expectedText: /^Which date is/,
	}),
	createImportEntry('transfer-attack-end', 'It ended then', {
		content: createMigraineBuddyCsv([{ Lasted: 'Ongoing' }]),
		expectedText: 'When did this attack end?',
	}),
	createImportEntry('transfer-preview', 'Import 5 entries', {
		content: DIARY_FILE,
		expectedText: 'Row 7',
	}),
	createImportEntry('transfer-result', 'Open History', {
		content: DIARY_FILE,
		buttonName: 'Import 5 entries',
		expectedText: 'Import finished',
	}),
	createImportEntry('transfer-failure', 'Choose another file', {
		content: DIARY_FILE.replace('"Started","Lasted"', '"Iniziato","Durato"'),
		expectedText: 'The column names are not in English',
	}),
];
