import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	createTestClient,
	createTestRecord,
	sendPush,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';

let server;
let secondServer;
before(async () => {
	server = await startTestServer();
	secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
});
after(() => secondServer.close().then(server.close));

async function listEventsBeforeMarker(member, socket) {
	const marker = waitForEvent(socket, 'marker');
	server.realtime.emitToUser(member.user.id, 'marker', {});
	await marker;
	return socket.receivedEvents.map(({ event }) => event).filter((event) => event !== 'marker');
}

describe('createRealtime', () => {
	it('refuses a handshake without a valid token', async () => {
		for (const token of [undefined, 'unknown', 7, { length: 1 }]) {
			await assert.rejects(createTestClient(server.url, { token }).connectSocket(), {
				data: { code: 'unauthorized' },
			});
		}
	});

	it('delivers an event larger than a NOTIFY payload to another process', async () => {
		const member = await secondServer.signIn();
		const payload = waitForEvent(await member.connectSocket(), 'reply');
		server.realtime.emitToUser([member.user.id], 'reply', { text: 'é'.repeat(9000) });
		assert.deepEqual(await payload, { text: 'é'.repeat(9000) });
	});

	it("emits sync only to the member's other sessions, and only if a push applied a record", async () => {
		const phone = await server.signIn();
		const members = [
			phone,
			await secondServer.signIn({ email: phone.email }),
			await secondServer.signIn(),
		];
		const sockets = await Promise.all(members.map((member) => member.connectSocket()));
		const syncEvent = waitForEvent(sockets[1], 'sync');
		const record = createTestRecord();

		server.realtime.emitToUser([], 'unaddressed', {});
		await sendPush(phone, [record]);
		await syncEvent;
		await sendPush(phone, [record]);

		const events = await Promise.all(
			members.map((member, index) => listEventsBeforeMarker(member, sockets[index])),
		);
		assert.deepEqual(events, [[], ['sync'], []]);
	});
});
