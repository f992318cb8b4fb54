import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/**
 * Applies pending migrations under an advisory lock, so that processes may start concurrently.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @returns {Promise<void>}
 */
export async function migrateDatabase(database) {
	const client = await database.$client.connect();
	try {
		await client.query("select pg_advisory_lock(hashtext('fernshade_migrations'))");
		await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
	} finally {
		// Destroying the connection releases the lock.
		client.release(true);
	}
}
