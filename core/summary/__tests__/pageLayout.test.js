import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getRegionPaperSize } from '../index.js';

describe('getRegionPaperSize', () => {
	it('returns Letter for the regions that use it', () => {
		assert.deepEqual(['US', 'CA', 'PH'].map(getRegionPaperSize), ['letter', 'letter', 'letter']);
	});

	it('returns A4 for other and unknown regions', () => {
		assert.deepEqual(['GB', 'BR', null].map(getRegionPaperSize), ['a4', 'a4', 'a4']);
	});
});
