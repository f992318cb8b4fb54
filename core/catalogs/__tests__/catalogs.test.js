import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findCatalogMedication, getChipLabel, getNameKey, normalizeChip } from '../index.js';

describe('getNameKey', () => {
	it('ignores case, spacing and Unicode composition', () => {
		assert.equal(getNameKey('  Cafe\u0301   Noir '), 'caf\u00e9 noir');
	});
});

describe('normalizeChip', () => {
	it('maps a built-in label to its key and keeps other text', () => {
		assert.equal(normalizeChip(' light  Sensitivity'), 'light_sensitivity');
		assert.equal(normalizeChip(' Red wine '), 'Red wine');
	});
});

describe('getChipLabel', () => {
	it('treats a prototype property name as a custom chip', () => {
		assert.equal(getChipLabel('stiff_neck'), 'Stiff neck');
		assert.equal(getChipLabel('constructor'), 'constructor');
	});
});

describe('findCatalogMedication', () => {
	it('matches brand names and either generic name', () => {
		assert.equal(findCatalogMedication('imitrex').name, 'Sumatriptan');
		assert.equal(findCatalogMedication('Paracetamol').name, 'Acetaminophen (paracetamol)');
		assert.equal(findCatalogMedication('Ginger tea'), null);
	});
});
