import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createEmptyDatabase,
	createTestRecords,
	sendPush,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { startDatabaseProxy } from '../../testing/startDatabaseProxy.js';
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
});
