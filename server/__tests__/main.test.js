import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createEmptyDatabase,
	createTestClient,
	createTestRecords,
	pullAllPages,
	sendPush,
	waitForEvent,
} from '../testing/index.js';
import { extractCode } from '../testing/memoryMailer.js';
import { startServerProcess } from '../testing/startServerProcess.js';
import { startSmtpServer } from '../testing/startSmtpServer.js';

describe('the production entry', () => {
	const processes = [];
	let testDatabase;
	let smtpServer;
	let client;

	async function startProcess(variables) {
		processes.push(
			await startServerProcess({
				DATABASE_URL: testDatabase.databaseUrl,
				SMTP_URL: smtpServer.smtpUrl,
				...variables,
			}),
		);
	}

	async function signIn(email) {
		assert.equal((await client.post('/auth/code', { email })).status, 204);
		const code = extractCode(smtpServer.messages.at(-1).source);
		const { status, body } = await client.post('/auth/session', { email, code });
		assert.equal(status, 200);
		return { ...body, ...createTestClient(processes[0].url, body) };
	}

	before(async () => {
		[testDatabase, smtpServer] = await Promise.all([createEmptyDatabase(), startSmtpServer()]);
		await Promise.all([startProcess(), startProcess(), startProcess()]);
		client = createTestClient(processes[0].url);
	});
	after(async () => {
		for (const { child } of processes) child.kill('SIGKILL');
		await Promise.all([testDatabase.drop(), smtpServer.close()]);
	});

	it('shares one schema and one key among processes that start together', async () => {
		const member = await signIn('shared@fernshade.test');
		for (const { url } of processes) {
			assert.deepEqual((await createTestClient(url, member).get('/me')).body, member.user);
		}
	});

	it('mails the code over SMTP, without naming a condition', async () => {
		await signIn("O'Neil+tag@Fernshade.test");
		const { recipients, source } = smtpServer.messages.at(-1);
		assert.deepEqual(recipients, ["o'neil+tag@fernshade.test"]);
		assert.match(source, /^From: Fernshade <hello@fernshade.test>/m);
		assert.doesNotMatch(source, /migraine/i);
	});

	it('has no dev route and no test login', async () => {
		const member = await signIn('year@fernshade.test');
		assertErrorResponse(await member.get('/dev/logins'), 404, 'not_found');
		assertErrorResponse(await member.get('/dev/sign-in-code'), 404, 'not_found');
		assertErrorResponse(await member.post('/dev/members', {}), 404, 'not_found');
		assert.deepEqual((await pullAllPages(member)).records, []);
	});

	it('answers 503 during an SMTP outage, which uses no quota, and recovers', async () => {
		const email = 'outage@fernshade.test';
		smtpServer.setAvailability(false);
		const responses = await Promise.all(
			Array.from({ length: 5 }, () => client.post('/auth/code', { email })),
		);
		smtpServer.setAvailability(true);
		for (const response of responses) assertErrorResponse(response, 503, 'service_unavailable');
		await signIn(email);
	});

	it('answers 400 for a refused recipient, and logs no address', async () => {
		const logEntry = processes[0].waitForLog('The SMTP server refused a recipient');
		assertErrorResponse(
			await client.post('/auth/code', { email: 'unknown@fernshade.test' }),
			400,
			'undeliverable_email',
		);
		assert.equal((await logEntry).error.responseCode, 550);
		assert.doesNotMatch(processes[0].outputLines.join(), /fernshade\.test/);
	});

	it('loses no acknowledged record, and stores no partial push, when killed', async () => {
		const { url, child, exit } = processes[1];
		const member = await signIn('killed@fernshade.test');
		const batches = [];

		async function pushUntilKilled() {
			const batch = { records: createTestRecords(100), isAcknowledged: false };
			batches.push(batch);
			await sendPush(createTestClient(url, member), batch.records);
			batch.isAcknowledged = true;
			if (batches.length >= 12) child.kill('SIGKILL');
			return pushUntilKilled();
		}
		await Promise.all(Array.from({ length: 4 }, () => assert.rejects(pushUntilKilled, TypeError)));
		assert.deepEqual(await exit, [null, 'SIGKILL']);

		const storedIds = new Set((await pullAllPages(member)).records.map(({ id }) => id));
		for (const { records, isAcknowledged } of batches) {
			const storedCount = records.filter(({ id }) => storedIds.has(id)).length;
			assert.ok(storedCount === 100 || (storedCount === 0 && !isAcknowledged));
		}
	});

	it('finishes a request in flight and closes sockets on SIGTERM', async () => {
		const { url, child, exit, waitForLog } = processes[2];
		const member = await signIn('stopped@fernshade.test');
		const reason = waitForEvent(await createTestClient(url, member).connectSocket(), 'disconnect');
		const request = http.request(`${url}/sync/push`, {
			method: 'POST',
			headers: {
				authorization: `Bearer ${member.token}`,
				'content-type': 'application/json',
				expect: '100-continue',
			},
		});
		await once(request, 'continue');
		child.kill('SIGTERM');
		await waitForLog('Server stopping');
		// The client reconnects by itself after this reason.
		assert.equal(await reason, 'transport close');

		const [response] = await once(
			request.end(JSON.stringify({ records: createTestRecords(1) })),
			'response',
		);
		assert.equal((await json(response)).results[0].status, 'applied');
		assert.deepEqual(await exit, [0, null]);
	});

	it('exits with a message that names the faulty variable', async () => {
		const cases = [
			[{ TRUST_PROXY: 'true' }, /Exit code 1: TRUST_PROXY is invalid/],
			[{ SERVER_SECRET: 'x'.repeat(32) }, /Exit code 1: SERVER_SECRET does not decrypt/],
			[{ PORT: new URL(processes[0].url).port }, /Exit code 1: Cannot listen on HOST and PORT/],
		];
		for (const [variables, expected] of cases)
			await assert.rejects(startProcess(variables), expected);
	});
});
