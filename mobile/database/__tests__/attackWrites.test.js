import { compareEventTimes, HOUR_MS, MINUTE_MS } from '@fernshade/core/time';
import { createTestStore } from '@/testing/createTestStore';
import { loadAttackEvents } from '../attackRepository';
import { addPainPoint, createAttack, deleteAttack, endAttack, startAttack } from '../attackWrites';
import { listRecords } from '../recordRepository';

async function startTestAttack() {
	const { store, clock } = await createTestStore();
	return { store, clock, attack: (await store.write(startAttack)).result.attack };
}

describe('startAttack', () => {
	it('creates one attack from ten concurrent calls', async () => {
		const { store } = await createTestStore();
		const writes = await Promise.all(Array.from({ length: 10 }, () => store.write(startAttack)));
		expect(writes.filter(({ result }) => result.isNew)).toHaveLength(1);
		expect(await store.read((reader) => listRecords(reader, 'attack'))).toHaveLength(1);
	});
});

describe('createAttack', () => {
	it('stores a pain level of 0, and no point without a level', async () => {
		const { store } = await createTestStore();
		for (const painLevel of [0, null]) {
			await store.write((writer) =>
				createAttack(writer, { startAt: '2026-01-01T08:00:00Z', endAt: writer.now, painLevel }),
			);
		}
		expect(await store.read((reader) => listRecords(reader, 'painPoint'))).toMatchObject([
			{ level: 0 },
		]);
	});
});

describe('addPainPoint', () => {
	it('stores a repeated level once within a minute', async () => {
		const { store, clock, attack } = await startTestAttack();
		const addLevel = (level) => store.write((writer) => addPainPoint(writer, attack, level));
		await Promise.all([8, 8, 4, 8, 8].map(addLevel));
		clock.nowMs += 2 * MINUTE_MS;
		await addLevel(8);

		const { painPoints } = await store.read((reader) => loadAttackEvents(reader, attack));
		expect(painPoints.map(({ level }) => level)).toEqual([8, 4, 8, 8]);
	});
});

describe('endAttack', () => {
	it('keeps events in order when the attack was started by a fast clock', async () => {
		const { store, clock, attack } = await startTestAttack();
		clock.nowMs -= HOUR_MS;
		for (const level of [6, 8, 4])
			await store.write((writer) => addPainPoint(writer, attack, level));
		const { result } = await store.write((writer) => endAttack(writer, attack));

		const { painPoints } = await store.read((reader) => loadAttackEvents(reader, attack));
		expect(painPoints.map(({ level }) => level)).toEqual([6, 8, 4]);
		expect(compareEventTimes(result.endAt, attack.startAt)).toBe(4);
	});

	it('keeps the first end when called twice', async () => {
		const { store, clock, attack } = await startTestAttack();
		const firstWrite = await store.write((writer) => endAttack(writer, attack));
		clock.nowMs += HOUR_MS;
		expect(await store.write((writer) => endAttack(writer, attack))).toEqual({
			result: firstWrite.result,
			undo: null,
		});
	});
});

describe('deleteAttack', () => {
	it.each([
		[true, [{ attackId: null }]],
		[false, []],
	])(
		'with shouldKeepDoses %s deletes the pain points, and can be undone',
		async (shouldKeepDoses, expectedDoses) => {
			const { store, attack } = await startTestAttack();
			await store.write(async (writer) => {
				await addPainPoint(writer, attack, 5);
				await writer.create('medicationDose', {
					attackId: attack.id,
					name: 'Naproxen',
					isAcute: true,
					takenAt: writer.now,
				});
			});
			const { undo } = await store.write((writer) =>
				deleteAttack(writer, attack, { shouldKeepDoses }),
			);
			expect(await store.read((reader) => listRecords(reader, 'painPoint'))).toEqual([]);
			expect(await store.read((reader) => listRecords(reader, 'medicationDose'))).toMatchObject(
				expectedDoses,
			);

			await undo();
			expect(await store.read((reader) => loadAttackEvents(reader, attack))).toMatchObject({
				painPoints: [{ level: 5 }],
				doses: [{ name: 'Naproxen' }],
			});
		},
	);
});
