import { addDays, getLocalDate } from '@fernshade/core/time';
import { buildRecord, getTimeHoursAgo } from '../support/api.js';
import { buildAttackRecords } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

const getDateDaysAgo = (dayCount) => addDays(getLocalDate(getTimeHoursAgo(0)), -dayCount);

const CYCLE_OPTIONS = {
	path: '/cycle',
	profile: { cycleTracking: true },
	buildRecords: () => [
		buildRecord('cycleEntry', { startDate: getDateDaysAgo(32), endDate: getDateDaysAgo(28) }),
		buildRecord('cycleEntry', { startDate: getDateDaysAgo(3) }),
		...[48, 72, 120].flatMap((startHoursAgo) =>
			buildAttackRecords({ startHoursAgo, endHoursAgo: startHoursAgo - 1 }),
		),
	],
};

export default [
	createScreenEntry('cycle-calendar', 'Period ended today', {
		...CYCLE_OPTIONS,
		expectedText: 'Not ended yet',
	}),
	createScreenEntry('cycle-day', /^Period ended on this day/, {
		...CYCLE_OPTIONS,
		buttons: [/period not ended yet/],
		expectedText: 'Period ended on this day',
	}),
	createScreenEntry('cycle-editor', 'Save', {
		...CYCLE_OPTIONS,
		path: ([{ id }]) => `/period-editor?id=${id}`,
		expectedText: 'First day',
	}),
];
