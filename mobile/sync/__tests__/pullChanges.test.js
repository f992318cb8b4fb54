import { createSyncFixture } from '@/testing/sync/createSyncFixture';
import { createTestDevice } from '@/testing/sync/createTestDevice';
import { createApiError } from '@/testing/sync/createTestSyncApi';
import { createSignRecord, createSignRecords, writeSigns } from '@/testing/sync/recordFixtures';

describe('pullChanges', () => {
	it('reports progress while more pages remain', async () => {
		const { device, serverApi } = await createSyncFixture({ limits: { pageSize: 2 } });
		await serverApi.pushRecords(createSignRecords(5));
		const progressValues = new Set();
		device.engine.statusStore.subscribe((status) => progressValues.add(status.downloadProgress));
		await device.sync();
		expect([...progressValues]).toEqual([
			null,
			{ receivedCount: 2, totalCount: 5 },
			{ receivedCount: 4, totalCount: 5 },
		]);
		expect(device.getStatus().downloadProgress).toBeNull();
		expect(await device.listRecords()).toHaveLength(5);
	});

	it('commits pages that arrived during a commit together, keeping the latest version', async () => {
		const { device, syncApi } = await createSyncFixture();
		const [firstSign, sign] = createSignRecords(2);
		const editedSign = { ...sign, updatedAt: '2026-06-16T12:00:00.000Z', note: 'Edited' };
		for (const [index, record] of [firstSign, sign, editedSign].entries()) {
			const page = { records: [record], cursor: `${index}`, hasMore: record !== editedSign };
			syncApi.pullRecords.mockResolvedValueOnce(page);
		}
		const listener = jest.fn();
		device.trackingStore.subscribe(listener);
		await device.sync();
		expect(listener).toHaveBeenCalledTimes(2);
		expect(await device.listRecords()).toEqual(expect.arrayContaining([firstSign, editedSign]));
	});

	it('resumes an interrupted first pull from its last committed page', async () => {
		const { serverApi, syncApi } = await createSyncFixture({ limits: { pageSize: 2 } });
		await serverApi.pushRecords(createSignRecords(4));
		syncApi.pullRecords
			.mockImplementationOnce(serverApi.pullRecords)
			.mockRejectedValueOnce(createApiError());
		const device = await createTestDevice({ syncApi });
		expect(await device.listRecords()).toHaveLength(2);
		expect(device.getStatus()).toMatchObject({ hasCompletedFirstPull: false, lastSyncedMs: null });

		syncApi.pullRecords.mockClear();
		await device.restart();
		expect(syncApi.pullRecords).toHaveBeenCalledTimes(1);
		expect(await device.listRecords()).toHaveLength(4);
		expect(device.getStatus().hasCompletedFirstPull).toBe(true);
	});

	it('rolls back a page whose cursor cannot be stored', async () => {
		const { device, serverApi } = await createSyncFixture();
		await serverApi.pushRecords(createSignRecords(2));
		device.beforeStatement = (sql) => {
			if (sql.startsWith('insert into "key_values"')) throw new Error('SQLITE_FULL');
		};
		await device.sync();
		expect(await device.listRecords()).toEqual([]);

		device.beforeStatement = () => {};
		await device.sync();
		expect(await device.listRecords()).toHaveLength(2);
	});

	it('skips a record of an unknown type and advances the cursor', async () => {
		const { device, syncApi } = await createSyncFixture();
		const sign = createSignRecord();
		const records = [createSignRecord({ type: 'sleepEntry' }), sign];
		syncApi.pullRecords.mockResolvedValue({ records, cursor: 'next', hasMore: false });
		await device.sync();
		await device.sync();
		expect(await device.listRecords()).toEqual([sign]);
		expect(syncApi.pullRecords).toHaveBeenLastCalledWith('next');
	});

	it.each([
		['earlier', '2026-06-15T11:59:59.999Z', 'Local', 1],
		['equal', '2026-06-15T12:00:00.000Z', 'Remote', 0],
		['later', '2026-06-15T12:00:00.001Z', 'Remote', 0],
	])('resolves a pulled version with an %s updatedAt', async (_, updatedAt, note, pushCount) => {
		const { device, serverApi, syncApi } = await createSyncFixture();
		const [sign] = await writeSigns(device, 1, { note: 'Local' });
		await serverApi.pushRecords([{ ...sign, updatedAt, note: 'Remote' }]);
		await device.sync();
		expect(await device.listRecords()).toMatchObject([{ note }]);
		expect(syncApi.pushRecords).toHaveBeenCalledTimes(pushCount);
	});

	it('notifies the tracking store only when rows changed', async () => {
		const { device, serverApi } = await createSyncFixture();
		await writeSigns(device, 1);
		const listener = jest.fn();
		device.trackingStore.subscribe(listener);
		await device.sync();
		await device.sync();
		expect(listener).not.toHaveBeenCalled();

		await serverApi.pushRecords([createSignRecord()]);
		await device.sync();
		expect(listener.mock.calls).toEqual([['remote']]);
	});
});
