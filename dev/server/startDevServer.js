import { MINUTE_MS } from '@fernshade/core/time';
import { createServer } from '@fernshade/server/createServer.js';
import { connectDatabase } from '@fernshade/server/database/connection.js';
import { migrateDatabase } from '@fernshade/server/database/migrateDatabase.js';
import { JOBS } from '@fernshade/server/jobs/jobs.js';
import { startJobs } from '@fernshade/server/jobs/startJobs.js';
import { createLogger } from '@fernshade/server/logging/createLogger.js';
import { PushGateway } from '@fernshade/server/notifications/PushGateway.js';
import { createRealtime } from '@fernshade/server/realtime/createRealtime.js';
import { createDatabaseIfMissing } from '@fernshade/server/testing/databaseAdministration.js';
import { createMemoryMailer } from '@fernshade/server/testing/memoryMailer.js';
import { refreshSyntheticStations } from '../seed/refreshSyntheticStations.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { createDevApp } from './createDevApp.js';
import { FakePushGateway } from './FakePushGateway.js';

const DEV_CONFIG = {
	serverSecret: 'fernshade-development-secret-not-for-production',
	supportEmail: 'support@fernshade.test',
	trustProxy: 0,
};

const SEED_JOBS = [
	{ name: 'refresh-synthetic-stations', intervalMs: 20 * MINUTE_MS, run: refreshSyntheticStations },
];

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/**
 * Starts the production application with stand-ins, creating and migrating its database first.
 * A failure to connect or to listen propagates.
 *
 * @param {{ databaseUrl: string, port?: number, host?: string, shouldSeed?: boolean }} options
 * @returns {Promise<{ url: string, database: object, services: object, close: () => Promise<void> }>}
 */
export async function startDevServer({
	databaseUrl,
	port = 0,
	host = '127.0.0.1',
	shouldSeed = false,
}) {
	await createDatabaseIfMissing(databaseUrl);
	const clock = { now: Date.now };
	const logger = createLogger({ level: 'warn' });
	const database = connectDatabase(databaseUrl, { logger });
	await migrateDatabase(database);
	const realtime = await createRealtime({ database, logger });
	const server = await createServer({
		database,
		realtime,
		mailer: createMemoryMailer(),
		pushGateway: new FakePushGateway(new PushGateway({ database, realtime, clock })),
		clock,
		logger,
		config: DEV_CONFIG,
	});
	const { httpServer, services } = server;

	// The only listener is Socket.IO's, which passes other requests on to Express.
	const [handleRequest] = httpServer.listeners('request');
	httpServer.off('request', handleRequest).on('request', createDevApp(services, handleRequest));

	async function closeServer() {
		const closing = server.close();
		// A browser keeps preconnected sockets open, which would delay the close indefinitely.
		httpServer.closeAllConnections();
		await closing;
		await database.$client.end();
	}

	try {
		if (shouldSeed) await seedDatabase(services);
		const boundPort = await server.listen({ port, host });
		const stopJobs = startJobs(shouldSeed ? [...JOBS, ...SEED_JOBS] : JOBS, services);
		return {
			url: `http://${WILDCARD_HOSTS.includes(host) ? 'localhost' : host}:${boundPort}`,
			database,
			services,
			close: () => stopJobs().then(closeServer),
		};
	} catch (error) {
		await closeServer();
		throw error;
	}
}
