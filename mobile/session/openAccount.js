import { createApiClient } from '@/api/client';
import { connectSocket } from '@/api/socket';
import { pullRecords, pushRecords } from '@/api/sync';
import { createTrackingStore } from '@/database/trackingStore';
import { logFailure } from '@/lib/logFailure';
import { createQueryClient, invalidateTrackingQueries } from '@/lib/queryClient';
import { persistPagedQueries } from '@/lib/queryPersistence';
import { startNotifier } from '@/notifications/notifier';
import { loadProfileStore } from '@/stores/profileStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { openAccountDatabase } from './accountDatabase';
import { subscribeToResume, subscribeToSocket } from './syncTriggers';

/**
 * Opens everything that belongs to one signed-in member and starts syncing in the background.
 *
 * @param {object} services
 * @param {{ userId: string, token: string, user?: object, onUnauthorized: Function }} session
 * @returns {Promise<{ userId: string, apiClient: object, database: object, notifier: object,
 *   profileStore: object, queryClient: object, socket: object, syncEngine: object,
 *   trackingStore: object, close: Function }>}
 */
export async function openAccount(services, { userId, token, user, onUnauthorized }) {
	const { apiUrl, clock, generateUuid, sqlite } = services;
	const database = await openAccountDatabase(sqlite, userId);
	const apiClient = createApiClient({ apiUrl, token, onUnauthorized });
	const profileStore = await loadProfileStore({ database, apiClient, user }).catch(
		async (error) => {
			await database.close();
			throw error;
		},
	);
	const trackingStore = createTrackingStore({ database, clock, generateUuid });
	const queryClient = createQueryClient();
	const syncEngine = createSyncEngine({
		database,
		trackingStore,
		clock,
		syncProfile: profileStore.getState().syncProfile,
		syncApi: {
			pushRecords: (records) => pushRecords(apiClient, records),
			pullRecords: (cursor) => pullRecords(apiClient, cursor),
		},
	});

	const socket = connectSocket({ apiUrl, token });
	const unsubscribers = [
		trackingStore.subscribe(() => invalidateTrackingQueries(queryClient)),
		persistPagedQueries({ queryClient, database }),
		subscribeToResume(syncEngine.requestSync),
		subscribeToSocket(socket, syncEngine.requestSync),
		profileStore.subscribe(({ pendingChanges }) => pendingChanges && syncEngine.requestSync()),
	];
	syncEngine.start();
	const notifier = startNotifier(services, {
		apiClient,
		database,
		profileStore,
		queryClient,
		socket,
		trackingStore,
	});
	services.files
		.deleteTemporaryFiles()
		.catch((error) => logFailure('Deleting temporary files', error));

	async function close() {
		for (const unsubscribe of unsubscribers) unsubscribe();
		syncEngine.stop();
		socket.disconnect();
		queryClient.clear();
		await notifier.stop();
		await database.close();
	}

	return {
		userId,
		apiClient,
		database,
		notifier,
		profileStore,
		queryClient,
		socket,
		syncEngine,
		trackingStore,
		close,
	};
}
