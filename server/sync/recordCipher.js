/**
 * Computes a record's key. It depends on the user, so equal ids in two accounts cannot be matched.
 *
 * @param {object} keyring
 * @param {string} userId
 * @param {string} recordId
 * @returns {Buffer}
 */
export function computeRecordKey(keyring, userId, recordId) {
	return keyring.computeHash('record-key', userId, recordId);
}

/**
 * Converts a record to a row whose payload decrypts only under that row's key.
 *
 * @param {object} keyring
 * @param {string} userId
 * @param {object} record - Validated by `parseRecord`.
 * @returns {{ recordKey: Buffer, updatedAt: string, payload: Buffer }}
 */
export function encryptRecord(keyring, userId, record) {
	const recordKey = computeRecordKey(keyring, userId, record.id);
	const payload = keyring.encryptText(JSON.stringify(record), recordKey);
	return { recordKey, updatedAt: record.updatedAt, payload };
}

/**
 * Converts a row back to its record.
 *
 * @param {object} keyring
 * @param {{ recordKey: Buffer, payload: Buffer }} row
 * @returns {object}
 */
export function decryptRecord(keyring, { recordKey, payload }) {
	return JSON.parse(keyring.decryptText(payload, recordKey));
}
