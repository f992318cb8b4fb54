import { generateRecords } from '../support/api.js';
import { buildAttackRecords } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

const path = '/patterns';
const profile = { cycleTracking: true };

export default [
	createScreenEntry('patterns-empty', 'Add a past attack', {
		path,
		expectedText: 'Patterns appear after a few logs',
	}),
	createScreenEntry('patterns-few-logs', 'Doctor summary', {
		path,
		profile,
		buildRecords: () =>
			[900, 400, 50].flatMap((startHoursAgo) =>
				buildAttackRecords({ startHoursAgo, endHoursAgo: startHoursAgo - 0.75 }),
			),
		expectedText: 'Attack days per month',
	}),
	createScreenEntry('patterns-year', 'Doctor summary', {
		path,
		profile,
		buildRecords: generateRecords,
		// Medications are among the last records to sync.
		expectedText: /^Started /,
	}),
];
