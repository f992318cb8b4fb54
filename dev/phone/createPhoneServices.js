import Constants from 'expo-constants';
import { createDeviceServices } from '@/device/createDeviceServices';
import { API_PORT } from '../ports';

/**
 * Creates the real adapters, pointed at the dev server on the computer that runs Metro.
 *
 * @returns {object}
 */
export function createPhoneServices() {
	const [hostname] = Constants.expoConfig.hostUri.split(':');
	return createDeviceServices({ apiUrl: `http://${hostname}:${API_PORT}` });
}
