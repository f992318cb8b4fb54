import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createMedicationDraft, getMedicationKey, searchMedications } from '../index.js';

const searchNames = (...options) => searchMedications(...options).map(({ name }) => name);

describe('createMedicationDraft', () => {
	it('separates a trailing strength and presets class and use', () => {
		assert.deepEqual(createMedicationDraft(' advil  400MG '), {
			name: 'advil',
			strength: '400 mg',
			drugClass: 'non_opioid_analgesic',
			isAcute: true,
		});
		assert.equal(createMedicationDraft('Topamax').isAcute, false);
	});

	it('keeps a number that is part of a name', () => {
		const { name, drugClass } = createMedicationDraft('Tylenol 3');
		assert.deepEqual([name, drugClass], ['Tylenol 3', 'combination_analgesic']);
	});

	it('presets no use for a drug used both ways or an unknown name', () => {
		for (const name of ['Rimegepant', 'Nurtec ODT', 'Ginger']) {
			assert.equal(createMedicationDraft(name).isAcute, null);
		}
	});
});

describe('searchMedications', () => {
	it('lists a drug once, under the name that matches best', () => {
		assert.deepEqual(searchNames('imi'), ['Imitrex']);
		assert.deepEqual(searchNames('nara'), ['Naratriptan']);
		assert.deepEqual(searchNames('paracet'), ['Acetaminophen (paracetamol)']);
	});

	it('matches inside a word only when no word starts with the query', () => {
		assert.deepEqual(searchNames('tyl'), ['Tylenol', 'Tylenol 3']);
		assert.deepEqual(searchNames('triptyl'), ['Amitriptyline', 'Nortriptyline']);
	});

	it('ranks a single drug before its combinations', () => {
		assert.deepEqual(searchNames('NAPROXEN '), ['Naproxen', 'Sumatriptan + naproxen']);
	});

	it("answers a brand name with the member's entry of the same drug", () => {
		const knownMedications = [{ name: 'Sumatriptan' }, { name: 'Ginger' }];
		assert.deepEqual(searchNames('imitrex', knownMedications), ['Sumatriptan']);
		assert.deepEqual(searchNames('ging', knownMedications), ['Ginger']);
	});

	it("lists the member's entries, then common drugs, for an empty query", () => {
		assert.deepEqual(searchNames('', [{ name: 'Imigran' }]).slice(0, 2), ['Imigran', 'Ibuprofen']);
	});

	it('applies a typed strength to the results', () => {
		assert.equal(searchMedications('riza 10mg')[0].strength, '10 mg');
	});

	it('treats pattern characters as text', () => assert.deepEqual(searchNames('.*'), []));
});

describe('getMedicationKey', () => {
	it('ignores case and spacing, and separates the two uses of a drug', () => {
		const key = getMedicationKey({ name: 'Rimegepant', strength: '75 mg', isAcute: true });
		const variant = { name: 'rimegepant ', strength: '75MG' };
		assert.equal(getMedicationKey({ ...variant, isAcute: true }), key);
		assert.notEqual(getMedicationKey({ ...variant, isAcute: false }), key);
	});
});
