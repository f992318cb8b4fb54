import {
	createCipheriv,
	createDecipheriv,
	createSecretKey,
	hkdfSync,
	randomBytes,
} from 'node:crypto';

export const KEY_LENGTH = 32;

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/**
 * Derives an independent key for one purpose with HKDF-SHA-256.
 *
 * @param {Buffer | string} keyMaterial
 * @param {string} purpose
 * @returns {import('node:crypto').KeyObject}
 */
export function deriveKey(keyMaterial, purpose) {
	return createSecretKey(
		Buffer.from(hkdfSync('sha256', keyMaterial, 'fernshade', purpose, KEY_LENGTH)),
	);
}

/**
 * Encrypts with AES-256-GCM under a random IV.
 *
 * @param {import('node:crypto').KeyObject} key
 * @param {Buffer | string} plaintext
 * @param {Buffer | string} associatedData - Authenticated but not stored; decryption needs it too.
 * @returns {Buffer} The IV, the ciphertext and the authentication tag.
 */
export function encryptBytes(key, plaintext, associatedData) {
	const iv = randomBytes(IV_LENGTH);
	const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(associatedData);
	return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/**
 * Decrypts the result of `encryptBytes`.
 *
 * @param {import('node:crypto').KeyObject} key
 * @param {Buffer} encrypted
 * @param {Buffer | string} associatedData
 * @returns {Buffer}
 * @throws {Error} If `key`, `encrypted` or `associatedData` differs from the encryption's.
 */
export function decryptBytes(key, encrypted, associatedData) {
	const iv = encrypted.subarray(0, IV_LENGTH);
	const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_LENGTH })
		.setAAD(associatedData)
		.setAuthTag(encrypted.subarray(-TAG_LENGTH));
	const ciphertext = encrypted.subarray(IV_LENGTH, -TAG_LENGTH);
	return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}
