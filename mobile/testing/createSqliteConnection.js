import Database from 'better-sqlite3';

/**
 * Implements `SqliteConnection` with better-sqlite3, since expo-sqlite does not run under Jest.
 * Closing it keeps the data, so passing the same `sqlite` again simulates a restart.
 *
 * @param {import('better-sqlite3').Database} [sqlite]
 * @returns {import('@/database/openDatabase').SqliteConnection}
 */
export function createSqliteConnection(sqlite = new Database(':memory:')) {
	return {
		async execute(sql, params) {
			const statement = sqlite.prepare(sql);
			if (statement.reader) return statement.raw().all(...params);
			statement.run(...params);
			return [];
		},
		executeScript: async (sql) => void sqlite.exec(sql),
		close: async () => {},
	};
}
