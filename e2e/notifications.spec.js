import { callApi, createMember } from './support/api.js';
import { createCommunity, createPoster } from './support/community.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';
import {
	buildScheduleRecord,
	getPromptCount,
	listNotifications,
	pressNotification,
	recordNotifications,
} from './support/notifications.js';

const MONDAY_EVENING = { now: '2024-06-10T19:00:00+02:00', timezoneId: 'Europe/Berlin' };

async function countPushes(member) {
	return (await callApi(null, 'GET', `/dev/pushes?userId=${member.user.id}`)).items.length;
}

test('acceptance check 9: a follower gets one push and one Inbox item, the replier none', async ({
	openApp,
}) => {
	const { moderator, publishPost } = await createCommunity();
	const thread = await publishPost(moderator, 'How do you handle bright offices?');
	const [follower, replier] = await Promise.all([createPoster('Asha'), createPoster('Ben')]);
	await callApi(follower, 'POST', `/posts/${thread.id}/follow`);
	const followerPage = await openApp(follower, { beforeLoad: recordNotifications() });
	const replierPage = await openApp(replier, {
		beforeLoad: recordNotifications({ permission: 'granted' }),
	});

	await getButton(followerPage, 'Inbox').click();
	await expect(getText(followerPage, 'No replies yet')).toBeVisible();
	expect(await getPromptCount(followerPage)).toBe(0);
	await getButton(followerPage, 'Notify me').click();
	await expect(getButton(followerPage, 'Notify me')).toBeHidden();
	await getButton(followerPage, 'Back').click();

	const reply = await publishPost(replier, 'I moved my desk.', { parentId: thread.id });
	await getButton(followerPage, 'Inbox, 1 unread').click();
	await expect(getButton(followerPage, /Ben.*I moved my desk/)).toHaveCount(1);
	await expect
		.poll(() => listNotifications(followerPage))
		.toMatchObject([{ title: 'New reply', silent: false }]);

	await getButton(replierPage, 'Inbox').click();
	await expect(getText(replierPage, 'No replies yet')).toBeVisible();
	expect(await listNotifications(replierPage)).toEqual([]);
	expect([await countPushes(follower), await countPushes(replier)]).toEqual([1, 0]);
	await getButton(replierPage, 'Visit the community').click();
	await expect(replierPage).toHaveURL('/community');

	await getButton(followerPage, 'Back').click();
	await pressNotification(followerPage);
	await expect(followerPage).toHaveURL(`/threads/${thread.id}?replyId=${reply.id}`);
	await expect(getText(followerPage, 'I moved my desk.')).toBeVisible();
	await getButton(followerPage, 'Back').click();
	await expect(getButton(followerPage, 'Inbox')).toBeVisible();
	expect(await listNotifications(followerPage)).toHaveLength(1);
});

test('replies sent while the socket is down arrive on reconnection, silently in Migraine Mode', async ({
	openApp,
}) => {
	const { moderator, publishPost } = await createCommunity();
	const author = await createPoster('Asha', { migraineMode: true });
	const thread = await publishPost(author, 'Does anyone nap at work?', { anonymous: true });
	const sockets = [];
	let isSocketBlocked = false;
	const page = await openApp(author, {
		path: '/inbox',
		async beforeLoad(newPage) {
			await recordNotifications({ permission: 'granted' })(newPage);
			await newPage.routeWebSocket(/socket\.io/, (socket) =>
				isSocketBlocked ? socket.close() : sockets.push(socket, socket.connectToServer()),
			);
		},
	});
	await expect(getText(page, 'No replies yet')).toBeVisible();

	isSocketBlocked = true;
	await Promise.all(sockets.map((socket) => socket.close()));
	await publishPost(moderator, 'Twenty minutes, at lunch.', { parentId: thread.id });
	await publishPost(moderator, '<b>With</b> an eye mask.', {
		parentId: thread.id,
		anonymous: true,
	});
	isSocketBlocked = false;

	await expect(getButton(page, /Anonymous member.*New.*<b>With<\/b> an eye mask/)).toBeVisible();
	await expect(getText(page, 'New')).toHaveCount(2);
	await expect
		.poll(() => listNotifications(page))
		.toMatchObject([{ silent: true, isClosed: false }]);

	await getButton(page, 'Mark all read').click();
	await expect(getText(page, 'New')).toHaveCount(0);
	await expect.poll(() => listNotifications(page)).toMatchObject([{ isClosed: true }]);
});

test('a check-in is off until chosen, notifies at its time and logs an attack', async ({
	openApp,
}) => {
	const page = await openApp(await createMember(), {
		...MONDAY_EVENING,
		path: '/check-ins',
		beforeLoad: recordNotifications(),
	});
	await getButton(page, 'Choose another time').click();
	await page.getByLabel('Time', { exact: true }).fill('19:30');
	for (const dayChip of await page.getByRole('checkbox').all()) await dayChip.click();
	await getButton(page, 'Save').click();
	await expect(getText(page, 'Choose at least one day.')).toBeVisible();
	expect(await getPromptCount(page)).toBe(0);

	for (const name of ['Thursday', 'Monday']) await page.getByRole('checkbox', { name }).click();
	await getButton(page, 'Close').click();
	await expect(page.getByRole('switch', { name: 'Check-in at 19:30, Mon, Thu' })).toBeChecked();
	expect(await getPromptCount(page)).toBe(1);

	await getButton(page, /^Edit check-in/).click();
	await getButton(page, 'Delete').click();
	await expect(getText(page, 'Suggested')).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getText(page, '19:30')).toBeVisible();

	// Home's read is queued after the scheduler's, so the trigger exists once Home has loaded.
	await getButton(page, 'Back').click();
	await expect(getText(page, 'No attacks logged yet')).toBeVisible();
	await page.clock.fastForward('31:00');
	await expect
		.poll(() => listNotifications(page))
		.toMatchObject([{ title: 'Check-in', body: 'How is your day going?' }]);
	await pressNotification(page);
	await expect(getText(page, 'How is your day going?')).toBeVisible();
	await expect(getButton(page, 'No attack today')).toBeVisible();
	await expect(getButton(page, 'Feeling one coming')).toBeVisible();
	await getButton(page, 'Log attack').click();
	await expect(getText(page, 'How strong is the pain?')).toBeVisible();
});

test('with permission denied, check-ins and replies appear only in the Inbox', async ({
	openApp,
}) => {
	const { moderator, publishPost } = await createCommunity();
	const member = await createPoster('Asha');
	const thread = await publishPost(member, 'Does anyone nap at work?');
	const page = await openApp(member, {
		...MONDAY_EVENING,
		path: '/check-ins',
		beforeLoad: recordNotifications({ promptAnswer: 'denied' }),
	});
	await page.getByRole('switch', { name: 'Every day at 20:00' }).click();
	await expect(getText(page, /^Check-ins appear only in your Inbox/)).toBeVisible();
	await expect(getButton(page, 'Open notification settings')).toBeVisible();
	await getButton(page, 'Back').click();

	await publishPost(moderator, 'Twenty minutes, at lunch.', { parentId: thread.id });
	await expect(getButton(page, 'Inbox, 1 unread')).toBeVisible();
	await page.clock.fastForward('01:01:00');
	await getButton(page, 'Inbox, 2 unread').click();
	await getButton(page, /^Check-in Today, 20:00/).click();
	await getButton(page, 'No attack today').click();
	await expect(getText(page, 'Today marked as no attack')).toBeVisible();
	await expect(getButton(page, /^Check-in/)).toBeHidden();

	await getButton(page, /Twenty minutes, at lunch/).click();
	await expect(page).toHaveURL(new RegExp(`/threads/${thread.id}`));
	expect(await listNotifications(page)).toEqual([]);
});

test('a check-in opened after midnight is answered for its own day', async ({ openApp }) => {
	const member = await createMember({ records: [buildScheduleRecord('22:00')] });
	const page = await openApp(member, { ...MONDAY_EVENING, now: '2024-06-11T00:20:00+02:00' });
	await getButton(page, 'Inbox, 1 unread').click();
	await getButton(page, /^Check-in Yesterday, 22:00/).click();
	await getButton(page, 'No attack yesterday').click();
	await getButton(page, 'Feeling one coming').click();
	await expect(page).toHaveURL('/early-sign');
	await getButton(page, 'Close').click();
	await getButton(page, 'Back').click();

	await expect(getButton(page, /10 June: attack-free/)).toBeVisible();
	await expect(getButton(page, /11 June: no entry/)).toBeVisible();
	await expect(getButton(page, 'Inbox')).toBeVisible();
});
