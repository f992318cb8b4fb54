import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DAY_MS } from '@fernshade/core/time';
import { deleteExpiredRows } from '../../jobs/deleteExpiredRows.js';
import { rateLimitCounters } from '../../rateLimit/tables.js';
import {
	assertErrorResponse,
	createTestClient,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { sessions, signInCodes } from '../tables.js';

let server;
let secondServer;
before(async () => {
	server = await startTestServer();
	secondServer = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
});
after(() => secondServer.close().then(server.close));

describe('DELETE /auth/session', () => {
	it('revokes only this token and closes its sockets on every process', async () => {
		const phone = await server.signIn();
		const tablet = await server.signIn({ email: phone.email });
		const sockets = [
			await phone.connectSocket(),
			await createTestClient(secondServer.url, phone).connectSocket(),
		];
		const reasons = Promise.all(sockets.map((socket) => waitForEvent(socket, 'disconnect')));

		assert.equal((await phone.delete('/auth/session')).status, 204);
		assert.deepEqual(await reasons, ['io server disconnect', 'io server disconnect']);
		assertErrorResponse(await phone.get('/me'), 401, 'unauthorized');
		await assert.rejects(phone.connectSocket(), { data: { code: 'unauthorized' } });
		assert.equal((await tablet.get('/me')).status, 200);
	});
});

describe('DELETE /auth/sessions', () => {
	it("revokes only the member's other tokens", async () => {
		const phone = await server.signIn();
		const tablet = await secondServer.signIn({ email: phone.email });
		const otherMember = await server.signIn();
		const reason = waitForEvent(await tablet.connectSocket(), 'disconnect');

		assert.equal((await phone.delete('/auth/sessions')).status, 204);
		assert.equal(await reason, 'io server disconnect');
		assertErrorResponse(await tablet.get('/me'), 401, 'unauthorized');
		assert.equal((await phone.get('/me')).status, 200);
		assert.equal((await otherMember.get('/me')).status, 200);
	});

	it('closes no socket when there is no other token', async () => {
		const member = await server.signIn();
		const socket = await member.connectSocket();
		const outcome = Promise.race([
			waitForEvent(socket, 'disconnect'),
			waitForEvent(socket, 'marker'),
		]);
		await member.delete('/auth/sessions');
		server.realtime.emitToUser(member.user.id, 'marker', 'connected');
		assert.equal(await outcome, 'connected');
	});
});

describe('authenticateToken', () => {
	it('expires a session 180 days after its last use', async () => {
		const member = await server.signIn();
		for (const [idleMs, expectedStatus] of [
			[180 * DAY_MS - 1, 200],
			[180 * DAY_MS - 1, 200],
			[180 * DAY_MS, 401],
		]) {
			server.clock.advanceTime(idleMs);
			assert.equal((await member.get('/me')).status, expectedStatus);
		}
	});
});

describe('deleteExpiredRows', () => {
	it('deletes expired codes, sessions and counters, and keeps live ones', async () => {
		for (const email of ['expired@fernshade.test', 'live@fernshade.test']) {
			server.clock.advanceTime(180 * DAY_MS);
			await server.signIn({ email });
			await server.client.post('/auth/code', { email });
		}
		await deleteExpiredRows(server);
		const rowCounts = await Promise.all(
			[signInCodes, sessions, rateLimitCounters].map((table) => server.database.$count(table)),
		);
		assert.deepEqual(rowCounts, [1, 1, 3]);
	});
});
