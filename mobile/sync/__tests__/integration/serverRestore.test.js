import { createTestDevice } from '@/testing/sync/createTestDevice';
import {
	createApiError,
	createTestSyncApi,
	listServerRecords,
} from '@/testing/sync/createTestSyncApi';
import { describeEachServer } from '@/testing/sync/describeEachServer';
import { writeSigns } from '@/testing/sync/recordFixtures';

describeEachServer((getServer) => {
	describe('after a restore and rotate-sync-epoch', () => {
		it('devices upload the creations, edits and deletions that the server lost', async () => {
			const server = getServer();
			const syncApi = createTestSyncApi(server, await server.createAccount());
			const author = await createTestDevice({ syncApi });
			const [editedSign, deletedSign] = await writeSigns(author, 3);
			await author.sync();
			const backupRecords = await listServerRecords(syncApi);
			const restoreBackup = await server.createBackup();

			await writeSigns(author, 1);
			await author.write((writer) => writer.update(editedSign.id, { note: 'Edited' }));
			await author.write((writer) => writer.remove(deletedSign.id));
			await author.sync();
			const expectedRecords = await author.listRecords();
			const replica = await createTestDevice({ syncApi });

			await restoreBackup();
			const newDevice = await createTestDevice({ syncApi });
			expect(await newDevice.listRecords()).toEqual(backupRecords);

			await replica.sync();
			await newDevice.sync();
			expect(await listServerRecords(syncApi)).toEqual(expectedRecords);
			expect(await newDevice.listRecords()).toEqual(expectedRecords);
		});

		it('a device that never completed a pull loses no record', async () => {
			const server = getServer();
			const serverApi = createTestSyncApi(server, await server.createAccount());
			const restoreBackup = await server.createBackup();
			const pullRecords = jest.fn().mockRejectedValue(createApiError());
			const device = await createTestDevice({ syncApi: { ...serverApi, pullRecords } });
			const signs = await writeSigns(device, 1);
			await device.sync();

			await restoreBackup();
			pullRecords.mockImplementation(serverApi.pullRecords);
			await device.sync();
			expect(await listServerRecords(serverApi)).toEqual(signs);
		});
	});
});
