import { createMemorySyncServer } from '@fernshade/dev/sync/memorySyncServer';
import { startPostgresSyncServer } from './startPostgresSyncServer';

/**
 * Defines the same tests for the in-memory server and for the real server on PostgreSQL.
 *
 * @param {(getServer: () => object, serverType: 'memory' | 'postgres') => void} defineTests -
 *   `getServer` returns a new in-memory server, or the PostgreSQL server that the suite shares.
 * @param {object} [memoryServerLimits]
 * @returns {void}
 */
export function describeEachServer(defineTests, memoryServerLimits) {
	describe('in-memory server', () => {
		defineTests(() => createMemorySyncServer(memoryServerLimits), 'memory');
	});

	describe('PostgreSQL server', () => {
		let server;
		beforeAll(async () => {
			server = await startPostgresSyncServer();
		});
		afterAll(() => server.close());
		defineTests(() => server, 'postgres');
	});
}
