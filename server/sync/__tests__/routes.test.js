import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { users } from '../../account/tables.js';
import {
	assertErrorResponse,
	createTestRecord,
	createTestRecords,
	getBody,
	pullAllPages,
	sendPush,
	startTestServer,
} from '../../testing/index.js';
import { rotateSyncEpochCommand } from '../commands.js';
import { pushRecords } from '../pushRecords.js';
import { trackingRecords } from '../tables.js';

let server;
let member;
before(async () => {
	server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
	member = await server.signIn();
});

function createVersion(record, offsetMs) {
	const updatedAt = new Date(Date.parse(record.updatedAt) + offsetMs).toISOString();
	return { ...record, updatedAt, note: `Version ${offsetMs}` };
}

const getOutcomes = async (records) =>
	(await sendPush(member, records)).map(({ status, error }) => error?.code ?? status);
const getStoredRecords = async () => (await pullAllPages(member)).records;
const updateAccount = (values) =>
	server.database.update(users).set(values).where(eq(users.id, member.user.id));

describe('POST /sync/push', () => {
	it('applies a later version, and returns the stored one for an earlier or equal time', async () => {
		const record = createTestRecord({ note: 'Aura 🌿 "left"\n\\x00' });
		const { id } = record;
		assert.deepEqual(await sendPush(member, [record]), [{ id, status: 'applied' }]);
		for (const offsetMs of [-1, 0]) {
			assert.deepEqual(await sendPush(member, [createVersion(record, offsetMs)]), [
				{ id, status: 'stale', record },
			]);
		}
		assert.deepEqual(await getOutcomes([createVersion(record, 1)]), ['applied']);
		assert.deepEqual(await getStoredRecords(), [createVersion(record, 1)]);
	});

	it('keeps no field of a deleted record, and does not restore it from an older version', async () => {
		const record = createTestRecord();
		const { type, id, updatedAt } = createVersion(record, 1);
		await sendPush(member, [record]);
		await sendPush(member, [{ ...record, updatedAt, deleted: true }]);
		assert.deepEqual(await getOutcomes([record]), ['stale']);
		assert.deepEqual(await getStoredRecords(), [{ type, id, updatedAt, deleted: true }]);
	});

	it('applies the latest of several versions in one push, whatever the case of the id', async () => {
		const record = createTestRecord();
		const latest = createVersion(record, 2);
		const versions = [
			record,
			{ ...latest, id: record.id.toUpperCase() },
			createVersion(record, 1),
			latest,
		];
		assert.deepEqual(await getOutcomes(versions), ['stale', 'applied', 'stale', 'stale']);
		assert.deepEqual(await getStoredRecords(), [latest]);
	});

	it('rejects one invalid record among 500 alone', async () => {
		const records = createTestRecords(500);
		records[250].note = 'x'.repeat(10_001);
		const error = { code: 'invalid_record', message: 'note: too_long (maximum 10000)' };
		assert.deepEqual(
			await sendPush(member, records),
			records.map(({ id }, index) =>
				index === 250 ? { id, status: 'rejected', error } : { id, status: 'applied' },
			),
		);
		assert.deepEqual(await getStoredRecords(), records.toSpliced(250, 1));
	});

	it('rejects each kind of malformed record without failing the request', async () => {
		const invalidFields = [
			{ note: 'a\0b' },
			{ note: '\uD83C' },
			{ id: 'not-a-uuid' },
			{ id: '\0' },
			{ id: { length: 1 } },
			{ type: 'constructor' },
			{ deleted: 'false' },
			{ at: 7 },
			{ updatedAt: '2026-02-30T10:00:00.000Z' },
			{ updatedAt: '0000-01-01T00:00:00.000Z' },
			{ type: 'attack', status: 'ended', startAt: '', endAt: [] },
		];
		const records = [null, 7, 'text', [], {}, ...invalidFields.map(createTestRecord)];
		assert.deepEqual(
			await getOutcomes(records),
			records.map(() => 'invalid_record'),
		);
		assert.deepEqual(await getOutcomes([]), []);
		assertErrorResponse(await member.post('/sync/push', { records: {} }), 400, 'invalid_request');
	});

	it('refuses more than 500 records or 2 MB, and stores none of them', async () => {
		for (const records of [
			createTestRecords(501),
			createTestRecords(200, { note: 'x'.repeat(10_000) }),
		]) {
			assertErrorResponse(await member.post('/sync/push', { records }), 413, 'payload_too_large');
		}
		assert.deepEqual(await getStoredRecords(), []);
	});

	it('fills an account to 500,000 records, and then still applies edits', async () => {
		const [first, second, third] = createTestRecords(3);
		await updateAccount({ recordCount: 499_998 });
		await sendPush(member, [first]);
		assert.deepEqual(await getOutcomes([createVersion(first, 1), second, third]), [
			'applied',
			'applied',
			'account_full',
		]);
		assert.deepEqual(await getOutcomes([third, createVersion(second, 1), first]), [
			'account_full',
			'applied',
			'stale',
		]);
	});
});

describe('GET /sync/pull', () => {
	const describePage = ({ records, hasMore, remainingCount }) => [
		records.length,
		hasMore,
		remainingCount,
	];

	it('pages by 1,000 records, then returns only later changes', async () => {
		for (const recordCount of [500, 500, 3]) await sendPush(member, createTestRecords(recordCount));
		const firstPage = await getBody(member, '/sync/pull');
		const lastPage = await getBody(member, `/sync/pull?since=${firstPage.cursor}`);
		assert.deepEqual(describePage(firstPage), [1000, true, 3]);
		assert.deepEqual(describePage(lastPage), [3, false, 0]);
		assert.deepEqual(await pullAllPages(member, lastPage.cursor), {
			records: [],
			cursor: lastPage.cursor,
		});

		const editedRecord = createVersion(firstPage.records[0], 1);
		await sendPush(member, [editedRecord]);
		assert.deepEqual((await pullAllPages(member, lastPage.cursor)).records, [editedRecord]);
	});

	it('ends a page of long records at 2 MB', async () => {
		const records = createTestRecords(300, { note: 'x'.repeat(10_000) });
		await sendPush(member, records.slice(0, 150));
		await sendPush(member, records.slice(150));
		const { headers, body } = await member.get('/sync/pull');
		assert.ok(headers.get('content-length') <= 2_000_000);
		assert.equal(body.records.length + body.remainingCount, 300);
		assert.deepEqual(await getStoredRecords(), records);
	});

	it('refuses a malformed cursor', async () => {
		const { cursor } = await pullAllPages(member);
		for (const since of ['1', '%00', `${cursor}${'9'.repeat(20)}`, `${cursor}&since=${cursor}`]) {
			assertErrorResponse(await member.get(`/sync/pull?since=${since}`), 400, 'invalid_request');
		}
	});

	it('skips no record while other devices push in parallel', async () => {
		const sharedRecord = createTestRecord();
		const batchesByDevice = Array.from({ length: 6 }, (_device, deviceIndex) =>
			Array.from({ length: 15 }, (_batch, batchIndex) => [
				...createTestRecords(deviceIndex % 2 === 0 ? 1 : 30),
				createVersion(sharedRecord, batchIndex * 6 + deviceIndex),
			]),
		);
		let isPushing = true;
		const pushes = Promise.all(
			batchesByDevice.map(async (batches) => {
				// This skips the route's queue, so the writes compete as those of several processes do.
				for (const batch of batches) await pushRecords(server, member.user.id, batch);
			}),
		).finally(() => {
			isPushing = false;
		});

		const pulledRecords = [];
		let page = { cursor: '' };
		let shouldPullAgain;
		do {
			shouldPullAgain = isPushing;
			page = await pullAllPages(member, page.cursor);
			pulledRecords.push(...page.records);
		} while (shouldPullAgain);
		await pushes;

		const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
		const expected = indexById([...batchesByDevice.flat(2), createVersion(sharedRecord, 89)]);
		assert.deepEqual(indexById(pulledRecords), expected);
		const [user] = await server.database.select().from(users).where(eq(users.id, member.user.id));
		assert.equal(user.recordCount, Object.keys(expected).length);
	});

	it('answers epoch_changed after a restore, and accepts the lost records again', async () => {
		const lostRecords = createTestRecords(2);
		await sendPush(member, lostRecords);
		const { cursor } = await pullAllPages(member);
		await server.database.delete(trackingRecords).where(eq(trackingRecords.userId, member.user.id));
		await updateAccount({ syncRevision: 0, recordCount: 0 });
		assertErrorResponse(await member.get(`/sync/pull?since=${cursor}`), 409, 'epoch_changed');

		await rotateSyncEpochCommand.run(server);
		const laterRecords = createTestRecords(3);
		await sendPush(member, laterRecords);
		assertErrorResponse(await member.get(`/sync/pull?since=${cursor}`), 409, 'epoch_changed');
		await sendPush(member, lostRecords);
		assert.deepEqual(await getStoredRecords(), [...laterRecords, ...lostRecords]);
	});
});
