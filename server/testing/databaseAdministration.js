import pg from 'pg';
// Sets the default user name of pg.
import '../database/connection.js';

const INVALID_CATALOG_NAME = '3D000';

/**
 * Runs one statement on a connection of its own.
 *
 * @param {string} databaseUrl
 * @param {string} statement
 * @returns {Promise<void>}
 */
export async function executeStatement(databaseUrl, statement) {
	const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		await client.query(statement);
	} finally {
		await client.end();
	}
}

/**
 * Returns the URL of another database on the same PostgreSQL server.
 *
 * @param {string} databaseUrl
 * @param {string} databaseName
 * @returns {string}
 */
export function replaceDatabaseName(databaseUrl, databaseName) {
	return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/**
 * Creates the database that `databaseUrl` names, unless it exists. A connection failure propagates.
 *
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfMissing(databaseUrl) {
	try {
		await executeStatement(databaseUrl, 'select 1');
	} catch (error) {
		if (error.code !== INVALID_CATALOG_NAME) throw error;
		const databaseName = pg.escapeIdentifier(new pg.Client(databaseUrl).database);
		await executeStatement(
			replaceDatabaseName(databaseUrl, 'postgres'),
			`create database ${databaseName} template template0 encoding 'UTF8'`,
		);
	}
}
