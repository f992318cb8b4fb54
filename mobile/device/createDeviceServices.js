import { files } from './files';
import { haptics } from './haptics';
import { getLocale } from './locale';
import { location } from './location';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';
import { systemUi } from './systemUi';
import TimePicker from './TimePicker';
import { generateUuid } from './uuid';

/**
 * Assembles the phone's adapters, the argument of `createAppRoot`.
 *
 * @param {{ apiUrl: string }} options
 * @returns {object}
 */
export function createDeviceServices({ apiUrl }) {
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
		secureStorage,
		sqlite,
		systemUi,
		TimePicker,
	};
}
