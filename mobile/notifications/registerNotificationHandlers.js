import { createStore } from 'zustand/vanilla';
import { getNotificationHref } from './notificationContent';

/** Holds the route of a pressed notification until the navigator has mounted and opens it. */
export const pendingRouteStore = createStore(() => ({ href: null }));

/**
 * Registers what the operating system calls without a screen: presses and the background task. The
 * task uses the session's account, so it shares the app's one database connection.
 *
 * @param {{ notifications: object, backgroundTask: object }} services
 * @param {() => Promise<object | null>} getAccount - Resolves once the session is restored.
 */
export function registerNotificationHandlers({ notifications, backgroundTask }, getAccount) {
	notifications.setPressListener((data) =>
		pendingRouteStore.setState({ href: getNotificationHref(data) }),
	);
	backgroundTask.define(async () => {
		const account = await getAccount();
		if (!account) return;
		// Another device may have changed Migraine Mode or a schedule, or logged today.
		await account.syncEngine.syncNow();
		await account.notifier.refreshNotifications();
	});
}
