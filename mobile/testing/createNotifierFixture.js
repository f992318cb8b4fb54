import { EventEmitter } from 'node:events';
import { createApiClient } from '@/api/client';
import { openDatabase } from '@/database/openDatabase';
import { upsertRecords } from '@/database/recordRows';
import { createTrackingStore } from '@/database/trackingStore';
import { initializeI18n } from '@/lib/i18n';
import { createQueryClient } from '@/lib/queryClient';
import { startNotifier } from '@/notifications/notifier';
import { loadProfileStore } from '@/stores/profileStore';
import { createSqliteConnection } from './createSqliteConnection';
import { createTestServices } from './createTestServices';
import { notificationCenter } from './fakeNotifeeModule';
import { installApiAdapter } from './installApiAdapter';
import { setTimeZone } from './setTimeZone';

/** Lets the notifier finish its pending work without moving the clock. */
export const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);

/**
 * Starts a notifier on the Notifee adapter, in Berlin and on fake timers.
 *
 * @param {{ now?: string, records?: object[], isAuthorized?: boolean,
 *   handleRequest?: Function }} [options] - `now` defaults to a Monday noon.
 * @returns {Promise<object>}
 */
export async function createNotifierFixture({
	now = '2026-06-15T12:00:00+02:00',
	records = [],
	isAuthorized = true,
	handleRequest = () => null,
} = {}) {
	setTimeZone('Europe/Berlin');
	jest.useFakeTimers({ now: Date.parse(now) });
	initializeI18n();
	installApiAdapter(handleRequest);
	notificationCenter.isAuthorized = isAuthorized;

	const services = createTestServices();
	const database = await openDatabase(createSqliteConnection());
	const account = {
		database,
		apiClient: createApiClient(services),
		profileStore: await loadProfileStore({ database, user: { migraineMode: false } }),
		queryClient: createQueryClient(),
		socket: new EventEmitter(),
		trackingStore: createTrackingStore({ ...services, database }),
	};
	const notifier = startNotifier(services, account);

	/** Stores records as a pull does. */
	async function receiveRecords(pulledRecords) {
		await database.transaction((transaction) => upsertRecords(transaction, pulledRecords));
		account.trackingStore.notify('remote');
		await waitUntilIdle();
	}

	await receiveRecords(records);
	return { services, account, notifier, receiveRecords };
}
