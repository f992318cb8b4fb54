import { addDays, getMonthBounds } from '@fernshade/core/time';
import { createTestStore } from '@/testing/createTestStore';
import { createAttack } from '../attackWrites';
import { listUsedChips } from '../chipRepository';
import { loadHistory } from '../historyRepository';
import { loadHomeOverview, setAttackFreeDay } from '../homeRepository';

const now = '2026-06-02T12:00:00Z';
const getWindowOn = (date) => ({ startAt: `${date}T12:00:00Z`, endAt: `${date}T13:00:00Z` });

async function createStoreWithAttacks(attackFields) {
	const { store } = await createTestStore({ now });
	const attacks = [];
	await store.write(async (writer) => {
		for (const fields of attackFields) attacks.push(await createAttack(writer, fields));
	});
	return {
		store,
		attacks,
		runLoader: (loader, params) => store.read((reader) => loader(reader, { now, ...params })),
	};
}

describe('loadHomeOverview', () => {
	it('lists seven days across a month boundary, and an attack wins over an attack-free day', async () => {
		const { store, runLoader } = await createStoreWithAttacks([
			{ ...getWindowOn('2026-05-28'), painLevel: 7 },
		]);
		for (const date of ['2026-05-28', '2026-06-01'])
			await store.write((writer) => setAttackFreeDay(writer, date, true));

		const { days, lastAttackDate } = await runLoader(loadHomeOverview);
		expect(days.map(({ status }) => status)).toEqual([
			'no_entry',
			'attack',
			'no_entry',
			'no_entry',
			'no_entry',
			'attack_free',
			'no_entry',
		]);
		expect(lastAttackDate).toBe('2026-05-28');
	});

	it.each([
		['2026-06-01T23:59:00-07:00', false],
		['2026-06-02T00:00:00-07:00', true],
		['2026-06-02T15:59:00+09:00', false],
	])('counts 72 elapsed hours after travel, at %s', async (currentTime, isPromptExpected) => {
		const { runLoader } = await createStoreWithAttacks([{ startAt: '2026-05-30T09:00:00+02:00' }]);
		const { endPrompt } = await runLoader(loadHomeOverview, { now: currentTime });
		expect(endPrompt !== null).toBe(isPromptExpected);
	});

	it('treats the later of two attacks in progress as ongoing, and asks about the other', async () => {
		const { attacks, runLoader } = await createStoreWithAttacks([
			{ startAt: '2026-06-02T11:00:00Z' },
			{ startAt: '2026-06-02T12:00:00+02:00' },
		]);
		expect(await runLoader(loadHomeOverview)).toMatchObject({
			ongoing: { attack: attacks[0] },
			endPrompt: { attack: attacks[1], isSuperseded: true },
		});
	});
});

describe('loadHistory', () => {
	it('loads only the newest records until recordCount covers the log', async () => {
		const { attacks, runLoader } = await createStoreWithAttacks(
			Array.from({ length: 30 }, (_, index) => getWindowOn(addDays('2026-06-01', -7 * index))),
		);
		const firstPage = await runLoader(loadHistory, { range: null, recordCount: 10 });
		expect(firstPage.hasMore).toBe(true);
		expect(firstPage.entries.length).toBeLessThan(12);

		const wholeList = await runLoader(loadHistory, { range: null, recordCount: 40 });
		expect(wholeList).toMatchObject({ hasMore: false, entries: attacks.map(({ id }) => ({ id })) });
	});

	it('lists an attack in each month that it overlaps', async () => {
		const { runLoader } = await createStoreWithAttacks([
			{ startAt: '2026-03-31T22:00:00Z', endAt: '2026-04-01T02:00:00Z' },
			getWindowOn('2026-05-01'),
		]);
		for (const month of ['2026-03', '2026-04']) {
			expect((await runLoader(loadHistory, { range: getMonthBounds(month) })).entries).toHaveLength(
				1,
			);
		}
	});

	it('lists a dose whose attack was deleted on another device', async () => {
		const {
			store,
			attacks: [attack],
			runLoader,
		} = await createStoreWithAttacks([getWindowOn('2026-06-01')]);
		await store.write(async (writer) => {
			await writer.create('medicationDose', {
				attackId: attack.id,
				name: 'Naproxen',
				isAcute: true,
				takenAt: attack.startAt,
			});
			await writer.remove(attack.id);
		});
		expect((await runLoader(loadHistory, { range: null, recordCount: 10 })).entries).toMatchObject([
			{ type: 'medicationDose' },
		]);
	});
});

describe('listUsedChips', () => {
	it('orders by the use count of each name key, then by the latest use', async () => {
		const { runLoader } = await createStoreWithAttacks(
			[
				['Red wine', 'stress'],
				['Red wine', 'stress', 'alcohol'],
				['red  wine', 'stress'],
				['RED WINE', 'poor_sleep'],
			].map((triggers, index) => ({ ...getWindowOn(addDays('2026-05-01', index)), triggers })),
		);
		expect(await runLoader(listUsedChips, { field: 'triggers' })).toEqual([
			'Red wine',
			'stress',
			'poor_sleep',
			'alcohol',
		]);
	});

	it('counts warning signs of attacks and early signs together', async () => {
		const { store, runLoader } = await createStoreWithAttacks([
			{ ...getWindowOn('2016-06-01'), warningSigns: ['thirst', 'Cold hands'] },
		]);
		await store.write((writer) => writer.create('earlySign', { at: now, signs: ['Cold hands'] }));
		expect(await runLoader(listUsedChips, { field: 'warningSigns' })).toEqual([
			'Cold hands',
			'thirst',
		]);
	});
});
