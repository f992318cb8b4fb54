import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { pushRecords } from '../../sync/pushRecords.js';
import {
	assertErrorResponse,
	createTestCommunity,
	createTestRecords,
	findTablesContaining,
	getBody,
	pullAllPages,
	sendPush,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';

let server;
before(async () => {
	server = await startTestServer();
});
after(() => server.close());

async function deleteMember(member) {
	assert.equal((await member.delete('/me', { confirmation: 'DELETE' })).status, 204);
}

describe('PATCH /me', () => {
	it('changes only the given settings', async () => {
		const member = await server.signIn();
		const expected = { ...member.user, displayName: 'Maya', textScale: 1.5 };
		assert.deepEqual(
			(await member.patch('/me', { displayName: ' Maya ', textScale: 1.5 })).body,
			expected,
		);
		assert.deepEqual((await member.patch('/me', {})).body, expected);
		assert.deepEqual(await getBody(member, '/me'), expected);
	});

	it("tells the member's other sessions to sync", async () => {
		const phone = await server.signIn();
		const tablet = await server.signIn({ email: phone.email });
		const syncEvent = waitForEvent(await tablet.connectSocket(), 'sync');
		await phone.patch('/me', { migraineMode: true });
		await syncEvent;
		assert.equal((await getBody(tablet, '/me')).migraineMode, true);
	});

	it('stores coordinates only while location is on', async () => {
		const member = await server.signIn();
		const coordinates = { locationLat: 52.5, locationLon: 13.4 };
		for (const [changes, expected] of [
			[{ locationEnabled: true, ...coordinates }, [52.5, 13.4]],
			[{ theme: 'light' }, [52.5, 13.4]],
			[{ locationEnabled: false }, [null, null]],
			[coordinates, [null, null]],
		]) {
			const { body } = await member.patch('/me', changes);
			assert.deepEqual([body.locationLat, body.locationLon], expected);
		}
	});

	it('cannot grant moderation, lift a suspension or store an invalid value', async () => {
		const member = await server.signIn({
			profile: { suspendedUntil: new Date('2027-01-01T00:00:00Z') },
		});
		const { items: spaces } = await getBody(member, '/spaces');
		for (const changes of [
			{ moderatorSpaceIds: spaces.map(({ id }) => id) },
			{ suspendedUntil: null },
			{ id: randomUUID() },
			{ authSubject: 'other' },
			{ recordCount: 0 },
			{ displayName: 'a\0b' },
			{ displayName: 'ab\uD83C' },
			{ textScale: 2.1 },
		]) {
			assertErrorResponse(
				await member.patch('/me', { theme: 'light', ...changes }),
				400,
				'invalid_request',
			);
		}
		assert.deepEqual(await getBody(member, '/me'), member.user);
	});
});

describe('GET /me/export', () => {
	it('returns the profile', async () => {
		const member = await server.signIn({ profile: { displayName: 'Maya' } });
		assert.deepEqual((await getBody(member, '/me/export')).profile, member.user);
	});
});

describe('DELETE /me', () => {
	it('requires the typed confirmation', async () => {
		const member = await server.signIn();
		for (const body of [undefined, {}, { confirmation: 'delete' }]) {
			assertErrorResponse(await member.delete('/me', body), 400, 'invalid_request');
		}
		assert.equal((await member.get('/me')).status, 200);
	});

	it("leaves the user's id in no table, and other members' records in place", async () => {
		const { moderator: member, reader, publishPost } = await createTestCommunity(server);
		const records = createTestRecords(2);
		await member.put('/push-token', { token: randomUUID() });
		const thread = await publishPost(member);
		const reply = await publishPost(reader, { parentId: thread.id });
		await publishPost(member, { parentId: thread.id, anonymous: true });
		for (const [client, post] of [
			[member, reply],
			[reader, thread],
		]) {
			await sendPush(client, records);
			await client.post(`/posts/${post.id}/save`);
			await client.post(`/posts/${post.id}/report`, { reason: 'spam' });
			await client.post(`/posts/${post.id}/block`);
		}
		await member.post(`/moderation/posts/${reply.id}/dismiss`);
		const largeEvent = waitForEvent(await member.connectSocket(), 'large');
		server.realtime.emitToUser(member.user.id, 'large', { text: 'x'.repeat(9000) });
		await largeEvent;
		await (await server.signIn({ email: member.email })).delete('/auth/session');
		const tableNames = await findTablesContaining(server.database, member.user.id);
		for (const name of [
			'tracking_records',
			'revoked_tokens',
			'socket_io_attachments',
			'posts',
			'reports',
			'blocks',
			'moderation_actions',
		]) {
			assert.ok(tableNames.includes(name), name);
		}

		await deleteMember(member);
		assert.deepEqual(await findTablesContaining(server.database, member.user.id), []);
		assert.deepEqual((await pullAllPages(reader)).records, records);
	});

	it('tells every device, also a signed-out one, and starts a new sign-in empty', async () => {
		const phone = await server.signIn();
		const { email } = phone;
		const lostPhone = await server.signIn({ email });
		await phone.delete('/auth/sessions');
		const tablet = await server.signIn({ email });
		const records = createTestRecords(1);
		await sendPush(tablet, records);
		const reason = waitForEvent(await tablet.connectSocket(), 'disconnect');

		await deleteMember(phone);
		const newMember = await server.signIn({ email });
		assert.equal(await reason, 'io server disconnect');
		for (const device of [phone, tablet, lostPhone]) {
			assertErrorResponse(await device.post('/sync/push', { records }), 401, 'account_deleted');
			await assert.rejects(device.connectSocket(), { data: { code: 'account_deleted' } });
		}
		assert.notEqual(newMember.user.id, phone.user.id);
		assert.deepEqual((await pullAllPages(newMember)).records, []);
	});

	it('keeps no record of pushes that overlap the deletion', async () => {
		const member = await server.signIn();
		async function pushUntilRefused() {
			const response = await member.post('/sync/push', { records: createTestRecords(20) });
			return response.status === 200 ? pushUntilRefused() : response;
		}
		const responses = Promise.all(Array.from({ length: 4 }, pushUntilRefused));
		await deleteMember(member);

		for (const response of await responses) assertErrorResponse(response, 401, 'account_deleted');
		await assert.rejects(pushRecords(server, member.user.id, createTestRecords(1)), {
			code: 'account_deleted',
		});
		assert.deepEqual(await findTablesContaining(server.database, member.user.id), []);
	});
});
