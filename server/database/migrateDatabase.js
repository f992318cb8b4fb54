import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/**
 * Applies pending migrations under an advisory lock, so that processes may start concurrently.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @returns {Promise<void>}
 */
export async function migrateDatabase(database) {
	// A migration, or the wait for another process's, may exceed the pool's query timeout.
	const client = new pg.Client({ ...database.$client.options, query_timeout: 0 });
	await client.connect();
	try {
		await client.query("select pg_advisory_lock(hashtext('fernshade_migrations'))");
		await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
	} finally {
		// Closing the connection releases the lock.
		await client.end();
	}
}
