import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decryptBytes, deriveKey, encryptBytes } from '../cipher.js';

const KEY = deriveKey('key material', 'purpose');

describe('encryptBytes', () => {
	it('never repeats a ciphertext', () => {
		assert.notDeepEqual(encryptBytes(KEY, 'Aura', 'row'), encryptBytes(KEY, 'Aura', 'row'));
	});
});

describe('decryptBytes', () => {
	it('needs the same key, associated data and bytes', () => {
		const encrypted = encryptBytes(KEY, 'Aura', 'row');
		assert.equal(decryptBytes(KEY, encrypted, 'row').toString(), 'Aura');
		assert.throws(() => decryptBytes(deriveKey('key material', 'other'), encrypted, 'row'));
		assert.throws(() => decryptBytes(KEY, encrypted, 'other row'));
		for (const [index, byte] of encrypted.entries()) {
			assert.throws(
				() => decryptBytes(KEY, encrypted.with(index, byte ^ 1), 'row'),
				/authenticate/,
			);
		}
	});
});
