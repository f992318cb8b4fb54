import { MAX_NOTE_LENGTH } from '@fernshade/core/schemas';
import { createTestSyncApi, listServerRecords } from '@/testing/sync/createTestSyncApi';
import { describeEachServer } from '@/testing/sync/describeEachServer';
import { createSignRecord, createSignRecords } from '@/testing/sync/recordFixtures';

const EARLIER_TIME = '2026-06-15T11:59:59.999Z';
const LATER_TIME = '2026-06-15T12:00:00.001Z';

describeEachServer((getServer) => {
	let server;
	let api;
	const sign = createSignRecord();
	const pushRecords = async (...records) => (await api.pushRecords(records)).results;

	beforeEach(async () => {
		server = getServer();
		api = createTestSyncApi(server, await server.createAccount());
	});

	describe('POST /sync/push', () => {
		it('applies a version with a later updatedAt', async () => {
			const editedSign = { ...sign, updatedAt: LATER_TIME, note: 'Edited' };
			expect(await pushRecords(sign)).toEqual([{ id: sign.id, status: 'applied' }]);
			expect(await pushRecords(editedSign)).toEqual([{ id: sign.id, status: 'applied' }]);
			expect(await listServerRecords(api)).toEqual([editedSign]);
		});

		it.each([
			['a repeated push', {}],
			['a tie', { note: 'Conflict' }],
			['an earlier version', { updatedAt: EARLIER_TIME, note: 'Conflict' }],
		])('answers %s with the stored version and changes nothing', async (_, changes) => {
			await pushRecords(sign);
			const { cursor } = await api.pullRecords('');
			expect(await pushRecords({ ...sign, ...changes })).toEqual([
				{ id: sign.id, status: 'stale', record: sign },
			]);
			expect((await api.pullRecords(cursor)).records).toEqual([]);
		});

		it('reduces a deleted record to a tombstone that an earlier version cannot replace', async () => {
			const tombstone = { type: sign.type, id: sign.id, updatedAt: LATER_TIME, deleted: true };
			await pushRecords({ ...sign, ...tombstone });
			await pushRecords(sign);
			expect(await listServerRecords(api)).toEqual([tombstone]);
		});

		it('accepts a child before its parent', async () => {
			const painPoint = createSignRecord({ type: 'painPoint', attackId: sign.id, level: 6 });
			expect(await pushRecords(painPoint)).toMatchObject([{ status: 'applied' }]);
		});

		it.each([
			['a NUL character', { note: '\0' }],
			['an unpaired surrogate', { note: '\uD800' }],
			['a malformed id', { id: 'not-a-uuid' }],
			['an unknown type', { type: 'sleepEntry' }],
		])('rejects only the record with %s among 500, in request order', async (_, changes) => {
			const records = createSignRecords(500);
			records[250] = createSignRecord(changes);
			const expectedResults = records.map(({ id }) => ({ id, status: 'applied' }));
			expectedResults[250].status = 'rejected';
			expectedResults[250].error = { code: 'invalid_record', message: expect.any(String) };
			expect(await pushRecords(...records)).toEqual(expectedResults);
			expect(await listServerRecords(api)).toHaveLength(499);
		});

		it.each([
			['500 records', createSignRecords(501)],
			['2 MB', createSignRecords(220, { note: 'a'.repeat(MAX_NOTE_LENGTH) })],
		])('answers 413 past %s and stores nothing', async (_, records) => {
			await expect(api.pushRecords(records)).rejects.toMatchObject({ status: 413 });
			expect(await listServerRecords(api)).toEqual([]);
		});

		it('answers 400 when records is not an array', async () => {
			await expect(api.pushRecords(sign)).rejects.toMatchObject({ status: 400 });
		});
	});

	describe('GET /sync/pull', () => {
		it('gives an empty account a cursor that yields its later records', async () => {
			const page = await api.pullRecords('');
			expect(page).toMatchObject({ records: [], hasMore: false, remainingCount: 0 });
			expect(page.cursor).toMatch(/./);
			await pushRecords(sign);
			expect((await api.pullRecords(page.cursor)).records).toEqual([sign]);
		});

		it('orders by arrival, so a record from a slow clock is not skipped', async () => {
			await pushRecords(sign);
			const { cursor } = await api.pullRecords('');
			const lateSign = createSignRecord({ updatedAt: EARLIER_TIME });
			await pushRecords(lateSign);
			expect((await api.pullRecords(cursor)).records).toEqual([lateSign]);
		});

		it('returns 1,000 records a page and counts the rest', async () => {
			await api.pushRecords(createSignRecords(500));
			await api.pushRecords(createSignRecords(500));
			await pushRecords(sign);
			const page = await api.pullRecords('');
			expect(page.records).toHaveLength(1000);
			expect(page).toMatchObject({ hasMore: true, remainingCount: 1 });
			expect(await api.pullRecords(page.cursor)).toMatchObject({ records: [sign], hasMore: false });
		});

		it('answers 400 to a malformed cursor and 409 to one from before a restore', async () => {
			await expect(api.pullRecords('malformed')).rejects.toMatchObject({ status: 400 });
			const { cursor } = await api.pullRecords('');
			const restoreBackup = await server.createBackup();
			await restoreBackup();
			await expect(api.pullRecords(cursor)).rejects.toMatchObject({
				status: 409,
				code: 'epoch_changed',
			});
		});
	});

	describe('authorization', () => {
		it('keeps the same record id apart in two accounts', async () => {
			const otherApi = createTestSyncApi(server, await server.createAccount());
			const otherSign = { ...sign, updatedAt: LATER_TIME, note: 'Another member' };
			await pushRecords(sign);
			await otherApi.pushRecords([otherSign]);
			expect(await listServerRecords(api)).toEqual([sign]);
			expect(await listServerRecords(otherApi)).toEqual([otherSign]);
		});

		it('answers 401 to an unknown token', async () => {
			const unknownApi = createTestSyncApi(server, 'unknown-token');
			const expectedError = { status: 401, code: 'unauthorized' };
			await expect(unknownApi.pullRecords('')).rejects.toMatchObject(expectedError);
			await expect(unknownApi.pushRecords([sign])).rejects.toMatchObject(expectedError);
		});
	});
});
