import { createSyncFixture } from '@/testing/sync/createSyncFixture';
import { createApiError, listServerRecords } from '@/testing/sync/createTestSyncApi';
import { START_TIME, createSignRecord, writeSigns } from '@/testing/sync/recordFixtures';
import { DEBOUNCE_MS } from '../syncScheduler';

const createMockTimers = () => ({ setTimeout: jest.fn(), clearTimeout: jest.fn() });

describe('start', () => {
	it('schedules a run after a local write but not after a remote change', async () => {
		const timers = createMockTimers();
		const { device, serverApi } = await createSyncFixture({ timers });
		device.trackingStore.notify('remote');
		const signs = await writeSigns(device, 1);
		expect(timers.setTimeout.mock.calls).toEqual([[expect.any(Function), DEBOUNCE_MS]]);

		await timers.setTimeout.mock.calls[0][0]();
		expect(await listServerRecords(serverApi)).toEqual(signs);
	});

	it('restores the status without a server', async () => {
		const { device, syncApi } = await createSyncFixture();
		await writeSigns(device, 2);
		const error = createApiError();
		syncApi.pullRecords.mockRejectedValue(error);
		await device.restart();
		expect(device.getStatus()).toEqual({
			isSyncing: false,
			lastSyncedMs: Date.parse(START_TIME),
			pendingCount: 2,
			rejectedCount: 0,
			downloadProgress: null,
			hasCompletedFirstPull: true,
			lastError: error,
		});
	});
});

describe('syncNow', () => {
	it.each([
		[undefined, 1],
		[503, 1],
		[401, 0],
	])('after status %s keeps the queue and schedules %i retries', async (status, retryCount) => {
		const timers = createMockTimers();
		const { device, syncApi } = await createSyncFixture({ timers });
		await writeSigns(device, 1);
		timers.setTimeout.mockClear();
		syncApi.pushRecords.mockRejectedValueOnce(createApiError(status));
		await device.sync();
		expect(device.getStatus().pendingCount).toBe(1);
		expect(timers.setTimeout).toHaveBeenCalledTimes(retryCount);

		await device.sync();
		expect(device.getStatus()).toMatchObject({ pendingCount: 0, lastError: null });
	});

	it('syncs records and schedules a retry when syncProfile fails', async () => {
		const timers = createMockTimers();
		const syncProfile = jest.fn(async () => {});
		const { device, serverApi } = await createSyncFixture({ timers, syncProfile });
		const signs = await writeSigns(device, 1);
		timers.setTimeout.mockClear();
		syncProfile.mockRejectedValueOnce(createApiError(503));
		await device.sync();
		expect(await listServerRecords(serverApi)).toEqual(signs);
		expect(device.getStatus().lastError.status).toBe(503);
		expect(timers.setTimeout).toHaveBeenCalledTimes(1);
	});
});

describe('stop', () => {
	it('resolves syncNow during a request and discards the late response', async () => {
		const { device, syncApi } = await createSyncFixture();
		const signs = await writeSigns(device, 1);
		let resolveResponse;
		const response = new Promise((resolve) => (resolveResponse = resolve));
		syncApi.pullRecords.mockImplementationOnce(() => {
			device.engine.stop();
			return response;
		});
		await device.sync();
		expect(device.getStatus().isSyncing).toBe(false);

		resolveResponse({ records: [createSignRecord()], cursor: 'next', hasMore: false });
		await new Promise(setImmediate);
		await device.sync();
		expect(await device.listRecords()).toEqual(signs);
		expect(syncApi.pushRecords).not.toHaveBeenCalled();
		expect(device.getStatus().lastError).toBeNull();
	});
});
