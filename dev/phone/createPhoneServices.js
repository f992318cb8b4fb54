import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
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
	const [hostname] = Constants.expoConfig.hostUri.split(':');
	const services = createDeviceServices({
		apiUrl: `http://${hostname}:${API_PORT}`,
		...(isRunningInExpoGo() && { notificationServices }),
	});
	return {
		...services,
		location: { ...services.location, getPosition: async () => DEV_POSITION },
	};
}
