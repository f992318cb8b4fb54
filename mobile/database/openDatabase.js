import { drizzle } from 'drizzle-orm/sqlite-proxy/driver';
import { createTaskQueue } from '@/lib/taskQueue';
import migrationBundle from './migrations/migrations';

/**
 * @typedef {object} SqliteConnection
 * @property {(sql: string, params: unknown[]) => Promise<unknown[][]>} execute
 * @property {(sql: string) => Promise<void>} executeScript
 * @property {() => Promise<void>} close
 */

// Record ids are random, so a bulk write changes most pages of the id index. Large pages, and a
// cache that holds a ten-year index, keep the number of file operations low.
const CONNECTION_PRAGMAS =
	'pragma secure_delete = on; pragma page_size = 32768; pragma cache_size = -16000';

async function applyMigrations(connection) {
	const scripts = Object.values(migrationBundle.migrations);
	const [[storedVersion]] = await connection.execute('pragma user_version', []);
	if (storedVersion > scripts.length) {
		throw new Error(`user_version ${storedVersion} is newer than the supported ${scripts.length}`);
	}
	for (let version = storedVersion + 1; version <= scripts.length; version += 1) {
		await connection.executeScript(
			`begin; ${scripts[version - 1]}\n; pragma user_version = ${version}; commit;`,
		);
	}
}

/**
 * Migrates a SQLite connection and serializes access to it. `read` and `transaction` pass a Drizzle
 * handle to their callback, which must use only that handle: a nested call would deadlock.
 *
 * @param {SqliteConnection} connection
 * @returns {Promise<{ read: Function, transaction: Function, close: () => Promise<void> }>}
 */
export async function openDatabase(connection) {
	try {
		await connection.executeScript(CONNECTION_PRAGMAS);
		await applyMigrations(connection);
	} catch (error) {
		await connection.close();
		throw error;
	}

	const enqueue = createTaskQueue();
	const handle = drizzle(
		async (sql, params, method) => {
			const rows = await connection.execute(sql, params);
			return { rows: method === 'get' ? rows[0] : rows };
		},
		undefined,
		{ casing: 'snake_case' },
	);

	return {
		read: (callback) => enqueue(() => callback(handle)),
		transaction: (callback) => enqueue(() => handle.transaction(callback)),
		close: () => enqueue(() => connection.close()),
	};
}
