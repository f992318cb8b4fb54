import { showToast } from '@/stores/toastStore';
import { createNotificationServices } from '../notifications/createNotificationServices';

/** Shows the app's notifications as the browser's own, under the browser's permission. */
export const notificationServices = createNotificationServices({
	hasPermission: async () => Notification.permission === 'granted',
	requestPermission: async () => (await Notification.requestPermission()) === 'granted',
	openSettings: async () =>
		showToast({ message: 'In the preview, allow notifications in the browser’s site settings.' }),
	present({ id, title, body, isSilent }, onPress) {
		const notification = new Notification(title, { body, tag: id, silent: isSilent });
		notification.addEventListener('click', () => {
			window.focus();
			onPress();
		});
		return () => notification.close();
	},
});
