import { expect } from '@playwright/test';
import { callApi, createMember } from '../support/api.js';
import { createCommunity, createPoster } from '../support/community.js';
import { getButton, getText } from '../support/locators.js';

async function createConversation() {
	const { space, moderator, publishPost } = await createCommunity();
	const [author, member] = await Promise.all([createPoster('Ines'), createPoster('Jonas')]);
	const thread = await publishPost(
		author,
		'How did you ask for changes at work? The lights above my desk set me off by lunchtime, and I don’t know how to bring it up.',
		{ anonymous: true },
	);
	const publishReply = (replier, body) => publishPost(replier, body, { parentId: thread.id });
	const helpfulReply = await publishReply(
		moderator,
		'I asked for one small thing first, in writing: a desk away from the strip lights. That made the rest easier.',
	);
	const hiddenReply = await publishReply(author, 'Buy my cure');
	await callApi(moderator, 'POST', `/moderation/posts/${hiddenReply.id}/hide`);
	const ownReply = await publishReply(
		member,
		'Bringing my one-page summary helped my manager see how often it happens.',
	);
	const namedThread = await publishPost(author, 'First full week back at my desk. Small win.');
	await callApi(member, 'POST', `/posts/${helpfulReply.id}/save`);
	await callApi(member, 'POST', `/posts/${namedThread.id}/save`);
	return { space, moderator, member, thread, namedThread, ownReply };
}

function createEntry(name, mainButtonName, { getPath, prepare, buttons = [], expectedText }) {
	async function open({ openApp }) {
		const conversation = await createConversation();
		const member = (await prepare?.(conversation)) ?? conversation.member;
		const page = await openApp(member, { path: getPath(conversation) });
		for (const buttonName of buttons) await getButton(page, buttonName).first().click();
		await expect(getText(page, expectedText).first()).toBeVisible();
		return { page, member };
	}
	return { name, open, mainAction: (page) => getButton(page, mainButtonName).first() };
}

const getThreadPath = ({ thread }) => `/threads/${thread.id}`;

export default [
	createEntry('community-spaces', 'Saved', {
		getPath: () => '/community',
		expectedText: 'Living with migraine',
	}),
	createEntry('community-feed', 'New post', {
		getPath: ({ space }) => `/spaces/${space.id}`,
		expectedText: '3 replies',
	}),
	createEntry('community-thread', 'Reply', {
		getPath: getThreadPath,
		expectedText: 'Removed by a moderator',
	}),
	createEntry('community-report', 'Close', {
		getPath: getThreadPath,
		buttons: ['Report'],
		expectedText: 'If you need help now',
	}),
	createEntry('community-first-post', 'Accept and continue', {
		getPath: ({ space }) => `/compose?spaceId=${space.id}`,
		prepare: () => createMember(),
		expectedText: 'Display name',
	}),
	createEntry('community-compose', 'Post reply', {
		getPath: ({ thread }) => `/compose?threadId=${thread.id}`,
		expectedText: 'Posting as Jonas',
	}),
	createEntry('community-saved', /Small win/, {
		getPath: () => '/saved',
		expectedText: /Small win/,
	}),
	createEntry('community-blocks', /^Unblock/, {
		getPath: () => '/blocks',
		async prepare({ member, thread, namedThread }) {
			for (const { id } of [thread, namedThread])
				await callApi(member, 'POST', `/posts/${id}/block`);
		},
		expectedText: 'Ines',
	}),
];
