import { createHmac, randomBytes } from 'node:crypto';
import { decryptBytes, deriveKey, encryptBytes, KEY_LENGTH } from './cipher.js';
import { masterKeys } from './tables.js';

const MASTER_KEY_PURPOSE = 'master-key';

function wrapMasterKey(masterKey, serverSecret) {
	return encryptBytes(deriveKey(serverSecret, MASTER_KEY_PURPOSE), masterKey, MASTER_KEY_PURPOSE);
}

function unwrapMasterKey(encryptedKey, serverSecret) {
	const wrappingKey = deriveKey(serverSecret, MASTER_KEY_PURPOSE);
	try {
		return decryptBytes(wrappingKey, encryptedKey, MASTER_KEY_PURPOSE);
	} catch (cause) {
		throw new Error('SERVER_SECRET does not decrypt the master key of this database', { cause });
	}
}

/**
 * Loads the keys of a database, creating its master key on first use.
 *
 * `computeHash(purpose, ...values)` returns a keyed hash as a Buffer. `encryptText(text,
 * associatedData)` and `decryptText(buffer, associatedData)` use AES-256-GCM.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @param {string} serverSecret
 * @returns {Promise<{ computeHash: Function, encryptText: Function, decryptText: Function }>}
 * @throws {Error} If the master key was stored under another secret.
 */
export async function loadKeyring(database, serverSecret) {
	await database
		.insert(masterKeys)
		.values({ encryptedKey: wrapMasterKey(randomBytes(KEY_LENGTH), serverSecret) })
		.onConflictDoNothing();
	const [{ encryptedKey }] = await database.select().from(masterKeys);
	const masterKey = unwrapMasterKey(encryptedKey, serverSecret);
	const hashKey = deriveKey(masterKey, 'hash');
	const encryptionKey = deriveKey(masterKey, 'encryption');

	return {
		computeHash: (purpose, ...values) =>
			createHmac('sha256', hashKey)
				.update(JSON.stringify([purpose, ...values]))
				.digest(),
		encryptText: (text, associatedData) => encryptBytes(encryptionKey, text, associatedData),
		decryptText: (encrypted, associatedData) =>
			decryptBytes(encryptionKey, encrypted, associatedData).toString(),
	};
}

/**
 * Encrypts the master key under a new secret. Every derived key stays the same.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @param {{ currentSecret: string, newSecret: string }} secrets
 * @returns {Promise<void>}
 * @throws {Error} If `currentSecret` is wrong, or the database has no master key yet.
 */
export function rotateServerSecret(database, { currentSecret, newSecret }) {
	return database.transaction(async (transaction) => {
		const [row] = await transaction.select().from(masterKeys).for('update');
		if (!row) throw new Error('This database has no master key: the server has never started');
		const masterKey = unwrapMasterKey(row.encryptedKey, currentSecret);
		await transaction.update(masterKeys).set({ encryptedKey: wrapMasterKey(masterKey, newSecret) });
	});
}
