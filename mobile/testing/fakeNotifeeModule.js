// Replaces only Notifee's native module, so its JavaScript validates every call as on a phone.

/** What the operating system holds. `willGrant` is the member's answer to the permission prompt. */
export const notificationCenter = {};

beforeEach(() => {
	Object.assign(notificationCenter, {
		isAuthorized: false,
		willGrant: true,
		initialPress: null,
		channels: new Map(),
		displayed: new Map(),
		triggers: new Map(),
	});
});

const getSettings = async () => ({ authorizationStatus: Number(notificationCenter.isAuthorized) });

async function cancelNotifications(ids) {
	for (const id of ids) {
		notificationCenter.displayed.delete(id);
		notificationCenter.triggers.delete(id);
	}
}

export const fakeNotifeeModule = {
	ANDROID_API_LEVEL: 36,
	addListener() {},
	removeListeners() {},
	getNotificationSettings: getSettings,
	requestPermission: jest.fn(() => {
		notificationCenter.isAuthorized ||= notificationCenter.willGrant;
		return getSettings();
	}),
	openNotificationSettings: jest.fn(async () => {}),
	createChannel: async (channel) => void notificationCenter.channels.set(channel.id, channel),
	displayNotification: jest.fn(async (notification) => {
		notificationCenter.displayed.set(notification.id, notification);
	}),
	createTriggerNotification: jest.fn(async (notification, trigger) => {
		notificationCenter.triggers.set(notification.id, { notification, trigger });
	}),
	getTriggerNotificationIds: async () => [...notificationCenter.triggers.keys()],
	getDisplayedNotifications: async () =>
		[...notificationCenter.displayed].map(([id, notification]) => ({ id, notification })),
	getInitialNotification: async () => notificationCenter.initialPress,
	cancelAllNotificationsWithIds: cancelNotifications,
	cancelAllNotifications: () =>
		cancelNotifications([
			...notificationCenter.displayed.keys(),
			...notificationCenter.triggers.keys(),
		]),
};
