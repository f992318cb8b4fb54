import { focusManager } from '@tanstack/react-query';
import { QUERY_KEYS } from '@/api/queryKeys';
import { logFailure } from '@/lib/logFailure';
import { createTaskQueue } from '@/lib/taskQueue';
import { createCheckInScheduler } from './checkInScheduler';
import { createPermissionStore } from './permissionStore';
import { createPushReceiver } from './pushReceiver';

// The Inbox still holds the item and the next run tries again, so the member has nothing to act on.
function logUpdateFailure(error) {
	if (error.code === 'unreachable' || error.status === 401) return;
	logFailure('Updating notifications', error);
}

/**
 * Starts keeping the device's notifications and the Inbox up to date for one account. No returned
 * function rejects. Once `stop` resolves, no further notification is shown or scheduled.
 *
 * @param {object} services
 * @param {{ apiClient: object, database: object, profileStore: object, queryClient: object,
 *   socket: object, trackingStore: object }} account
 * @returns {{ permissionStore: object, refreshNotifications: () => Promise<void>,
 *   suppressReplies: (threadId: string) => () => void,
 *   dismissReplies: (threadId?: string) => Promise<void>, stop: () => Promise<void> }}
 */
export function startNotifier(services, account) {
	const { backgroundTask, clock, generateUuid, notifications } = services;
	const { apiClient, database, profileStore, queryClient, socket, trackingStore } = account;
	const permissionStore = createPermissionStore({ notifications, database });
	const pushReceiver = createPushReceiver({ notifications, generateUuid, apiClient, database });
	const scheduleCheckIns = createCheckInScheduler({ notifications, clock, database });
	const enqueue = createTaskQueue();
	const suppressedThreadIds = new Set();
	let isStopped = false;

	const getDeliveryState = () => ({
		isPermitted: permissionStore.getState().status === 'granted',
		isSilent: profileStore.getState().profile.migraineMode,
	});

	/** Serializes changes to the device. Requests stay outside, so a slow server delays none. */
	const enqueueUpdate = (update) => enqueue(() => isStopped || update()).catch(logUpdateFailure);
	const refreshPermission = () => enqueueUpdate(permissionStore.getState().refreshStatus);
	const updateCheckIns = () => enqueueUpdate(() => scheduleCheckIns(getDeliveryState()));

	async function reloadInbox() {
		const filters = { queryKey: QUERY_KEYS.notifications };
		// Invalidation alone reuses a first request in flight, whose response may lack the reply.
		await queryClient.cancelQueries(filters);
		await queryClient.invalidateQueries(filters);
	}

	/** Also collects without permission, so that granting it later shows no old messages. */
	async function receivePushMessages() {
		const messages = await pushReceiver.collectMessages().catch(logUpdateFailure);
		if (!messages) return;
		const shownMessages = messages.filter(({ data }) => !suppressedThreadIds.has(data.threadId));
		await enqueueUpdate(() => pushReceiver.displayMessages(shownMessages, getDeliveryState()));
	}

	/** Drops a thread's push messages until the returned function is called. */
	function suppressReplies(threadId) {
		suppressedThreadIds.add(threadId);
		return () => void suppressedThreadIds.delete(threadId);
	}

	async function refreshNotifications() {
		if (isStopped) return;
		await Promise.all([refreshPermission(), updateCheckIns(), receivePushMessages()]);
	}

	function handleConnect() {
		reloadInbox();
		receivePushMessages();
		pushReceiver.registerDevice().catch(logUpdateFailure);
	}

	function handlePermissionChange({ status }, previous) {
		if (status === previous.status) return;
		updateCheckIns();
		enqueueUpdate(() => backgroundTask.setEnabled(status === 'granted'));
	}

	function handleProfileChange({ profile }, previous) {
		if (profile.migraineMode !== previous.profile.migraineMode) updateCheckIns();
	}

	socket.on('connect', handleConnect).on('reply', reloadInbox).on('push', receivePushMessages);
	const unsubscribers = [
		trackingStore.subscribe(updateCheckIns),
		profileStore.subscribe(handleProfileChange),
		permissionStore.subscribe(handlePermissionChange),
		focusManager.subscribe((isFocused) => isFocused && refreshNotifications()),
	];
	refreshPermission();

	async function stop() {
		isStopped = true;
		for (const unsubscribe of unsubscribers) unsubscribe();
		await enqueue(() => backgroundTask.setEnabled(false)).catch(logUpdateFailure);
	}

	return {
		permissionStore,
		refreshNotifications,
		suppressReplies,
		dismissReplies: (threadId) => enqueueUpdate(() => pushReceiver.dismissMessages(threadId)),
		stop,
	};
}
