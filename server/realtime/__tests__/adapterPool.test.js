import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { connectDatabase, QUERY_TIMEOUT_MS } from '../../database/connection.js';
import { createLogger } from '../../logging/createLogger.js';
import { startDatabaseProxy } from '../../testing/startDatabaseProxy.js';
import { createEmptyDatabase } from '../../testing/testDatabase.js';
import { AdapterPool, HEARTBEAT_INTERVAL_MS } from '../adapterPool.js';

describe('AdapterPool', () => {
	const logger = createLogger({ level: 'silent' });
	let testDatabase;
	let proxy;

	before(async () => {
		testDatabase = await createEmptyDatabase();
		proxy = await startDatabaseProxy(testDatabase.databaseUrl);
	});
	after(() => {
		proxy.close();
		return testDatabase.drop();
	});

	// The adapter opens a new connection after each `end` event.
	async function connectListener() {
		const pool = new AdapterPool(connectDatabase(proxy.databaseUrl, { logger }).$client, logger);
		const client = await pool.connect();
		return { pool, client, endEvent: new Promise((resolve) => client.on('end', resolve)) };
	}

	it('ends a connection whose LISTEN fails, without rejecting or emitting listening', async ({
		mock,
	}) => {
		const { pool, client, endEvent } = await connectListener();
		const handleListening = mock.fn();
		pool.on('listening', handleListening);

		await assert.doesNotReject(client.query('listen'));
		await endEvent;
		assert.equal(handleListening.mock.callCount(), 0);
		await pool.close();
	});

	it('ends a connection that hangs', async ({ mock }) => {
		mock.timers.enable({ apis: ['setInterval', 'setTimeout'] });
		const logWarning = mock.method(logger, 'warn');
		const { pool, endEvent } = await connectListener();

		const heartbeat = proxy.suspendConnections();
		mock.timers.tick(HEARTBEAT_INTERVAL_MS);
		await heartbeat;
		mock.timers.tick(QUERY_TIMEOUT_MS);
		await endEvent;
		assert.equal(logWarning.mock.calls[0].arguments[0].error.message, 'Query read timeout');
		await pool.close();
	});
});
