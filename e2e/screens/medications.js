import { addMonths, getMonth } from '@fernshade/core/time';
import { getTimeHoursAgo } from '../support/api.js';
import { buildMedicationRecords, buildMonthlyDoses } from '../support/medicationRecords.js';
import { buildDoseRecord } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

function buildRecords() {
	const startMonth = addMonths(getMonth(getTimeHoursAgo(0)), -4);
	return [
		buildDoseRecord(3),
		...buildMedicationRecords(),
		...buildMonthlyDoses(startMonth, [9, 12, 11, 13], { helped: 'yes' }),
		...buildMonthlyDoses(startMonth, [2, 3, 3, 4], { name: 'Naproxen', helped: 'no' }),
	];
}

export default [
	createScreenEntry('medications-notice', 'Hide for 30 days', {
		buildRecords,
		expectedText: 'Did it help?',
	}),
	createScreenEntry('medications-dose-sheet', 'I took it earlier', {
		buildRecords,
		buttons: ['Took medication'],
		expectedText: 'Propranolol 80 mg',
	}),
	createScreenEntry('medications-dose-editor', 'Save', {
		buildRecords,
		path: ([dose]) => `/dose-editor?id=${dose.id}`,
		expectedText: 'Edit dose',
	}),
	createScreenEntry('medications-list', 'Add medication', {
		buildRecords,
		path: '/medications',
		expectedText: 'Stopped',
	}),
	createScreenEntry('medications-editor', 'Save', {
		buildRecords,
		path: '/medications',
		buttons: [/^Propranolol/],
		expectedText: 'Edit medication',
	}),
	createScreenEntry('medications-use', 'Doctor summary', {
		buildRecords,
		path: '/medication-use',
		expectedText: /by class$/,
	}),
];
