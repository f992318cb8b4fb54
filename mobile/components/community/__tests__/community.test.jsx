import { HOUR_MS } from '@fernshade/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, renderApp } from '@/testing/renderApp';

const SPACE = {
	id: 'space',
	name: 'Sleep',
	description: '',
	moderatorNames: ['Mara'],
	isReadOnly: false,
};

const buildThread = (id, fields) => ({
	id,
	threadId: id,
	parentId: null,
	spaceId: SPACE.id,
	state: 'visible',
	body: `Text of ${id}`,
	createdAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
	author: { type: 'member', displayName: 'Ines', isModerator: false },
	replyCount: 0,
	...fields,
});

async function pressButton(name) {
	fireEvent.press(screen.getByRole('button', { name }));
	await advanceTime();
}

describe('the community', () => {
	it('pages and refreshes the feed of a read-only space', async () => {
		const space = { ...SPACE, moderatorNames: [], isReadOnly: true };
		let newestThread = buildThread('first');
		const getFeed = (_body, { cursor }) => ({
			body: cursor
				? { space, items: [buildThread('older')], nextCursor: null }
				: { space, items: [newestThread], nextCursor: '1' },
		});
		await renderApp({ path: '/spaces/space', routes: { 'GET /spaces/space/posts': getFeed } });
		expect(await screen.findByText('Text of older')).toBeOnTheScreen();
		expect(screen.getAllByText('3 hours ago')).toHaveLength(2);
		expect(screen.getByText(/read-only until it has a moderator/)).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'New post' })).toBeNull();

		const author = { type: 'member', displayName: null, isModerator: false };
		newestThread = buildThread('first', { state: 'hidden', body: null, author });
		fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
		await advanceTime();
		expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
	});

	it('follows before the server answers, and retries a reply under the same id', async () => {
		const sentPosts = [];
		const thread = {
			post: buildThread('first'),
			replies: { items: [], nextCursor: null },
			space: SPACE,
			hasPostedAnonymously: true,
		};
		await renderApp({
			path: '/threads/first',
			profile: { displayName: 'Jonas', guidelinesAccepted: true },
			routes: {
				'GET /posts/first': () => ({ body: thread }),
				'POST /posts/first/follow': () => new Promise(() => {}),
				'POST /posts': (post) => {
					sentPosts.push(post);
					return { status: 429, body: { error: { code: 'rate_limited' } } };
				},
			},
		});
		await pressButton('Follow');
		expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();

		await pressButton('Reply');
		fireEvent.changeText(screen.getByLabelText('Your reply'), ' Me too ');
		await pressButton('Post reply');
		expect(screen.getByText(/Please wait a while.*Your draft is kept/)).toBeOnTheScreen();
		await pressButton('Post reply');
		const expectedPost = {
			id: sentPosts[0].id,
			spaceId: 'space',
			parentId: 'first',
			body: 'Me too',
			anonymous: true,
		};
		expect(sentPosts).toStrictEqual([expectedPost, expectedPost]);
	});
});
