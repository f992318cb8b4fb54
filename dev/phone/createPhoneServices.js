import { isRunningInExpoGo } from 'expo';
import { createDeviceServices } from '@/device/createDeviceServices';
import { API_PORT } from '../ports';
import { DEV_POSITION } from '../position';
import { notificationServices } from './notificationServices';

/**
 * Creates the real adapters, pointed at the dev server on the computer that runs Metro.
 *
 * @returns {object}
 */
export function createPhoneServices() {
	const services = createDeviceServices({
		// @expo/metro-runtime sets `location` to Metro's address, in Expo Go and in a debug build.
		apiUrl: `http://${window.location.hostname}:${API_PORT}`,
		...(isRunningInExpoGo() && { notificationServices }),
	});
	return {
		...services,
		location: { ...services.location, getPosition: async () => DEV_POSITION },
	};
}
