import { DAY_MS } from '@fernshade/core/time';
import { createTestStore } from '@/testing/createTestStore';
import { findRecord, listRecords } from '../recordRepository';
import { syncQueue } from '../tables';
import { loadTrackingLog } from '../trackingLogRepository';

const createSign = (writer) => writer.create('earlySign', { at: writer.now, signs: ['yawning'] });
const listQueue = (reader) => reader.select().from(syncQueue);

describe('write', () => {
	it('stores the record and its queue entry', async () => {
		const { store } = await createTestStore();
		const { result: sign } = await store.write(createSign);
		expect(await store.read((reader) => findRecord(reader, sign.id))).toEqual(sign);
		expect(await store.read(listQueue)).toEqual([
			{ recordId: sign.id, updatedAt: '2026-06-15T12:00:00.000Z', rejection: null },
		]);
	});

	it('rolls back every change when one record is invalid', async () => {
		const { store } = await createTestStore();
		const failedWrite = store.write(async (writer) => {
			await createSign(writer);
			await writer.create('attackFreeDay', { date: '2026-02-30' });
		});
		await expect(failedWrite).rejects.toThrow('Invalid attackFreeDay record: date');
		expect(await store.read((reader) => listRecords(reader, 'earlySign'))).toEqual([]);
		expect(await store.read(listQueue)).toEqual([]);
	});

	it('advances updatedAt when the clock has moved backward', async () => {
		const { store, clock } = await createTestStore();
		const { result: sign } = await store.write(createSign);
		clock.nowMs -= DAY_MS;
		const { result } = await store.write((writer) => writer.update(sign.id, { note: 'Edited' }));
		expect(result.updatedAt).toBe('2026-06-15T12:00:00.001Z');
	});

	it('undoes an update without reverting later edits to other fields', async () => {
		const { store } = await createTestStore();
		const { result: sign } = await store.write(createSign);
		const { undo } = await store.write((writer) => writer.update(sign.id, { signs: [] }));
		await store.write((writer) => writer.update(sign.id, { note: 'Later edit' }));
		await undo();
		expect(await store.read((reader) => findRecord(reader, sign.id))).toMatchObject({
			signs: ['yawning'],
			note: 'Later edit',
		});
	});

	it('updates many records, skips deleted ones, and restores the value of each on undo', async () => {
		const { store } = await createTestStore();
		const { result: ids } = await store.write(async (writer) => {
			const signs = [];
			for (const note of ['A', 'B', 'C'])
				signs.push(await writer.update((await createSign(writer)).id, { note }));
			await writer.remove(signs[2].id);
			return signs.map(({ id }) => id);
		});
		const listNotes = async () =>
			(await store.read((reader) => listRecords(reader, 'earlySign')))
				.map(({ note }) => note)
				.sort();

		const { undo } = await store.write((writer) =>
			writer.updateMany(new Map(ids.map((id) => [id, { note: 'Edited' }]))),
		);
		expect(await listNotes()).toEqual(['Edited', 'Edited']);
		await undo();
		expect(await listNotes()).toEqual(['A', 'B']);
		await expect(store.write((writer) => writer.update(ids[2], { note: '' }))).rejects.toThrow(
			'missing or deleted',
		);
	});

	it('undoes a removal with a version newer than the tombstone', async () => {
		const { store } = await createTestStore();
		const { result: sign } = await store.write(createSign);
		const { undo } = await store.write((writer) => writer.remove(sign.id));
		await undo();
		expect(await store.read((reader) => findRecord(reader, sign.id))).toEqual({
			...sign,
			updatedAt: '2026-06-15T12:00:00.002Z',
		});
	});
});

describe('loadTrackingLog', () => {
	it('loads overlapping attacks with their children and the first entry, and nothing else', async () => {
		const { store } = await createTestStore();
		await store.write(async (writer) => {
			const createAttack = (startAt, endAt) =>
				writer.create('attack', { startAt, endAt, status: 'ended' });
			await createAttack('2020-01-10T08:00:00Z', '2020-01-10T09:00:00Z');
			await createAttack('2024-01-10T08:00:00Z', '2024-01-10T09:00:00Z');
			const { id, startAt } = await createAttack('2026-04-25T08:00:00Z', '2026-05-02T09:00:00Z');
			await writer.create('painPoint', { attackId: id, at: startAt, level: 7 });
		});
		const trackingLog = await store.read((reader) =>
			loadTrackingLog(reader, { startDate: '2026-05-01', endDate: '2026-05-31' }),
		);
		expect(trackingLog.attacks.map((attack) => attack.startAt)).toEqual([
			'2020-01-10T08:00:00Z',
			'2026-04-25T08:00:00Z',
		]);
		expect(trackingLog.painPoints).toHaveLength(1);
	});
});
