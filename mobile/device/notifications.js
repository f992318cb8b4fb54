import notifee, {
	AlarmType,
	AndroidDefaults,
	AndroidImportance,
	AuthorizationStatus,
	EventType,
	TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import COLORS from '@/constants/colors.json';

/**
 * @typedef {object} LocalNotification
 * @property {string} id - Reusing an id replaces that notification.
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data - Passed to the press listener.
 * @property {{ id: string, name: string }} channel - Its entry in Android's settings. Android fixes
 *   a channel's sound at creation, so each value of `isSilent` needs its own channel.
 * @property {boolean} isSilent - No sound, vibration or banner, and the screen stays off.
 * @property {number} [timeoutMs] - Android removes it this long after showing it. iOS cannot.
 */

/** The drawable that `plugins/withNotificationIcon` adds. */
const SMALL_ICON = 'notification_icon';

const AUDIBLE_OPTIONS = {
	channel: { importance: AndroidImportance.DEFAULT, sound: 'default' },
	android: { sound: 'default' },
	ios: { sound: 'default' },
};
const SILENT_OPTIONS = {
	channel: { importance: AndroidImportance.LOW, vibration: false },
	// Android 7 has no channels, and Notifee rejects an empty `defaults`.
	android: { importance: AndroidImportance.LOW, defaults: [AndroidDefaults.LIGHTS] },
	ios: {
		interruptionLevel: 'passive',
		foregroundPresentationOptions: { banner: false, sound: false },
	},
};

const isAuthorized = ({ authorizationStatus }) =>
	authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function prepareNotification({ channel, isSilent, timeoutMs, ...content }) {
	const options = isSilent ? SILENT_OPTIONS : AUDIBLE_OPTIONS;
	await notifee.createChannel({ ...channel, ...options.channel, lights: false });
	return {
		...content,
		ios: options.ios,
		android: {
			...options.android,
			channelId: channel.id,
			smallIcon: SMALL_ICON,
			color: COLORS.light.primary,
			pressAction: { id: 'default' },
			showTimestamp: true,
			timeoutAfter: timeoutMs,
		},
	};
}

export const notifications = {
	/** Android reports false alike before the first request and after a refusal. */
	hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),

	requestPermission: async () =>
		isAuthorized(await notifee.requestPermission({ badge: false, carPlay: false })),

	openSettings: () =>
		Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

	/** Shows a `LocalNotification` now. */
	async display(notification) {
		await notifee.displayNotification(await prepareNotification(notification));
	},

	/** Shows a `LocalNotification` once, at `epochMs`, which must be in the future. */
	async schedule(notification, epochMs) {
		await notifee.createTriggerNotification(await prepareNotification(notification), {
			type: TriggerType.TIMESTAMP,
			timestamp: epochMs,
			// An inexact alarm fires in Doze and needs no exact-alarm permission.
			alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
		});
	},

	/** Lists the ids of the scheduled and the displayed notifications. */
	async listIds() {
		const scheduledIds = await notifee.getTriggerNotificationIds();
		const displayed = await notifee.getDisplayedNotifications();
		return [...scheduledIds, ...displayed.map(({ id }) => id)];
	},

	/** Removes scheduled and displayed notifications. */
	cancel: (ids) => notifee.cancelAllNotifications(ids),
	cancelAll: () => notifee.cancelAllNotifications(),

	/**
	 * Calls `listener(data)` once for each press, including the one that launched the app. Notifee
	 * requires its background handler while the entry point is evaluated.
	 */
	async setPressListener(listener) {
		let lastPressedId;
		// A launch by a press is reported as the initial notification, as an event, or as both.
		function reportPress({ id, data }) {
			if (id === lastPressedId) return;
			lastPressedId = id;
			listener(data);
		}
		async function handleEvent({ type, detail }) {
			if (type === EventType.PRESS) reportPress(detail.notification);
		}
		notifee.onForegroundEvent(handleEvent);
		notifee.onBackgroundEvent(handleEvent);
		const initialPress = await notifee.getInitialNotification();
		if (initialPress) reportPress(initialPress.notification);
	},
};
