import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { openDatabase } from '@/database/openDatabase';
import { selectRecords } from '@/database/recordRepository';
import { records } from '@/database/tables';
import { createTrackingStore } from '@/database/trackingStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { createSqliteConnection } from '@/testing/createSqliteConnection';
import { START_TIME } from './recordFixtures';

const DISABLED_TIMERS = { setTimeout: () => 0, clearTimeout: () => {} };

/**
 * Starts the sync engine on a SQLite database of its own and waits for its first run. Timers never
 * fire, so a later run starts only through `sync` or `restart`. Assign `beforeStatement` to
 * observe or fail SQL statements.
 *
 * @param {{ syncApi: object, clock?: object, syncProfile?: Function, timers?: object }} options -
 *   Dependencies of the engine.
 * @returns {Promise<object>}
 */
export async function createTestDevice({
	clock = { now: () => Date.parse(START_TIME) },
	...options
}) {
	const sqlite = new Database(':memory:');
	const connection = createSqliteConnection(sqlite);

	const device = {
		beforeStatement: () => {},
		getStatus: () => device.engine.statusStore.getState(),
		sync: () => device.engine.syncNow(),
		write: async (operation) => (await device.trackingStore.write(operation)).result,
		listRecords: () =>
			device.database.read((reader) => selectRecords(reader, undefined, { orderBy: [records.id] })),
		waitUntilIdle,
		restart,
		close,
	};

	async function execute(sql, params) {
		device.beforeStatement(sql);
		return connection.execute(sql, params);
	}

	function waitUntilIdle() {
		return new Promise((resolve) => {
			if (!device.getStatus().isSyncing) resolve();
			device.engine.statusStore.subscribe((status) => status.isSyncing || resolve());
		});
	}

	async function start() {
		const database = await openDatabase({ ...connection, execute });
		const trackingStore = createTrackingStore({ database, clock, generateUuid: randomUUID });
		const defaults = { syncProfile: async () => {}, timers: DISABLED_TIMERS };
		const engine = createSyncEngine({ database, trackingStore, clock, ...defaults, ...options });
		Object.assign(device, { database, trackingStore, engine });
		engine.start();
		await waitUntilIdle();
	}

	async function stop() {
		device.engine.stop();
		await device.database.close();
	}

	async function restart() {
		await stop();
		await start();
	}

	async function close() {
		await stop();
		sqlite.close();
	}

	await start();
	return device;
}
