import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDatabaseUnavailable } from './isDatabaseUnavailable.js';

const CONNECTION_TIMEOUT_MS = 8000;
export const QUERY_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
// The query timeout ends only the client's wait. PostgreSQL would keep a blocked query's connection
// until the lock is free, and the locks of a client that vanished until TCP gives up, hours later.
// These are statements because connection poolers refuse unknown startup parameters.
const SESSION_SETTINGS = "set lock_timeout = '8s'; set idle_in_transaction_session_timeout = '30s'";

// pg reads its default user name from USER, which containers and service managers may not set.
pg.defaults.user ??= userInfo().username;

const createDrizzle = (client) => drizzle({ client, casing: 'snake_case' });

// Drizzle's pooled transaction never releases its connection if BEGIN fails, so outages would
// exhaust the pool.
async function runTransaction(pool, callback, config) {
	const client = await pool.connect();
	let shouldDestroyClient = false;
	try {
		return await createDrizzle(client).transaction(callback, config);
	} catch (error) {
		shouldDestroyClient = isDatabaseUnavailable(error);
		throw error;
	} finally {
		client.release(shouldDestroyClient);
	}
}

/**
 * Creates a Drizzle database over a connection pool, which is `database.$client`. The pool
 * replaces failed connections, so it recovers from an outage.
 *
 * @param {string} databaseUrl
 * @param {{ logger: import('pino').Logger }} options
 * @returns {import('drizzle-orm/node-postgres').NodePgDatabase}
 */
export function connectDatabase(databaseUrl, { logger }) {
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		query_timeout: QUERY_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
		onConnect: (client) => client.query(SESSION_SETTINGS),
	});
	// Without listeners these events would end the process. The pool reports idle connections only.
	const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
	pool.on('error', logConnectionError);
	pool.on('acquire', (client) => client.on('error', logConnectionError));
	pool.on('release', (_error, client) => client.off('error', logConnectionError));

	return Object.assign(createDrizzle(pool), {
		transaction: (callback, config) => runTransaction(pool, callback, config),
	});
}
