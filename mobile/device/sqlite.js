import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

async function executeStatement(database, sql, params) {
	const statement = await database.prepareAsync(sql);
	let rows;
	try {
		rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
	} catch (error) {
		// Finalizing a failed statement rejects too, with a message that would hide the cause.
		await Promise.allSettled([statement.finalizeAsync()]);
		throw error;
	}
	await statement.finalizeAsync();
	return rows;
}

export const sqlite = {
	/** Opens or creates a database file and returns its `SqliteConnection`. */
	async openConnection(fileName) {
		const database = await openDatabaseAsync(fileName, { useNewConnection: true });
		return {
			execute: (sql, params) => executeStatement(database, sql, params),
			executeScript: (sql) => database.execAsync(sql),
			close: () => database.closeAsync(),
		};
	},

	/** Deletes a database file, which must exist and be closed. */
	deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
