import { Linking } from 'react-native';
import { showToast } from '@/stores/toastStore';
import { createNotificationServices } from '../notifications/createNotificationServices';

/** Shows the app's notifications as toasts in Expo Go, which lacks Notifee's native module. */
export const notificationServices = createNotificationServices({
	hasPermission: async () => true,
	requestPermission: async () => true,
	openSettings: () => Linking.openSettings(),
	present({ title, body }, onPress) {
		showToast({ message: `${title}: ${body}`, action: { label: 'Open', onPress } });
	},
});
