import { createMemorySyncServer } from '@fernshade/dev/sync/memorySyncServer';
import { createTestDevice } from './createTestDevice';
import { createTestSyncApi } from './createTestSyncApi';

/**
 * Creates a synced device on the in-memory server. The device's `syncApi` consists of Jest mocks
 * that forward to `serverApi`, which also serves as a second device.
 *
 * @param {{ limits?: object }} [options] - Server limits; other keys go to `createTestDevice`.
 * @returns {Promise<{ device: object, server: object, serverApi: object, syncApi: object }>}
 */
export async function createSyncFixture({ limits, ...deviceOptions } = {}) {
	const server = createMemorySyncServer(limits);
	const serverApi = createTestSyncApi(server, server.createAccount());
	const syncApi = {
		pushRecords: jest.fn(serverApi.pushRecords),
		pullRecords: jest.fn(serverApi.pullRecords),
	};
	const device = await createTestDevice({ syncApi, ...deviceOptions });
	syncApi.pullRecords.mockClear();
	return { device, server, serverApi, syncApi };
}
