import { buildAttack, buildDailyDoses, buildDose, buildRecord } from '@fernshade/core/testing';
import { createSeededStore } from '@/testing/createSeededStore';
import { loadMedicationOptions, pickDrugFields, planDoseCorrection } from '../medicationRepository';
import { saveMedication } from '../medicationWrites';

const createStore = (records) => createSeededStore(records, '2026-06-15T12:00:00Z');
const buildMedication = (name, fields) =>
	buildRecord('medication', { name, isAcute: true, ...fields });
const listNames = (medications) => medications.map(({ name }) => name);

function buildEdit(medication, changes) {
	const baseFields = pickDrugFields(medication ?? buildMedication(changes.name));
	return { medication, fields: { ...baseFields, startDate: null, endDate: null, ...changes } };
}

describe('loadMedicationOptions', () => {
	it('puts acute medications first, by use, and sets stopped and unlisted ones apart', async () => {
		const { load } = await createStore([
			...['Aspirin', 'Sumatriptan', 'Sumatriptan'].map((name) => buildMedication(name)),
			buildMedication('Propranolol', { isAcute: false }),
			buildMedication('Topiramate', { isAcute: false, endDate: '2026-06-14' }),
			...buildDailyDoses('2026-05', 9, { name: 'Propranolol', isAcute: false }),
			...buildDailyDoses('2026-05', 2, { name: 'sumatriptan' }),
			buildDose('2026-05-20T09:00:00Z', { name: 'Nurtec ODT' }),
		]);
		const { usualMedications, otherMedications } = await load(loadMedicationOptions);
		expect(listNames(usualMedications)).toEqual(['Sumatriptan', 'Aspirin', 'Propranolol']);
		expect(otherMedications).toMatchObject([
			{ name: 'Topiramate', isAcute: false },
			{ name: 'Nurtec ODT', isAcute: null },
		]);
	});

	it('keeps the most used name first when its strength changes, then orders its strengths', async () => {
		const { load } = await createStore([
			buildMedication('Aspirin'),
			...['100 mg', '50 mg'].map((strength) => buildMedication('Sumatriptan', { strength })),
			...buildDailyDoses('2026-04', 3, { strength: '25 mg' }),
			...buildDailyDoses('2026-05', 1, { strength: '50 mg' }),
			...buildDailyDoses('2026-05', 2, { name: 'Aspirin' }),
		]);
		expect((await load(loadMedicationOptions)).usualMedications).toMatchObject([
			{ strength: '50 mg' },
			{ strength: '100 mg' },
			{ name: 'Aspirin' },
		]);
	});

	it('reports the last dose of a drug under its brand name', async () => {
		const dose = buildDose('2026-06-15T09:00:00Z', { name: 'Imitrex' });
		const { load } = await createStore([
			buildMedication('Sumatriptan'),
			buildDose('2026-06-01T09:00:00Z'),
			dose,
		]);
		expect((await load(loadMedicationOptions)).usualMedications[0].lastTakenAt).toBe(dose.takenAt);
	});

	it('does not reorder for the doses of the excluded attack', async () => {
		const attack = buildAttack('2026-06-15T09:00:00Z');
		const { load } = await createStore([
			...['Aspirin', 'Sumatriptan'].map((name) => buildMedication(name)),
			buildDose(attack.startAt, { attackId: attack.id }),
		]);
		const { usualMedications } = await load(loadMedicationOptions, { excludedAttackId: attack.id });
		expect(listNames(usualMedications)).toEqual(['Aspirin', 'Sumatriptan']);
	});
});

describe('planDoseCorrection', () => {
	it('leaves the doses of the other use of a drug that is listed both ways', async () => {
		const [acuteEntry, preventiveEntry] = [true, false].map((isAcute) =>
			buildMedication('Vydura', { isAcute }),
		);
		const [acuteDose, preventiveDose] = [true, false].map((isAcute) =>
			buildDose('2026-06-01T09:00:00Z', { name: 'VYDURA', isAcute }),
		);
		const { load } = await createStore([acuteEntry, preventiveEntry, acuteDose, preventiveDose]);
		expect(await load(planDoseCorrection, buildEdit(acuteEntry, { name: 'Rimegepant' }))).toEqual({
			doseIds: [acuteDose.id],
			changes: { name: 'Rimegepant' },
		});
	});

	it('offers nothing for a new strength, or for adding the second use of a drug', async () => {
		const medication = buildMedication('Vydura');
		const { load } = await createStore([
			medication,
			...buildDailyDoses('2026-05', 2, { name: 'Vydura' }),
		]);
		for (const edit of [
			buildEdit(medication, { strength: '75 mg' }),
			buildEdit(null, { name: 'Vydura', isAcute: false }),
		]) {
			expect((await load(planDoseCorrection, edit)).doseIds).toEqual([]);
		}
	});

	it('offers to correct imported doses when their medication is added as a preventive', async () => {
		const { load } = await createStore(buildDailyDoses('2026-05', 3, { name: 'MAGNÉSIUM' }));
		const { doseIds, changes } = await load(
			planDoseCorrection,
			buildEdit(null, { name: 'Magnésium', isAcute: false }),
		);
		expect([doseIds.length, changes]).toEqual([3, { isAcute: false }]);
	});
});

describe('saveMedication', () => {
	it('merges a renamed entry and its doses into the entry that has the name', async () => {
		const brandEntry = buildMedication('Imitrex', { strength: '50 mg' });
		const genericEntry = buildMedication('Sumatriptan');
		const doses = buildDailyDoses('2026-05', 2, { name: 'Imitrex', strength: '100 mg' });
		const { store, load, listStored } = await createStore([brandEntry, genericEntry, ...doses]);
		const edit = buildEdit(brandEntry, { name: 'sumatriptan' });
		const correction = await load(planDoseCorrection, edit);
		await store.write((writer) => writer.remove(doses[0].id));
		await store.write((writer) => saveMedication(writer, { ...edit, correction }));

		expect(await listStored('medication')).toMatchObject([
			{ id: genericEntry.id, name: 'Sumatriptan', strength: '50 mg' },
		]);
		expect(await listStored('medicationDose')).toMatchObject([
			{ name: 'Sumatriptan', strength: '100 mg' },
		]);
	});

	it.each([
		['another strength', { strength: '50 mg' }, { strength: '100 mg' }, 2],
		['the other use', {}, { isAcute: false }, 2],
		['a second course', { isAcute: false, endDate: '2025-01-01' }, { isAcute: false }, 2],
		['another spelling', { strength: '50 mg' }, { strength: '50MG' }, 1],
	])('counts the entries after adding %s', async (_, storedFields, addedFields, expectedCount) => {
		const { store, listStored } = await createStore([buildMedication('Sumatriptan', storedFields)]);
		await store.write((writer) =>
			saveMedication(writer, buildEdit(null, { name: 'sumatriptan ', ...addedFields })),
		);
		expect(listNames(await listStored('medication'))).toEqual(
			Array(expectedCount).fill('Sumatriptan'),
		);
	});
});
