import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { createNotifierFixture, waitUntilIdle } from '@/testing/createNotifierFixture';
import { fakeNotifeeModule, notificationCenter } from '@/testing/fakeNotifeeModule';
import { startNotifier } from '../notifier';

const listDisplayedThreadIds = () =>
	[...notificationCenter.displayed.values()].map(({ data }) => data.threadId);

async function createPushFixture(options) {
	const messages = [];
	const tokens = [];
	const fixture = await createNotifierFixture({
		...options,
		handleRequest({ url, body }) {
			if (url === '/push-messages') return { body: { items: messages.splice(0) } };
			tokens.push(body.token);
			return { status: 204 };
		},
	});
	async function emitEvent(event, threadId) {
		if (threadId)
			messages.push({
				id: `message-${threadId}`,
				title: 'New reply',
				body: 'Text',
				data: { threadId },
			});
		fixture.account.socket.emit(event);
		await waitUntilIdle();
	}
	return { ...fixture, tokens, emitEvent };
}

beforeEach(() => jest.clearAllMocks());

describe('startNotifier', () => {
	it('shows each collected message once, and removes those of a read thread', async () => {
		const { notifier, emitEvent } = await createPushFixture();
		await emitEvent('connect', 'first');
		await emitEvent('push', 'second');
		await notifier.refreshNotifications();
		expect(fakeNotifeeModule.displayNotification).toHaveBeenCalledTimes(2);

		await notifier.dismissReplies('first');
		expect(listDisplayedThreadIds()).toEqual(['second']);
	});

	it('registers the same device token once per start', async () => {
		const { services, account, tokens, emitEvent } = await createPushFixture();
		await emitEvent('connect');
		startNotifier(services, account);
		await emitEvent('connect');
		expect(tokens).toEqual([expect.any(String), tokens[0]]);
	});

	it('never prompts by itself, and drops the messages that arrive without permission', async () => {
		const { notifier, emitEvent } = await createPushFixture({ isAuthorized: false });
		const { getState } = notifier.permissionStore;
		await emitEvent('push', 'first');
		expect(fakeNotifeeModule.requestPermission).not.toHaveBeenCalled();
		expect(getState().status).toBe('undetermined');

		notificationCenter.willGrant = false;
		await getState().requestPermission();
		expect(getState().status).toBe('denied');
		expect(registerTaskAsync).not.toHaveBeenCalled();

		notificationCenter.isAuthorized = true;
		await notifier.refreshNotifications();
		await emitEvent('push', 'second');
		expect(listDisplayedThreadIds()).toEqual(['second']);
	});

	it('keeps the background task registered until it stops', async () => {
		const { notifier } = await createPushFixture();
		expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
		expect(unregisterTaskAsync).not.toHaveBeenCalled();
		await notifier.stop();
		expect(unregisterTaskAsync).toHaveBeenCalledWith(registerTaskAsync.mock.calls[0][0]);
	});
});
