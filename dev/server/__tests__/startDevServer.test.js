import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createEmptyDatabase,
	createTestClient,
	createTestRecords,
	getBody,
	pullAllPages,
} from '@fernshade/server/testing/index.js';
import { DEV_POSITION } from '../../position.js';
import { startDevServer } from '../startDevServer.js';

describe('startDevServer', () => {
	let testDatabase;
	let server;
	let client;

	async function startServer() {
		server = await startDevServer({ databaseUrl: testDatabase.databaseUrl, shouldSeed: true });
		client = createTestClient(server.url);
	}

	async function signIn(request) {
		const { body } = await client.post('/dev/members', request);
		return { ...body, ...createTestClient(server.url, body) };
	}

	before(async () => {
		testDatabase = await createEmptyDatabase();
		// The server must create the database itself.
		await testDatabase.drop();
		await startServer();
	});
	after(() => server.close().then(testDatabase.drop));

	it('seeds the test logins', async () => {
		const { logins } = await getBody(client, '/dev/logins');
		const [newMember, yearMember, decadeMember, moderator] = await Promise.all(logins.map(signIn));
		const getRemainingCount = async (member) =>
			(await getBody(member, '/sync/pull')).remainingCount;
		assert.equal(newMember.user.onboardingCompleted, false);
		assert.deepEqual((await pullAllPages(newMember)).records, []);
		assert.equal(yearMember.user.onboardingCompleted, true);
		assert.ok((await getRemainingCount(decadeMember)) > (await getRemainingCount(yearMember)));
		assert.ok(moderator.user.moderatorSpaceIds.length > 0);
	});

	it('creates a member with more records than one push allows, and names an invalid one', async () => {
		const records = createTestRecords(501);
		const member = await signIn({ records, profile: { migraineMode: true } });
		assert.deepEqual([member.user.onboardingCompleted, member.user.migraineMode], [true, true]);
		assert.deepEqual((await pullAllPages(member)).records, records);
		assertErrorResponse(
			await client.post('/dev/members', { records: [{}] }),
			400,
			'invalid_record',
		);
	});

	it('reveals the latest sign-in code', async () => {
		const email = 'new@fernshade.test';
		await client.post('/auth/code', { email });
		const { code } = await getBody(client, `/dev/sign-in-code?email=${email}`);
		assert.deepEqual((await getBody(client, '/dev/logins')).latestCode, { email, code });
		assert.equal((await client.post('/auth/session', { email, code })).status, 200);
	});

	it('allows only localhost origins, for requests and sockets', async () => {
		for (const path of ['/health', '/socket.io/?EIO=4&transport=polling']) {
			for (const [origin, isAllowed] of [
				['http://localhost:8081', true],
				['http://localhost.fernshade.test', false],
			]) {
				const { headers } = await createTestClient(server.url, { headers: { origin } }).get(path);
				assert.equal(headers.get('access-control-allow-origin'), isAllowed ? origin : null);
			}
		}
	});

	it('has current pressure at the dev position after a restart days later', async () => {
		await server.database.$client.query(
			`delete from pressure_readings where observed_at > now() - interval '3 days'`,
		);
		// Closing waits for the jobs that a start began.
		for (let restartCount = 0; restartCount < 2; restartCount += 1) {
			await server.close();
			await startServer();
		}
		const { latitude, longitude } = DEV_POSITION;
		const report = await getBody(await signIn({}), `/pressure?lat=${latitude}&lon=${longitude}`);
		assert.equal(report.stationId, 'DEV-1');
		assert.equal(typeof report.change24hPascals, 'number');
	});

	it('seeds only once', async () => {
		const email = 'year@fernshade.test';
		await signIn({ email, profile: { displayName: 'Renamed' } });
		await server.close();
		await startServer();
		assert.equal((await signIn({ email })).user.displayName, 'Renamed');
	});
});
