import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import express from 'express';
import { createErrorHandler } from '../../http/errorHandler.js';
import { createHealthRouter, HEALTH_QUERY_TIMEOUT_MS } from '../../http/healthRouter.js';
import { createLogger } from '../../logging/createLogger.js';
import {
	assertErrorResponse,
	createEmptyDatabase,
	createTestClient,
	createTestRecords,
	sendPush,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { startDatabaseProxy } from '../../testing/startDatabaseProxy.js';
import { connectDatabase, QUERY_TIMEOUT_MS } from '../connection.js';
import { isDatabaseUnavailable } from '../isDatabaseUnavailable.js';

describe('connectDatabase', () => {
	let testDatabase;
	let proxy;
	let server;

	before(async () => {
		testDatabase = await createEmptyDatabase();
		proxy = await startDatabaseProxy(testDatabase.databaseUrl);
		server = await startTestServer({ databaseUrl: proxy.databaseUrl });
	});
	after(() => server.close().then(proxy.close).then(testDatabase.drop));

	it('answers 503 during an outage, then recovers requests and events without a restart', async (context) => {
		const secondServer = await startTestServer({ databaseUrl: testDatabase.databaseUrl });
		context.after(secondServer.close);
		const member = await server.signIn();
		const records = createTestRecords(1);
		const reason = waitForEvent(await member.connectSocket(), 'disconnect');

		proxy.setAvailability(false);
		for (const response of [
			await server.client.get('/health'),
			await server.client.post('/auth/code', { email: member.email }),
			await member.post('/sync/push', { records }),
		]) {
			assertErrorResponse(response, 503, 'service_unavailable');
		}
		await assert.rejects(member.connectSocket(), { data: { code: 'service_unavailable' } });

		proxy.setAvailability(true);
		assert.equal((await server.client.get('/health')).status, 200);
		assert.equal(await reason, 'transport close');
		const syncEvent = waitForEvent(await member.connectSocket(), 'sync');
		await sendPush(await secondServer.signIn({ email: member.email }), records);
		assert.deepEqual(await syncEvent, {});
	});

	it('releases a connection that fails at the start or in the middle of a transaction', async () => {
		const { database } = server;
		async function runFailingQuery(transaction) {
			proxy.setAvailability(false);
			await transaction.execute('select 1');
		}

		for (const shouldFailBegin of [true, false]) {
			await database.execute('select 1');
			const releaseArguments = [];
			database.$client.on('release', (shouldDestroy) => releaseArguments.push(shouldDestroy));
			proxy.setAvailability(!shouldFailBegin);
			await assert.rejects(database.transaction(runFailingQuery), isDatabaseUnavailable);
			assert.ok(releaseArguments.includes(true));
			proxy.setAvailability(true);
		}
	});

	it('limits lock waits and idle transactions, and treats a lock timeout as an outage', async () => {
		const { database } = server;
		const { rows } = await database.execute(`select current_setting('lock_timeout') as lock,
			current_setting('idle_in_transaction_session_timeout') as idle`);
		assert.deepEqual(rows, [{ lock: '8s', idle: '30s' }]);

		const acquireLock = (transaction) =>
			transaction.execute('set local lock_timeout = 1; select pg_advisory_xact_lock(1)');
		await database.transaction(async (transaction) => {
			await acquireLock(transaction);
			await assert.rejects(database.transaction(acquireLock), isDatabaseUnavailable);
		});
	});
});

describe('connectDatabase with a connection that hangs', () => {
	it('times out a query and GET /health, and replaces the connection', async (context) => {
		const testDatabase = await createEmptyDatabase();
		const proxy = await startDatabaseProxy(testDatabase.databaseUrl);
		const logger = createLogger({ level: 'silent' });
		const database = connectDatabase(proxy.databaseUrl, { logger });
		// A whole server would send the Socket.IO adapter's periodic queries through the proxy too.
		const httpServer = express()
			.use(createHealthRouter({ database }), createErrorHandler({ logger }))
			.listen(0, '127.0.0.1');
		await once(httpServer, 'listening');
		const client = createTestClient(`http://127.0.0.1:${httpServer.address().port}`);
		context.after(() => {
			httpServer.close();
			return database.$client.end().then(proxy.close).then(testDatabase.drop);
		});

		const { timers } = context.mock;
		timers.enable({ apis: ['setTimeout'] });
		async function suspendNextQuery(durationMs) {
			await database.execute('select 1');
			proxy.suspendConnections().then(() => timers.tick(durationMs));
		}

		await suspendNextQuery(QUERY_TIMEOUT_MS);
		await assert.rejects(database.execute('select 1'), isDatabaseUnavailable);
		await suspendNextQuery(HEALTH_QUERY_TIMEOUT_MS);
		assertErrorResponse(await client.get('/health'), 503, 'service_unavailable');
		assert.equal((await client.get('/health')).status, 200);
	});
});
