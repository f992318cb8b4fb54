import { MAX_NOTE_LENGTH, MAX_PUSH_BYTES } from '@fernshade/core/schemas';
import { listRejectedEntries } from '@/database/syncRepository';
import { createSyncFixture } from '@/testing/sync/createSyncFixture';
import { createApiError, listServerRecords } from '@/testing/sync/createTestSyncApi';
import { writeSigns } from '@/testing/sync/recordFixtures';

const listBatches = (syncApi) => syncApi.pushRecords.mock.calls.map(([records]) => records);
const listRejections = (device) =>
	device.database.read((reader) => listRejectedEntries(reader, 10));

describe('pushQueue', () => {
	it('sends at most 500 records per request', async () => {
		const { device, syncApi } = await createSyncFixture();
		await writeSigns(device, 501);
		await device.sync();
		expect(listBatches(syncApi).map((batch) => batch.length)).toEqual([500, 1]);
		expect(device.getStatus().pendingCount).toBe(0);
	});

	it('limits a request by UTF-8 bytes', async () => {
		const { device, syncApi, serverApi } = await createSyncFixture();
		await writeSigns(device, 80, { note: '痛'.repeat(MAX_NOTE_LENGTH) });
		await device.sync();
		expect(listBatches(syncApi)).toHaveLength(2);
		for (const records of listBatches(syncApi)) {
			expect(Buffer.byteLength(JSON.stringify({ records }))).toBeLessThanOrEqual(MAX_PUSH_BYTES);
		}
		expect(await listServerRecords(serverApi)).toHaveLength(80);
	});

	it('isolates a record that a proxy refuses with 413', async () => {
		const { device, syncApi, serverApi } = await createSyncFixture();
		syncApi.pushRecords.mockImplementation(async (records) => {
			if (JSON.stringify(records).length > 1000) throw createApiError(413);
			return serverApi.pushRecords(records);
		});
		await writeSigns(device, 10);
		const [largeSign] = await writeSigns(device, 1, { note: 'a'.repeat(1000) });
		await device.sync();
		expect(await listServerRecords(serverApi)).toHaveLength(10);
		expect(await listRejections(device)).toMatchObject([
			{ record: largeSign, rejection: { code: 'too_large' } },
		]);
	});

	it.each([
		['applied', 1],
		['rejected', 0],
	])('keeps an edit pending that was made while its record was %s', async (_, maxRecordCount) => {
		const { device, syncApi, serverApi } = await createSyncFixture({ limits: { maxRecordCount } });
		const [sign] = await writeSigns(device, 1);
		syncApi.pushRecords.mockImplementationOnce(async (records) => {
			await device.write((writer) => writer.update(sign.id, { note: 'Edited' }));
			return serverApi.pushRecords(records);
		});
		await device.sync();
		expect(device.getStatus()).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
		expect(await device.listRecords()).toMatchObject([{ note: 'Edited' }]);
	});

	it('stores the version that the server returns on a tie', async () => {
		const { device, syncApi, serverApi } = await createSyncFixture();
		const [sign] = await writeSigns(device, 1);
		const serverVersion = { ...sign, note: 'From another device' };
		syncApi.pushRecords.mockImplementationOnce(async (records) => {
			await serverApi.pushRecords([serverVersion]);
			return serverApi.pushRecords(records);
		});
		await device.sync();
		expect(await device.listRecords()).toEqual([serverVersion]);
		expect(device.getStatus().pendingCount).toBe(0);
	});

	it('keeps a rejected record on the device and sends it again only on syncNow', async () => {
		const { device, syncApi } = await createSyncFixture({ limits: { maxRecordCount: 2 } });
		await writeSigns(device, 3);
		await device.sync();
		expect(device.getStatus()).toMatchObject({
			pendingCount: 0,
			rejectedCount: 1,
			lastError: null,
		});
		expect(await device.listRecords()).toHaveLength(3);
		const [{ record, rejection }] = await listRejections(device);
		expect(rejection.code).toBe('account_full');

		syncApi.pushRecords.mockClear();
		device.engine.requestSync();
		await device.waitUntilIdle();
		expect(listBatches(syncApi)).toEqual([]);

		syncApi.pushRecords.mockResolvedValueOnce({ results: [{ id: record.id, status: 'applied' }] });
		await device.sync();
		expect(listBatches(syncApi)).toEqual([[record]]);
		expect(device.getStatus().rejectedCount).toBe(0);
	});

	it('keeps the queue when a captive portal answers with status 200', async () => {
		const { device, syncApi } = await createSyncFixture();
		await writeSigns(device, 2);
		syncApi.pushRecords.mockResolvedValueOnce('<html>Accept the terms</html>');
		await device.sync();
		expect(device.getStatus().pendingCount).toBe(2);
		expect(device.getStatus().lastError).not.toBeNull();
	});
});
