import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { createDeviceServices } from '@/device/createDeviceServices';
import { createSqliteConnection } from './createSqliteConnection';

/**
 * Creates the production services with in-memory versions of those that keep state on a device.
 * Passing the same object to `renderApp` again simulates a restart.
 *
 * @param {object} [overrides]
 * @returns {object}
 */
export function createTestServices(overrides) {
	const secrets = new Map();
	const databases = new Map();
	return {
		...createDeviceServices({ apiUrl: 'https://api.fernshade.test' }),
		generateUuid: randomUUID,
		getLocale: () => ({ regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 }),
		haptics: { playConfirmation: jest.fn() },
		network: {
			subscribe(listener) {
				listener(true);
				return () => {};
			},
		},
		secureStorage: {
			getItem: async (key) => secrets.get(key) ?? null,
			setItem: async (key, value) => void secrets.set(key, value),
			deleteItem: async (key) => void secrets.delete(key),
		},
		sqlite: {
			databases,
			async openConnection(fileName) {
				if (!databases.has(fileName)) databases.set(fileName, new Database(':memory:'));
				return createSqliteConnection(databases.get(fileName));
			},
			deleteDatabase: async (fileName) => void databases.delete(fileName),
		},
		...overrides,
	};
}
