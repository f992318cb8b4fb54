import { openDatabase } from '@/database/openDatabase';
import { listRecordsAfter, mergeCopiedRecords } from '@/database/syncRepository';

const getFileName = (userId) => `${userId}.db`;

/**
 * Opens, or creates, the database of one account.
 *
 * @param {object} sqlite
 * @param {string} userId
 * @returns {Promise<object>} See `openDatabase`.
 */
export async function openAccountDatabase(sqlite, userId) {
	return openDatabase(await sqlite.openConnection(getFileName(userId)));
}

/**
 * Deletes the closed database of one account, also when it is missing or corrupt.
 *
 * @param {object} sqlite
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteAccountDatabase(sqlite, userId) {
	// `deleteDatabase` rejects a missing file and ignores a rollback journal left by a kill. Opening
	// creates the former; a read removes the latter, and fails harmlessly on a corrupt file.
	const connection = await sqlite.openConnection(getFileName(userId));
	await Promise.allSettled([connection.execute('pragma user_version', [])]);
	await connection.close();
	await sqlite.deleteDatabase(getFileName(userId));
}

/**
 * Copies the records of another database on this device into the open account and queues them.
 * The later `updatedAt` wins, so an interrupted copy can be repeated.
 *
 * @param {object} sqlite
 * @param {{ sourceUserId: string, account: object }} options
 * @returns {Promise<void>}
 */
export async function copyAccountRecords(sqlite, { sourceUserId, account }) {
	const source = await openAccountDatabase(sqlite, sourceUserId);
	const readBatch = (afterId) => source.read((reader) => listRecordsAfter(reader, afterId));
	try {
		let batch = await readBatch('');
		while (batch.length > 0) {
			await account.database.transaction((transaction) => mergeCopiedRecords(transaction, batch));
			batch = await readBatch(batch.at(-1).id);
		}
	} finally {
		account.trackingStore.notify('local');
		await source.close();
	}
}
