import { generateRecords } from '../support/api.js';
import { buildAttackRecords, buildDoseRecord } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

const path = '/summary';
const profile = { displayName: 'Alex Morgan', cycleTracking: true };

export default [
	createScreenEntry('summary-preview', 'Save PDF', {
		path,
		profile,
		buildRecords: generateRecords,
		// Medications are among the last records to sync.
		expectedText: /, since \d/,
	}),
	createScreenEntry('summary-empty', 'Save PDF', {
		path,
		expectedText: 'Nothing logged in these months',
	}),
	createScreenEntry('summary-options', 'Done', {
		path,
		profile,
		buttons: [/^Page options/],
		expectedText: 'Name on the page',
	}),
	createScreenEntry('summary-overdue-attack', 'Leave it open', {
		path,
		buildRecords: () => [
			...buildAttackRecords({ startHoursAgo: 80, levels: [5, 3] }),
			buildDoseRecord(79),
		],
		buttons: ['Save PDF'],
		expectedText: 'When did it end?',
	}),
];
