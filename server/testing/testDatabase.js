import { randomBytes } from 'node:crypto';
import { connectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { createLogger } from '../logging/createLogger.js';
import {
	createDatabaseIfMissing,
	executeStatement,
	replaceDatabaseName,
} from './databaseAdministration.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost/postgres';

/**
 * Creates a temporary database without tables on the server of `DATABASE_URL`, or on localhost.
 *
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createEmptyDatabase() {
	const databaseName = `fernshade_test_${randomBytes(8).toString('hex')}`;
	const databaseUrl = replaceDatabaseName(SERVER_URL, databaseName);
	await createDatabaseIfMissing(databaseUrl);
	return {
		databaseUrl,
		drop: () =>
			executeStatement(
				replaceDatabaseName(SERVER_URL, 'postgres'),
				`drop database ${databaseName} with (force)`,
			),
	};
}

/**
 * Creates and connects to a temporary, migrated database, for tests that need no server.
 *
 * @returns {Promise<{ database: object, databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createTestDatabase() {
	const { databaseUrl, drop } = await createEmptyDatabase();
	const database = connectDatabase(databaseUrl, { logger: createLogger({ level: 'silent' }) });
	await migrateDatabase(database);
	return { database, databaseUrl, drop: () => database.$client.end().then(drop) };
}
