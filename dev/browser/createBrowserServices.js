import { network } from '@/device/network';
import { systemUi } from '@/device/systemUi';
import { API_PORT } from '../ports';
import BrowserTimePicker from './BrowserTimePicker';
import { files } from './files';
import { getLocale } from './locale';
import { browserLocation } from './location';
import { notificationServices } from './notificationServices';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';

/**
 * Creates the browser's versions of the device services. End-to-end tests and benchmarks set
 * `fernshadeApiUrl`, because their server has a random port.
 *
 * @returns {object}
 */
export function createBrowserServices() {
	return {
		apiUrl: globalThis.fernshadeApiUrl ?? `http://${location.hostname}:${API_PORT}`,
		clock: Date,
		files,
		generateUuid: () => crypto.randomUUID(),
		getLocale,
		haptics: { playConfirmation: () => window.dispatchEvent(new Event('haptic')) },
		location: browserLocation,
		network,
		...notificationServices,
		printer,
		secureStorage,
		sqlite,
		systemUi: { ...systemUi, setColorScheme },
		TimePicker: BrowserTimePicker,
	};
}

function setColorScheme(scheme) {
	document.documentElement.style.colorScheme = scheme === 'system' ? 'dark light' : scheme;
}
