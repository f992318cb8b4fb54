import { eq } from 'drizzle-orm';
import { keyValues } from './tables';

/**
 * Reads a device-local JSON value.
 *
 * @param {object} reader
 * @param {string} key
 * @returns {Promise<any>} Null when the key is unset.
 */
export async function getValue(reader, key) {
	const [row] = await reader.select().from(keyValues).where(eq(keyValues.key, key));
	return row?.value ?? null;
}

/**
 * Writes a device-local JSON value.
 *
 * @param {object} transaction
 * @param {string} key
 * @param {any} value - Null deletes the key.
 * @returns {Promise<void>}
 */
export async function setValue(transaction, key, value) {
	if (value === null) {
		await transaction.delete(keyValues).where(eq(keyValues.key, key));
		return;
	}
	await transaction
		.insert(keyValues)
		.values({ key, value })
		.onConflictDoUpdate({ target: keyValues.key, set: { value } });
}
