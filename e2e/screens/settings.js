import { buildScheduleRecord } from '../support/notifications.js';
import { createScreenEntry } from '../support/screenEntries.js';

const profile = { displayName: 'Maya', cycleTracking: true };

function createOnboardingEntry(stepName, stepIndex) {
	return createScreenEntry(`settings-onboarding-${stepName}`, /Skip all$/, {
		profile: { onboardingCompleted: false },
		path: stepIndex === 0 ? '/' : `/onboarding/${stepName}`,
		expectedText: `Step ${stepIndex + 1} of 4`,
	});
}

export default [
	...['name', 'location', 'cycle', 'check-ins'].map(createOnboardingEntry),
	createScreenEntry('settings-more', 'Settings', { path: '/more', profile, expectedText: 'Maya' }),
	createScreenEntry('settings-main', /^Text size/, {
		path: '/more/settings',
		profile,
		buildRecords: () => ['20:00', '08:30'].map((time) => buildScheduleRecord(time)),
		expectedText: '08:30, 20:00',
	}),
	createScreenEntry('settings-text-size', 'Done', {
		path: '/more/settings',
		buttons: [/^Text size/],
		expectedText: 'Easy to read?',
	}),
	createScreenEntry('settings-display-name', 'Save', {
		path: '/more',
		profile,
		buttons: [/^Maya/],
		expectedText: 'Your name',
	}),
	createScreenEntry('settings-about', 'Privacy policy', {
		path: '/more/about',
		expectedText: /gives no medical advice/,
	}),
	createScreenEntry('settings-privacy', /^Write to support/, {
		path: '/legal/privacy',
		expectedText: 'Your email address',
	}),
	createScreenEntry('settings-guidelines', /^Write to support/, {
		path: '/legal/guidelines',
		expectedText: 'Posting anonymously',
	}),
	createScreenEntry('settings-support', /^Write to support/, {
		path: '/legal/support',
		expectedText: 'I have a new phone',
	}),
];
