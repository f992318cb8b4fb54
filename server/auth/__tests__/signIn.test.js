import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { HOUR_MS, MINUTE_MS } from '@fernshade/core/time';
import {
	assertErrorResponse,
	createTestClient,
	getBody,
	startTestServer,
} from '../../testing/index.js';

const EMAIL = 'maya@fernshade.test';

let server;
before(async () => {
	server = await startTestServer({ config: { trustProxy: 1 } });
});
after(() => server.close());
beforeEach(() => server.clock.advanceTime(HOUR_MS));

const createClient = (ip = '192.0.2.1') =>
	createTestClient(server.url, { headers: { 'x-forwarded-for': ip } });
const requestCode = ({ email = EMAIL, ip } = {}) => createClient(ip).post('/auth/code', { email });
const submitCode = (code, { email = EMAIL, ip } = {}) =>
	createClient(ip).post('/auth/session', { email, code });
const getWrongCode = (code) => (code === '00000000' ? '00000001' : '00000000');

async function receiveCode(options) {
	assert.equal((await requestCode(options)).status, 204);
	return server.mailer.findLatestCode().code;
}

async function countStatuses(requestCount, sendRequest) {
	const responses = await Promise.all(
		Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
	);
	const countsByStatus = {};
	for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
	return countsByStatus;
}

describe('POST /auth/code', () => {
	it('answers and mails alike for known and unknown addresses', async () => {
		const outcomes = [];
		for (const email of [(await server.signIn()).email, 'stranger@fernshade.test']) {
			const { status, body } = await requestCode({ email });
			const { subject, text } = server.mailer.messages.at(-1);
			outcomes.push({ status, body, subject, text: text.replace(/\d{8}/, '') });
		}
		assert.equal(outcomes[0].status, 204);
		assert.deepEqual(outcomes[0], outcomes[1]);
	});

	it('refuses anything but one plain address', async () => {
		for (const email of [
			'',
			'maya',
			7,
			null,
			`${EMAIL}, b@fernshade.test`,
			`${EMAIL}\r\nBcc: b@fernshade.test`,
		]) {
			assertErrorResponse(await requestCode({ email }), 400, 'invalid_request');
		}
	});

	it('allows 5 codes an hour per address and IP', async () => {
		assert.deepEqual(await countStatuses(7, () => requestCode()), { 204: 5, 429: 2 });
		server.clock.advanceTime(59 * MINUTE_MS);
		const response = await requestCode();
		assertErrorResponse(response, 429, 'rate_limited');
		assert.equal(response.headers.get('retry-after'), '60');
		server.clock.advanceTime(MINUTE_MS);
		assert.equal((await requestCode()).status, 204);
	});

	it('allows 25 codes per address, without counting refused requests', async () => {
		assert.deepEqual(await countStatuses(10, () => requestCode()), { 204: 5, 429: 5 });
		const counts = await countStatuses(21, (index) => requestCode({ ip: `198.51.100.${index}` }));
		assert.deepEqual(counts, { 204: 20, 429: 1 });
	});

	it('allows 60 codes per IPv6 /64, whatever the client puts in X-Forwarded-For', async () => {
		const counts = await countStatuses(61, (index) =>
			requestCode({
				email: `${index}@fernshade.test`,
				ip: `198.51.100.${index}, 2001:db8::${index}`,
			}),
		);
		assert.deepEqual(counts, { 204: 60, 429: 1 });
	});
});

describe('POST /auth/session', () => {
	it('creates one account for every spelling of an address', async () => {
		const first = await submitCode(await receiveCode({ email: '  Maya@Fernshade.TEST ' }));
		const second = await submitCode((await receiveCode()).replace(/\d{4}/, '$& '), {
			email: 'MAYA@fernshade.test',
		});
		assert.deepEqual(first.body.user, {
			...DEFAULT_PROFILE,
			id: second.body.user.id,
			createdAt: new Date(server.clock.now()).toISOString(),
			suspendedUntil: null,
			moderatorSpaceIds: [],
			supportEmail: 'support@fernshade.test',
		});
		assert.notEqual(first.body.token, second.body.token);
		assert.equal(Buffer.from(first.body.token, 'base64url').length, 32);
		assert.deepEqual(
			await getBody(createTestClient(server.url, first.body), '/me'),
			first.body.user,
		);
	});

	it('accepts a code once, also in parallel requests', async () => {
		const code = await receiveCode();
		assert.deepEqual(await countStatuses(4, () => submitCode(code)), { 200: 1, 400: 3 });
	});

	it('accepts only the latest code, and only for its address', async () => {
		const replacedCode = await receiveCode();
		const code = await receiveCode();
		assertErrorResponse(await submitCode(replacedCode), 400, 'invalid_code');
		assertErrorResponse(
			await submitCode(code, { email: 'other@fernshade.test' }),
			400,
			'invalid_code',
		);
		assert.equal((await submitCode(code)).status, 200);
	});

	it('accepts a code for 10 minutes', async () => {
		for (const [ageMs, expectedStatus] of [
			[10 * MINUTE_MS - 1, 200],
			[10 * MINUTE_MS, 400],
		]) {
			const code = await receiveCode();
			server.clock.advanceTime(ageMs);
			assert.equal((await submitCode(code)).status, expectedStatus);
		}
	});

	it('allows 10 failures per address and IP, which a new code does not reset', async () => {
		assert.equal((await submitCode(await receiveCode())).status, 200);
		const wrongCode = getWrongCode(await receiveCode());
		assert.deepEqual(await countStatuses(13, () => submitCode(wrongCode)), { 400: 10, 429: 3 });
		const code = await receiveCode();
		assertErrorResponse(await submitCode(code), 429, 'rate_limited');
		assert.equal((await submitCode(code, { ip: '192.0.2.2' })).status, 200);
	});

	it('allows 50 failures per address', async () => {
		const wrongCode = getWrongCode(await receiveCode());
		const counts = await countStatuses(52, (index) =>
			submitCode(wrongCode, { ip: `198.51.100.${index}` }),
		);
		assert.deepEqual(counts, { 400: 50, 429: 2 });
	});
});
