import { DAY_MS } from '@fernshade/core/time';
import { callApi } from './support/api.js';
import { createCommunity, createPoster } from './support/community.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSwitch, getText, openTab } from './support/locators.js';
import { createReportedPosts } from './support/moderation.js';

const openList = (page, name) => page.getByRole('radio', { name }).click();

test('a member reports a post, and a moderator hides it, restores it and suspends its author', async ({
	openApp,
}) => {
	const { moderator, publishPost } = await createCommunity();
	const author = await createPoster('Jonas');
	const body = 'Stop your tablets and buy my <b>tea</b>.';
	const post = await publishPost(author, body, { anonymous: true });
	const readerPage = await openApp(await createPoster('Priya'), { path: `/threads/${post.id}` });

	async function reportPost() {
		await getButton(readerPage, 'Report').click();
		await readerPage.getByRole('radio', { name: 'Harmful or abusive' }).click();
		await getButton(readerPage, 'Send report').click();
		await expect(getButton(readerPage, 'Reported')).toBeVisible();
	}

	async function expectThreadText(text) {
		await readerPage.reload();
		await expect(getText(readerPage, text)).toBeVisible();
	}

	await reportPost();
	const page = await openApp(moderator);
	await openTab(page, 'More');
	await getButton(page, 'Moderation queue').click();
	const item = page.getByRole('article');
	for (const text of ['Harmful or abusive · 1', 'Anonymous member', body]) {
		await expect(item).toContainText(text);
	}
	await expect(item).not.toContainText(/Jonas|Priya/);

	await getButton(item, 'Hide').click();
	await expect(getText(page, 'No open reports')).toBeVisible();
	await expectThreadText('Removed by a moderator');

	await openList(page, 'Hidden');
	await expect(item).toContainText(body);
	await getButton(item, 'Restore').click();
	await expect(getText(page, 'No hidden posts')).toBeVisible();
	await expectThreadText(body);

	await reportPost();
	await openList(page, 'Reports');
	await getButton(item, 'Suspend user').click();
	await expect(getSwitch(page, 'Also hide this post')).toBeChecked();
	await page.getByRole('radio', { name: '30 days' }).click();
	await getButton(page, 'Suspend for 30 days').click();
	await expect(getText(page, 'No open reports')).toBeVisible();
	await expectThreadText('Removed by a moderator');

	const { suspendedUntil } = await callApi(author, 'GET', '/me');
	expect((Date.parse(suspendedUntil) - Date.parse(post.createdAt)) / DAY_MS).toBeCloseTo(30, 1);
	const authorPage = await openApp(author, { path: `/compose?spaceId=${post.spaceId}` });
	await expect(getText(authorPage, /^Your posting is paused until/)).toBeVisible();
	await authorPage.goto('/moderation');
	await expect(getText(authorPage, 'For moderators only')).toBeVisible();
});

test('the queue keeps edited and deleted text, and loses no report to a failed decision', async ({
	openApp,
}) => {
	const { moderator, author, advert } = await createReportedPosts();
	await callApi(author, 'DELETE', `/posts/${advert.id}`);
	const page = await openApp(moderator, { path: '/community' });
	await getText(page, '2 posts to review').click();
	const editedItem = page.getByRole('article').filter({ hasText: 'three times the dose' });
	const deletedItem = page.getByRole('article').filter({ hasText: 'half price' });
	await expect(editedItem).toContainText('In reply to Priya');
	await expect(deletedItem).toContainText('Deleted by its author');
	await expect(getButton(deletedItem, 'Hide')).toHaveCount(0);

	await page.context().setOffline(true);
	await expect(getButton(editedItem, 'Hide')).toBeDisabled();
	await page.context().setOffline(false);
	await page.route('**/hide', (route) => route.abort());
	await getButton(editedItem, 'Hide').click();
	await expect(getText(page, /could not be reached/)).toBeVisible();

	await page.unrouteAll();
	await getButton(editedItem, /^Work and study/).click();
	await getButton(page, 'Post options').click();
	await getButton(page, 'Hide from everyone').click();
	await expect(getText(page, 'Removed by a moderator')).toBeVisible();
	await getButton(page, 'Undo').click();
	await expect(getText(page, /^How do you get through/)).toBeVisible();
	await getButton(page, 'Back').click();

	await getButton(editedItem, 'Dismiss').click();
	await expect(getText(page, 'Dismiss these 2 reports?')).toBeVisible();
	await getButton(page.getByRole('alertdialog'), 'Dismiss').click();
	await expect(getText(page, '1 post to review')).toBeVisible();
	await getButton(deletedItem, 'Suspend user').click();
	await getButton(page, 'Suspend for 7 days').click();
	await expect(getText(page, 'No open reports')).toBeVisible();
	expect((await callApi(author, 'GET', '/me')).suspendedUntil).not.toBeNull();
});
