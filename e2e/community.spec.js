import { callApi, createMember } from './support/api.js';
import { createCommunity, createPoster } from './support/community.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const getBodyField = (page) => page.getByRole('textbox', { name: /^Your (post|reply)/ });
const getAnonymousSwitch = (page) => page.getByRole('switch', { name: 'Anonymous' });
const getCard = (page, text) => page.getByRole('article').filter({ hasText: text });
const getApiPattern = (path) => `${process.env.PREVIEW_API_URL}${path}`;

async function listFeedBodies(member, space) {
	const { items } = await callApi(member, 'GET', `/spaces/${space.id}/posts`);
	return items.map(({ body }) => body);
}

async function chooseMenuItem(page, postText, itemName) {
	await getButton(getCard(page, postText), /options$/).click();
	await getButton(page.getByRole('dialog'), itemName).click();
}

async function submitPost(page, body) {
	await getBodyField(page).fill(body);
	await getButton(page, /^(Post|Post reply|Save changes)$/).click();
}

test('acceptance check 10: an anonymous post shows "Anonymous member" to another member', async ({
	openApp,
}) => {
	const { space } = await createCommunity();
	const path = `/spaces/${space.id}`;
	const body = '<b>Strip lights</b> <img src=x onerror="alert(1)"> **again** &amp; {{name}}';
	const authorPage = await openApp(await createMember(), { path });
	await expect(getText(authorPage, /^Moderated by .*Mara/)).toBeVisible();
	await getButton(authorPage, 'New post').click();
	await expect(getText(authorPage, /^Moderators are not an emergency service/)).toBeVisible();
	await getButton(authorPage, 'Accept and continue').click();
	await expect(getText(authorPage, 'Please fill this in.')).toBeVisible();
	await authorPage.getByRole('textbox', { name: 'Display name' }).fill('Ines');
	await getButton(authorPage, 'Accept and continue').click();
	await expect(getText(authorPage, 'Posting as Ines')).toBeVisible();
	await getAnonymousSwitch(authorPage).click();
	await expect(getText(authorPage, 'Posting as Anonymous member')).toBeVisible();
	await submitPost(authorPage, body);
	await getButton(authorPage, 'No replies yet').click();
	await expect(getButton(authorPage, 'Following')).toBeVisible();

	const readerPage = await openApp(await createPoster('Jonas'), { path });
	await getText(readerPage, body).click();
	await expect(getButton(readerPage, 'Follow')).toBeVisible();
	await expect(getText(getCard(readerPage, body), 'Anonymous member')).toBeVisible();
	await expect(getCard(readerPage, body).locator('b, img')).toHaveCount(0);
	expect(await readerPage.content()).not.toContain('Ines');

	await getButton(readerPage, 'Reply').click();
	await expect(getAnonymousSwitch(readerPage)).not.toBeChecked();
	await submitPost(readerPage, 'Ask in writing.');
	await expect(getButton(readerPage, 'Following')).toBeVisible();
	await expect(getCard(authorPage, 'Ask in writing.')).toContainText('Jonas');
	await getButton(authorPage, 'Reply').click();
	await expect(getAnonymousSwitch(authorPage)).toBeChecked();
});

test('a draft survives invalid input, a failure and a restart, and is posted once', async ({
	openApp,
}) => {
	const { space } = await createCommunity();
	const member = await createPoster('Ines');
	const page = await openApp(member, { path: `/spaces/${space.id}` });
	await getButton(page, 'New post').click();
	await submitPost(page, ' \n ');
	await expect(getText(page, 'Please fill this in.')).toBeVisible();
	await submitPost(page, 'x'.repeat(5001));
	await expect(
		getText(page, 'This has 5,001 characters. Please shorten it to 5,000.'),
	).toBeInViewport();
	await expect(getBodyField(page)).toHaveValue('x'.repeat(5001));

	// The server stores the post, and the response is lost.
	await page.route(getApiPattern('/posts'), (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	});
	await getAnonymousSwitch(page).click();
	await submitPost(page, 'First version');
	await expect(getText(page, /could not be reached.*Your draft is kept/)).toBeVisible();
	expect(await listFeedBodies(member, space)).toEqual(['First version']);

	await page.goto(`/spaces/${space.id}`);
	await getButton(page, 'New post').click();
	await expect(getBodyField(page)).toHaveValue('First version');
	await expect(getAnonymousSwitch(page)).toBeChecked();
	await submitPost(page, 'Second version');
	await getButton(page, 'Replace it with this one').click();
	await expect(getCard(page, 'Second version')).toBeVisible();
	expect(await listFeedBodies(member, space)).toEqual(['Second version']);

	await getButton(page, 'New post').click();
	await expect(getBodyField(page)).toHaveValue('');
	await getBodyField(page).fill('Unfinished');
	await getButton(page, 'Close').click();
	await getButton(page, 'New post').click();
	await expect(getBodyField(page)).toHaveValue('Unfinished');
	await getButton(page, 'Discard draft').click();
	await getButton(page, 'Discard').click();
	await getButton(page, 'New post').click();
	await expect(getBodyField(page)).toHaveValue('');
});

test('a member follows, saves, reports, blocks and unblocks', async ({ openApp }) => {
	const { moderator, publishPost } = await createCommunity();
	const [author, member] = await Promise.all([createPoster('Ines'), createPoster('Jonas')]);
	const { id: parentId } = await publishPost(moderator, 'Welcome');
	await publishPost(author, 'Signed reply', { parentId });
	await publishPost(author, 'First nameless reply', { parentId, anonymous: true });
	await publishPost(author, 'Second nameless reply', { parentId, anonymous: true });
	const page = await openApp(member, { path: `/threads/${parentId}` });

	await page.route(getApiPattern('/posts/*/follow'), (route) => route.abort(), { times: 1 });
	await getButton(page, 'Follow').click();
	await expect(getText(page, /could not be reached/)).toBeVisible();
	await getButton(page, 'Follow').click();
	await getButton(page, 'Save').click();
	await expect
		.poll(() => callApi(member, 'GET', `/posts/${parentId}`))
		.toMatchObject({ post: { isFollowing: true, isSaved: true } });

	await chooseMenuItem(page, 'Signed reply', 'Block Ines');
	await getButton(page.getByRole('alertdialog'), 'Block Ines').click();
	await expect(getText(page, 'From a member you blocked')).toBeVisible();
	await chooseMenuItem(page, 'First nameless reply', 'Block this post');
	await getButton(page, 'Block and report').click();
	await expect(getText(page, /^Moderators are not an emergency service/)).toBeVisible();
	await page.getByRole('radio', { name: 'Harmful or abusive' }).click();
	await getButton(page, 'Send report').click();
	await expect(getText(page, 'You blocked this post')).toBeVisible();
	await expect(getText(page, 'Second nameless reply')).toBeVisible();
	expect((await callApi(moderator, 'GET', '/moderation/reports')).items).toMatchObject([
		{ post: { body: 'First nameless reply' }, reasons: [{ reason: 'harmful', count: 1 }] },
	]);

	await page.goto('/blocks');
	await getButton(page, 'Unblock: Ines').click();
	await expect(getButton(page, /^Unblock/)).toHaveCount(1);
	await page.goto('/community');
	await getButton(page, 'Saved').click();
	await getButton(getCard(page, 'Welcome'), 'Saved').click();
	await expect(getText(page, 'Nothing saved yet')).toBeVisible();
	await getButton(page, 'Undo').click();
	await getText(page, 'Welcome').click();
	await expect(getText(page, 'Signed reply')).toBeVisible();
});

test('a member resumes a long thread, replies, edits, and deletes while suspended', async ({
	openApp,
}) => {
	const { moderator, publishPost } = await createCommunity();
	const [author, member] = await Promise.all([createPoster('Ines'), createPoster('Jonas')]);
	const { id: parentId } = await publishPost(member, 'A long conversation');
	await callApi(member, 'POST', `/posts/${parentId}/save`);
	for (let index = 0; index < 40; index += 1) {
		if (index === 30) await callApi(member, 'POST', '/notifications/read', {});
		await publishPost(index % 2 ? author : moderator, `Reply ${index}`, { parentId });
	}
	const page = await openApp(member, { path: '/community', timezoneId: 'Asia/Tokyo' });
	await expect(getButton(page, 'Inbox, 10 unread')).toBeVisible();
	await getButton(page, 'Saved').click();
	await getText(page, 'A long conversation').click();
	await expect(getCard(page, 'Reply 30')).toBeInViewport();
	await expect
		.poll(() => callApi(member, 'GET', '/notifications'))
		.toMatchObject({ unreadCount: 0 });
	await getButton(page, 'Reply').click();
	const [response] = await Promise.all([
		page.waitForResponse((candidate) => candidate.status() === 201),
		submitPost(page, 'Thank you al'),
	]);
	const { id: replyId } = await response.json();
	await expect(getCard(page, 'Thank you al')).toBeInViewport();
	await chooseMenuItem(page, 'Thank you al', 'Edit');
	await submitPost(page, 'Thank you all');
	await expect(getText(page, 'Changes saved')).toBeVisible();

	// The suspension starts after Compose has loaded the profile.
	await page.route(getApiPattern('/posts'), async (route) => {
		await callApi(moderator, 'POST', `/moderation/posts/${parentId}/suspend`, { days: 7 });
		await route.continue();
	});
	await getButton(page, 'Reply').click();
	await submitPost(page, 'One more thing');
	await expect(getText(page, /Your draft is kept/)).toBeVisible();
	const { suspendedUntil } = await callApi(member, 'GET', '/me');
	const endDate = new Date(suspendedUntil).toLocaleDateString('en-GB', {
		day: 'numeric',
		month: 'long',
		timeZone: 'Asia/Tokyo',
	});
	await expect(getText(page, /^Your posting is paused until/)).toContainText(endDate);

	await page.goto(`/threads/${parentId}?replyId=${replyId}`);
	await expect(getCard(page, /edited.*Thank you all/)).toBeInViewport();
	await chooseMenuItem(page, 'Thank you all', 'Delete');
	await getButton(page.getByRole('alertdialog'), 'Delete').click();
	await expect(getText(page, 'Deleted by its author')).toBeVisible();
	await getButton(page, 'Reply').click();
	await expect(getText(page, /^Your posting is paused until/)).toContainText(endDate);
	await expect(getBodyField(page)).toHaveValue('One more thing');
	await expect(getButton(page, 'Post reply')).toBeDisabled();
});

test('cached content shows after an offline restart, with posting disabled', async ({
	openApp,
}) => {
	const { space, moderator, publishPost } = await createCommunity();
	const { id: parentId } = await publishPost(moderator, 'Opened before');
	await publishPost(moderator, 'Cached reply', { parentId });
	await publishPost(moderator, 'Never opened');
	const page = await openApp(await createPoster('Jonas'), { path: `/spaces/${space.id}` });
	await getText(page, 'Opened before').click();
	await expect(getText(page, 'Cached reply')).toBeVisible();
	// The database runs in order, so the pages are stored once Compose has read its draft.
	await getButton(page, 'Reply').click();
	await expect(getBodyField(page)).toBeVisible();

	await page.route(getApiPattern('/**'), (route) => route.abort());
	await page.goto(`/spaces/${space.id}`);
	await expect(getText(page, 'Offline')).toBeVisible();
	await expect(getButton(page, 'New post')).toBeDisabled();

	await page.context().setOffline(true);
	await getText(page, 'Never opened').click();
	await expect(getButton(page, 'Reply')).toBeDisabled();
	await expect(getText(page, 'Never opened')).toBeVisible();
	await getButton(page, 'Back').click();
	await getText(page, 'Opened before').click();
	await expect(getText(page, 'Cached reply')).toBeVisible();
	await expect(getText(page, 'Offline')).toBeVisible();

	await publishPost(moderator, 'Sent meanwhile', { parentId });
	await page.unrouteAll();
	await page.context().setOffline(false);
	await expect(getText(page, 'Sent meanwhile')).toBeVisible();
	await expect(getText(page, 'Offline')).toBeHidden();
	await expect(getButton(page, 'Reply')).toBeEnabled();
});
