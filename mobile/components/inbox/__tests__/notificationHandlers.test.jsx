import notifee, { EventType } from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createTestServices } from '@/testing/createTestServices';
import { notificationCenter } from '@/testing/fakeNotifeeModule';
import { advanceTime, renderApp } from '@/testing/renderApp';

const THREAD_ID = '0b0f5c1e-6f0a-4c53-9d58-3f3c1f0f7a11';
const REPLY_MESSAGE = {
	id: 'message',
	title: 'New reply',
	body: 'Text',
	data: { threadId: THREAD_ID, notificationId: 'reply' },
};
const CHECK_IN_NOTIFICATION = { id: 'check-in', data: { checkInDate: '2020-01-01' } };

const queryButton = (name) => screen.queryByRole('button', { name });

describe('registerNotificationHandlers', () => {
	it('opens the thread of the notification that launched the app, above Home', async () => {
		notificationCenter.initialPress = { notification: REPLY_MESSAGE };
		const getThread = jest.fn(() => ({ status: 404, body: { error: { code: 'not_found' } } }));
		await renderApp({ routes: { [`GET /posts/${THREAD_ID}`]: getThread } });
		await advanceTime();
		expect(getThread).toHaveBeenCalled();
		expect(screen.getByText('This is no longer available')).toBeOnTheScreen();

		act(() => router.back());
		await advanceTime();
		expect(queryButton('Log attack')).toBeOnTheScreen();
	});

	it.each(['onForegroundEvent', 'onBackgroundEvent'])(
		'opens a check-in once for a press that %s reports twice',
		async (methodName) => {
			const subscribe = jest.spyOn(notifee, methodName);
			await renderApp();
			async function emitEvent(type) {
				const [handleEvent] = subscribe.mock.lastCall;
				await act(() => handleEvent({ type, detail: { notification: CHECK_IN_NOTIFICATION } }));
				await advanceTime();
			}
			const queryQuestion = () => screen.queryByText('How is your day going?');

			await emitEvent(EventType.DELIVERED);
			expect(queryQuestion()).toBeNull();
			await emitEvent(EventType.PRESS);
			expect(queryQuestion()).toBeOnTheScreen();

			act(() => router.back());
			await emitEvent(EventType.PRESS);
			expect(queryQuestion()).toBeNull();
		},
	);

	it('syncs and shows messages in the background task, on the open connection', async () => {
		notificationCenter.isAuthorized = true;
		const services = createTestServices();
		const openConnection = jest.spyOn(services.sqlite, 'openConnection');
		const routes = { 'GET /push-messages': () => ({ body: { items: [REPLY_MESSAGE] } }) };
		const { user } = await renderApp({ services, routes });
		expect(notificationCenter.displayed.size).toBe(0);

		user.migraineMode = true;
		const [, runTask] = defineTask.mock.lastCall;
		await act(runTask);
		expect([...notificationCenter.displayed.values()]).toMatchObject([
			Platform.select({
				ios: { ios: { interruptionLevel: 'passive' } },
				android: { android: { channelId: 'repliesSilent', smallIcon: 'notification_icon' } },
			}),
		]);
		expect(openConnection).toHaveBeenCalledTimes(1);
	});
});
