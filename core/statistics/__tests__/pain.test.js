import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getPeakPain } from '../index.js';

describe('getPeakPain', () => {
	it('returns the maximum level, including 0', () => {
		assert.equal(getPeakPain([{ level: 6 }, { level: 8 }, { level: 4 }]), 8);
		assert.equal(getPeakPain([{ level: 0 }, { deleted: true }]), 0);
	});

	it('returns null without a live pain point', () => {
		assert.equal(getPeakPain([{ deleted: true }]), null);
	});
});
