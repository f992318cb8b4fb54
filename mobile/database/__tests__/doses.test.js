import { buildAttack, buildDose, buildRecord } from '@fernshade/core/testing';
import { MINUTE_MS, toEpochMs } from '@fernshade/core/time';
import { createSeededStore } from '@/testing/createSeededStore';
import { createAttack, endAttack, updateAttack } from '../attackWrites';
import { listDosesOnDate, loadDoseEditor, loadRecentDoses } from '../doseRepository';
import { dismissFollowUp, logDose, rateDose, saveDose, toggleAttackDose } from '../doseWrites';

const NOW = '2026-06-15T12:00:00Z';
const TRIPTAN = { name: 'Sumatriptan', strength: '50 mg', drugClass: 'triptan', isAcute: true };

const createStore = (records = []) => createSeededStore(records, NOW);
const buildOngoingAttack = (startAt = '2026-06-15T08:00:00Z') =>
	buildAttack(startAt, { endAt: null });
const logTriptan = (writer) => logDose(writer, TRIPTAN);

describe('logDose', () => {
	it('logs one dose for ten fast taps, and lists its medication once', async () => {
		const { store, clock, listStored } = await createStore();
		await Promise.all(Array.from({ length: 10 }, () => store.write(logTriptan)));
		expect(await listStored('medicationDose')).toMatchObject([{ ...TRIPTAN, attackId: null }]);

		clock.nowMs += MINUTE_MS + 1;
		await store.write((writer) => logDose(writer, { ...TRIPTAN, name: 'sumatriptan ' }));
		expect(await listStored('medicationDose')).toHaveLength(2);
		expect(await listStored('medication')).toMatchObject([TRIPTAN]);
	});

	it("attaches to the ongoing attack, after a start from another device's fast clock", async () => {
		const attack = buildOngoingAttack('2026-06-15T12:05:00Z');
		const { store, listStored } = await createStore([attack]);
		await Promise.all([store.write(logTriptan), store.write(logTriptan)]);
		const doses = await listStored('medicationDose');
		expect(doses).toMatchObject([{ attackId: attack.id }]);
		expect(toEpochMs(doses[0].takenAt)).toBe(toEpochMs(attack.startAt) + 1);
	});

	it('lists the acute use of a drug that is listed only as a preventive', async () => {
		const { store, listStored } = await createStore([
			buildRecord('medication', { ...TRIPTAN, isAcute: false, endDate: '2026-01-01' }),
		]);
		await store.write(logTriptan);
		expect((await listStored('medication')).filter(({ isAcute }) => isAcute)).toMatchObject([
			TRIPTAN,
		]);
	});

	it('is undone together with the list entry that it added', async () => {
		const { store, listStored } = await createStore();
		await (await store.write(logTriptan)).undo();
		expect([await listStored('medicationDose'), await listStored('medication')]).toEqual([[], []]);
	});
});

describe('toggleAttackDose', () => {
	it('removes only the dose of its own attack and medication', async () => {
		const attack = buildOngoingAttack();
		const otherDoses = [
			buildDose('2026-06-15T07:00:00Z', TRIPTAN),
			buildDose('2026-06-15T09:00:00Z', { name: 'Naproxen', attackId: attack.id }),
		];
		const { store, listStored } = await createStore([attack, ...otherDoses]);
		const toggleDose = () => store.write((writer) => toggleAttackDose(writer, attack, TRIPTAN));
		await toggleDose();
		expect(await listStored('medicationDose')).toHaveLength(3);
		await toggleDose();
		expect(await listStored('medicationDose')).toEqual(otherDoses);
	});
});

describe('saveDose', () => {
	const attack = buildAttack('2026-06-10T14:10:30Z');

	it.each([
		['2026-06-10T14:09:00Z', null],
		['2026-06-10T14:10:00Z', attack.id],
		['2026-06-10T15:10:00Z', attack.id],
		['2026-06-10T15:11:00Z', null],
	])('resolves the attack of a new or moved dose at %s', async (takenAt, attackId) => {
		const dose = buildDose('2026-06-10T14:30:00Z', { attackId: attack.id });
		const { store, listStored } = await createStore([attack, dose]);
		await store.write((writer) => saveDose(writer, { ...dose, takenAt }, dose));
		await store.write((writer) => saveDose(writer, { ...TRIPTAN, takenAt }, null));
		expect(await listStored('medicationDose')).toMatchObject([{ attackId }, { attackId }]);
	});

	it('changes neither the attack nor the list when only the rating changes', async () => {
		const dose = buildDose('2026-06-10T13:00:00Z', { attackId: attack.id });
		const { store, listStored } = await createStore([attack, dose]);
		await store.write((writer) => saveDose(writer, { ...dose, helped: 'no' }, dose));
		expect(await listStored('medicationDose')).toMatchObject([
			{ attackId: attack.id, helped: 'no' },
		]);
		expect(await listStored('medication')).toEqual([]);
	});
});

describe('reassignAttackDoses', () => {
	async function listAttackIdsAfter({ store, listStored }, attack, changes) {
		await store.write((writer) => updateAttack(writer, attack.id, changes));
		return (await listStored('medicationDose')).map(({ attackId }) => attackId);
	}

	it('follows the start of an attack in progress in both directions', async () => {
		const attack = buildOngoingAttack(NOW);
		const doses = ['10:59', '11:40'].map((time) => buildDose(`2026-06-15T${time}:00Z`));
		const context = await createStore([attack, ...doses]);
		const startAt = '2026-06-15T11:00:00Z';
		expect(await listAttackIdsAfter(context, attack, { startAt })).toEqual([null, attack.id]);
		expect(await listAttackIdsAfter(context, attack, { startAt: NOW })).toEqual([null, null]);
	});

	it("keeps an ended attack's doses, and takes none from another attack", async () => {
		const [attack, otherAttack] = ['08', '10'].map((hour) =>
			buildAttack(`2026-06-10T${hour}:00:00Z`),
		);
		const context = await createStore([
			attack,
			otherAttack,
			buildDose(attack.startAt, { attackId: attack.id }),
			buildDose(otherAttack.startAt, { attackId: otherAttack.id }),
			buildDose('2026-06-10T12:00:00Z'),
			buildDose('2026-06-10T12:01:00Z'),
		]);
		const changes = { startAt: '2026-06-10T08:30:00Z', endAt: '2026-06-10T12:00:00Z' };
		expect(await listAttackIdsAfter(context, attack, changes)).toEqual([
			attack.id,
			otherAttack.id,
			attack.id,
			null,
		]);
	});

	it('attaches the doses in the window of a new past attack', async () => {
		const { store, listStored } = await createStore(
			['07:00', '09:00', '12:01'].map((time) => buildDose(`2026-06-10T${time}:00Z`)),
		);
		const { result: attack } = await store.write((writer) =>
			createAttack(writer, { startAt: '2026-06-10T08:00:00Z', endAt: '2026-06-10T12:00:00Z' }),
		);
		const doses = await listStored('medicationDose');
		expect(doses.map(({ attackId }) => attackId)).toEqual([null, attack.id, null]);
	});
});

describe('loadRecentDoses', () => {
	it('keeps the last acute dose for 24 hours, and ignores preventives', async () => {
		const dose = buildDose('2026-06-14T12:00:01Z');
		const { load } = await createStore([
			dose,
			buildDose('2026-06-15T08:00:00Z', { isAcute: false }),
		]);
		expect((await load(loadRecentDoses)).lastDose).toEqual(dose);
		expect((await load(loadRecentDoses, { now: '2026-06-15T12:00:01Z' })).lastDose).toBeNull();
	});

	it('offers an unrated dose from 2 to 48 hours old, until it is answered with "unsure"', async () => {
		const dose = buildDose('2026-06-15T10:00:00Z');
		const { store, load } = await createStore([
			dose,
			buildDose('2026-06-15T10:00:01Z'),
			buildDose('2026-06-13T11:59:59Z'),
			buildDose('2026-06-15T06:00:00Z', { helped: 'no' }),
		]);
		expect((await load(loadRecentDoses)).unratedDoses).toEqual([dose]);
		await store.write((writer) => rateDose(writer, dose, 'unsure'));
		expect((await load(loadRecentDoses)).unratedDoses).toEqual([]);
	});

	it("leaves an attack's doses to its follow-up", async () => {
		const attack = buildOngoingAttack();
		const { store, load } = await createStore([
			attack,
			buildDose(attack.startAt, { attackId: attack.id }),
		]);
		expect((await load(loadRecentDoses)).unratedDoses).toEqual([]);
		for (const operation of [endAttack, dismissFollowUp]) {
			await store.write((writer) => operation(writer, attack));
			expect((await load(loadRecentDoses)).unratedDoses).toEqual([]);
		}
	});
});

describe('listDosesOnDate', () => {
	it('uses the stored offset of each dose', async () => {
		const doses = ['2026-01-31T00:00:00+14:00', '2026-01-31T23:59:00-12:00'].map((time) =>
			buildDose(time),
		);
		const { load } = await createStore([...doses, buildDose('2026-02-01T00:30:00+01:00')]);
		expect(await load(listDosesOnDate, { date: '2026-01-31' })).toEqual(doses);
	});
});

describe('loadDoseEditor', () => {
	it('resolves to null for an id of another type or of no record', async () => {
		const attack = buildOngoingAttack();
		const { load } = await createStore([attack]);
		expect(await load(loadDoseEditor, { doseId: attack.id })).toBeNull();
		expect(await load(loadDoseEditor, { attackId: 'unknown' })).toBeNull();
	});
});
