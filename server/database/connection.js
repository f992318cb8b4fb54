import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

// pg reads its default user name from USER, which containers and service managers may not set.
pg.defaults.user ??= userInfo().username;

/**
 * Creates a Drizzle database over a connection pool, which is `database.$client`.
 *
 * @param {string} databaseUrl
 * @param {{ logger: import('pino').Logger }} options
 * @returns {import('drizzle-orm/node-postgres').NodePgDatabase}
 */
export function connectDatabase(databaseUrl, { logger }) {
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
	});
	// The pool replaces the connection; without a listener the event would end the process.
	pool.on('error', (error) => logger.warn({ code: error.code }, 'Idle database connection failed'));
	return drizzle({ client: pool, casing: 'snake_case' });
}
