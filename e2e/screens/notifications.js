import { addDays, getLocalDate } from '@fernshade/core/time';
import { expect } from '@playwright/test';
import { createMember, getTimeHoursAgo } from '../support/api.js';
import { createCommunity } from '../support/community.js';
import { getButton } from '../support/locators.js';
import { buildScheduleRecord } from '../support/notifications.js';
import { createScreenEntry } from '../support/screenEntries.js';

const buildSchedules = () => [
	buildScheduleRecord('08:30', { days: [1, 3, 5], enabled: false }),
	buildScheduleRecord('20:00'),
];

async function openFilledInbox({ openApp }) {
	const { moderator, publishPost } = await createCommunity();
	const member = await createMember({
		profile: { displayName: 'Asha', guidelinesAccepted: true },
		records: buildSchedules(),
	});
	const { id: parentId } = await publishPost(
		member,
		'How did you ask for changes at work? The lights above my desk set me off by lunchtime.',
	);
	await publishPost(moderator, 'I asked for one small thing first, in writing.', { parentId });
	await publishPost(moderator, 'Bringing my one-page summary helped my manager understand.', {
		parentId,
		anonymous: true,
	});
	const page = await openApp(member);
	await getButton(page, /^Inbox, \d unread/).click();
	await expect(getButton(page, /one-page summary/)).toBeVisible();
	return { page, member };
}

export default [
	{
		name: 'notifications-inbox',
		open: openFilledInbox,
		mainAction: (page) => getButton(page, 'Mark all read'),
	},
	createScreenEntry('notifications-inbox-empty', 'Visit the community', {
		path: '/inbox',
		expectedText: 'No replies yet',
	}),
	createScreenEntry('notifications-check-ins', 'Add a check-in', {
		path: '/check-ins',
		buildRecords: buildSchedules,
		expectedText: 'Every day',
	}),
	createScreenEntry('notifications-check-in-editor', 'Save', {
		path: '/check-ins',
		buildRecords: buildSchedules,
		buttons: [/^Edit check-in/],
		expectedText: 'Days',
	}),
	createScreenEntry('notifications-check-in', 'No attack today', {
		path: () => `/check-in?date=${addDays(getLocalDate(getTimeHoursAgo(0)), -1)}`,
		expectedText: 'How is your day going?',
	}),
];
