import { files } from './files';
import { haptics } from './haptics';
import { getLocale } from './locale';
import { location } from './location';
import { network } from './network';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';
import { systemUi } from './systemUi';
import TimePicker from './TimePicker';
import { generateUuid } from './uuid';

// Importing Notifee throws without its native module, so it must not load when stand-ins are passed.
const loadNotificationServices = () => ({
	backgroundTask: require('./backgroundTask').backgroundTask,
	notifications: require('./notifications').notifications,
});

/**
 * Assembles the phone's adapters, the argument of `createAppRoot`.
 *
 * @param {{ apiUrl: string, notificationServices?: object }} options
 * @returns {object}
 */
export function createDeviceServices({
	apiUrl,
	notificationServices = loadNotificationServices(),
}) {
	if (!apiUrl) throw new Error('apiUrl is required: set EXPO_PUBLIC_API_URL when bundling');
	return {
		apiUrl,
		clock: Date,
		files,
		generateUuid,
		getLocale,
		haptics,
		location,
		network,
		...notificationServices,
		printer,
		secureStorage,
		sqlite,
		systemUi,
		TimePicker,
	};
}
