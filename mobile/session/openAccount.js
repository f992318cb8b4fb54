import { focusManager, onlineManager } from '@tanstack/react-query';
import { createApiClient } from '@/api/client';
import { connectSocket } from '@/api/socket';
import { pullRecords, pushRecords } from '@/api/sync';
import { openDatabase } from '@/database/openDatabase';
import { createTrackingStore } from '@/database/trackingStore';
import { createQueryClient, invalidateTrackingQueries } from '@/lib/queryClient';
import { persistPagedQueries } from '@/lib/queryPersistence';
import { loadProfileStore } from '@/stores/profileStore';
import { createSyncEngine } from '@/sync/syncEngine';

/**
 * Opens everything that belongs to one signed-in member and starts syncing in the background.
 *
 * @param {object} services
 * @param {{ userId: string, token: string, user?: object, onUnauthorized: Function }} session
 * @returns {Promise<{ userId: string, apiClient: object, database: object, profileStore: object,
 *   queryClient: object, socket: object, syncEngine: object, trackingStore: object, close: Function }>}
 */
export async function openAccount(services, { userId, token, user, onUnauthorized }) {
	const { apiUrl, clock, generateUuid, sqlite } = services;
	const database = await openDatabase(await sqlite.openConnection(`${userId}.db`));
	const apiClient = createApiClient({ apiUrl, token, onUnauthorized });
	const profileStore = await loadProfileStore({ database, apiClient, user });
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
	socket.on('connect', syncEngine.requestSync).on('sync', syncEngine.requestSync);
	const unsubscribers = [
		trackingStore.subscribe(() => invalidateTrackingQueries(queryClient)),
		persistPagedQueries({ queryClient, database }),
		onlineManager.subscribe((isOnline) => isOnline && syncEngine.requestSync()),
		focusManager.subscribe((isFocused) => isFocused && syncEngine.requestSync()),
		profileStore.subscribe(({ pendingChanges }) => pendingChanges && syncEngine.requestSync()),
	];
	syncEngine.start();
	services.files.deleteTemporaryFiles().catch(console.warn);

	async function close() {
		for (const unsubscribe of unsubscribers) unsubscribe();
		syncEngine.stop();
		socket.disconnect();
		queryClient.clear();
		await database.close();
	}

	return {
		userId,
		apiClient,
		database,
		profileStore,
		queryClient,
		socket,
		syncEngine,
		trackingStore,
		close,
	};
}
