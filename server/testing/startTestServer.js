import { createServer } from '../createServer.js';
import { connectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { createLogger } from '../logging/createLogger.js';
import { PushGateway } from '../notifications/PushGateway.js';
import { createRealtime } from '../realtime/createRealtime.js';
import { createMember } from './createMember.js';
import { createMemoryMailer } from './memoryMailer.js';
import { createTestClient } from './testClient.js';
import { createTestClock } from './testClock.js';
import { createEmptyDatabase } from './testDatabase.js';

export const TEST_CONFIG = {
	serverSecret: 'test-secret-of-at-least-32-characters',
	supportEmail: 'support@fernshade.test',
	trustProxy: 0,
};

/**
 * Starts the production application on a free loopback port, without its jobs.
 *
 * The result holds every service (`database`, `clock`, `mailer`…), `url`, `databaseUrl`, `logLines`,
 * a `client` without a token, and `signIn({ email?, profile? })`, which resolves with a
 * `createTestClient` that also has `email`, `token` and `user`.
 *
 * @param {object} [options] - Other keys replace dependencies of `createServer`.
 * @param {string} [options.databaseUrl] - Another server's, to share its database. By default a
 *   temporary database is created, which `close` drops.
 * @param {object} [options.clock] - By default a new `createTestClock()`.
 * @param {object} [options.config]
 * @returns {Promise<object>}
 */
export async function startTestServer({
	databaseUrl: sharedDatabaseUrl,
	clock = createTestClock(),
	config,
	...overrides
} = {}) {
	const ownDatabase = sharedDatabaseUrl ? null : await createEmptyDatabase();
	const databaseUrl = sharedDatabaseUrl ?? ownDatabase.databaseUrl;
	const logLines = [];
	const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
	const database = connectDatabase(databaseUrl, { logger });
	await migrateDatabase(database);
	const realtime = await createRealtime({ database, logger });
	const { app, services, listen, close } = await createServer({
		database,
		realtime,
		mailer: createMemoryMailer(),
		pushGateway: new PushGateway({ database, realtime, clock }),
		clock,
		logger,
		config: { ...TEST_CONFIG, ...config },
		...overrides,
	});
	const url = `http://127.0.0.1:${await listen({ port: 0, host: '127.0.0.1' })}`;

	return {
		...services,
		app,
		url,
		databaseUrl,
		logLines,
		client: createTestClient(url),
		async signIn(options) {
			const member = await createMember(services, options);
			return { ...member, ...createTestClient(url, member) };
		},
		async close() {
			await close();
			await database.$client.end();
			await ownDatabase?.drop();
		},
	};
}
