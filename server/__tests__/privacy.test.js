import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createTestClient,
	createTestRecord,
	findTablesContaining,
	pullAllPages,
	sendPush,
	startTestServer,
} from '../testing/index.js';

describe('stored and logged data', () => {
	const email = 'private.person@fernshade.test';
	const record = createTestRecord({ note: 'Zigzag aura, took sumatriptan' });
	let server;
	let member;
	let secrets;

	before(async () => {
		server = await startTestServer();
		await server.client.post('/auth/code', { email });
		const {
			body: { token },
		} = await server.client.post('/auth/session', server.mailer.findLatestCode());
		await server.client.post('/auth/code', { email });
		member = createTestClient(server.url, { token });
		await member.connectSocket();
		await sendPush(member, [record, { ...record, at: record.note }]);
		await pullAllPages(member);
		secrets = [
			'private.person',
			'127.0.0.1',
			token,
			Buffer.from(token, 'base64url').toString('hex'),
			server.mailer.findLatestCode().code,
			record.id,
			record.type,
			record.at,
			'yawning',
			'sumatriptan',
		];
	});
	after(() => server.close());

	it('has no address, token, code or health text in any table', async () => {
		for (const secret of secrets) {
			assert.deepEqual(await findTablesContaining(server.database, secret), [], secret);
		}
	});

	it('has none of them in the log, nor a URL or the parameters of a failed query', async () => {
		await member.get('/pressure?lat=52.5&lon=13.4');
		await member.get(`/posts/${record.id}`);
		await member.get(`/${email}`);
		await member.patch('/me', record.note);
		await server.database.execute(
			'alter table push_tokens add constraint failing_check check (token is null)',
		);
		const response = await member.put('/push-token', { token: '52.5\n    at sumatriptan' });
		assertErrorResponse(response, 500, 'internal_error');

		const log = server.logLines.join('');
		assert.match(log, /"route":"\/sync\/push","status":200/);
		assert.match(log, /"code":"23514","constraint":"failing_check","stack":\["at /);
		for (const secret of [...secrets, '52.5', '13.4']) assert.ok(!log.includes(secret), secret);
	});
});
