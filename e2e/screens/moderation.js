import { expect } from '@playwright/test';
import { getButton, getText } from '../support/locators.js';
import { createReportedPosts } from '../support/moderation.js';

async function openQueue({ openApp }) {
	const { moderator } = await createReportedPosts();
	const page = await openApp(moderator, { path: '/moderation' });
	await expect(getText(page, 'I mostly push through.')).toBeVisible();
	return { page, member: moderator };
}

export default [
	{
		name: 'moderation-queue',
		open: openQueue,
		mainAction: (page) => getButton(page, 'Hide').first(),
	},
	{
		name: 'moderation-suspension',
		async open(fixtures) {
			const device = await openQueue(fixtures);
			await getButton(device.page, 'Suspend user').first().click();
			return device;
		},
		mainAction: (page) => getButton(page, 'Suspend for 7 days'),
	},
];
