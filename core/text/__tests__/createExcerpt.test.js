import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createExcerpt } from '../createExcerpt.js';

describe('createExcerpt', () => {
	it('joins lines', () => {
		assert.equal(createExcerpt('One\n\n two'), 'One two');
	});

	it('keeps 140 characters and shortens 141 at a code point boundary', () => {
		assert.equal(createExcerpt('🌿'.repeat(140)), '🌿'.repeat(140));
		assert.equal(createExcerpt('🌿'.repeat(141)), `${'🌿'.repeat(139)}…`);
	});
});
