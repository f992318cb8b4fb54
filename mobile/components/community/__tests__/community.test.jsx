import { HOUR_MS } from '@fernshade/core/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { io } from 'socket.io-client';
import { fakeNotifeeModule, notificationCenter } from '@/testing/fakeNotifeeModule';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

const SPACE = {
	id: 'space',
	name: 'Sleep',
	description: '',
	moderatorNames: ['Mara'],
	isReadOnly: false,
	threadCount: 2,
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

const buildReply = (id) => buildThread(id, { threadId: 'first', parentId: 'first' });

/** Stubs the thread `first`, whose replies each have an unread Inbox item and a push message. */
function createThreadServer({ isFollowing }) {
	const replies = [];
	const inboxItems = [];
	const pushMessages = [];
	const routes = {
		'GET /posts/first': () => ({
			body: {
				post: buildThread('first', { isFollowing, replyCount: replies.length }),
				replies: { items: [...replies], nextCursor: null },
				space: SPACE,
			},
		}),
		'GET /notifications': () => ({
			body: { items: [...inboxItems], nextCursor: null, unreadCount: inboxItems.length },
		}),
		'POST /notifications/read': () => {
			inboxItems.length = 0;
			return { body: { unreadCount: 0 } };
		},
		'GET /push-messages': () => ({ body: { items: pushMessages.splice(0) } }),
	};

	function addReply(id) {
		replies.push(buildReply(id));
		inboxItems.unshift({ id, replyId: id, postId: 'first', read: false });
		const data = { threadId: 'first', notificationId: id };
		pushMessages.push({ id, title: 'New reply', body: 'Text', data });
	}
	return { routes, inboxItems, addReply };
}

async function emitReplyEvents() {
	const socket = io.mock.results.at(-1).value;
	act(() => {
		socket.emit('reply', { postId: 'first' });
		socket.emit('push');
	});
	await advanceTime();
}

async function setForeground(isForeground) {
	act(() => focusManager.setFocused(isForeground));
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
		expect(screen.getByText('2 conversations')).toBeOnTheScreen();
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

	it('notifies of a reply to the open thread only while the app is in the background', async () => {
		notificationCenter.isAuthorized = true;
		const { routes, inboxItems, addReply } = createThreadServer({ isFollowing: true });
		await renderApp({ path: '/threads/first', routes });

		await setForeground(false);
		addReply('background');
		await emitReplyEvents();
		expect([inboxItems.length, notificationCenter.displayed.size]).toEqual([1, 1]);
		await setForeground(true);
		expect([inboxItems.length, notificationCenter.displayed.size]).toEqual([0, 0]);

		addReply('foreground');
		await emitReplyEvents();
		expect(screen.getByText('Text of foreground')).toBeOnTheScreen();
		expect(inboxItems).toEqual([]);
		expect(fakeNotifeeModule.displayNotification).toHaveBeenCalledTimes(1);
	});

	it('marks the Inbox items of an unfollowed thread as read', async () => {
		const { routes, inboxItems, addReply } = createThreadServer({ isFollowing: false });
		addReply('unread');
		await renderApp({ path: '/threads/first', routes });
		expect(inboxItems).toEqual([]);
	});
});
