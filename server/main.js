import { createSmtpMailer } from './auth/smtpMailer.js';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { JOBS } from './jobs/jobs.js';
import { startJobs } from './jobs/startJobs.js';
import { createLogger } from './logging/createLogger.js';
import { exitWithError } from './logging/exitWithError.js';
import { PushGateway } from './notifications/PushGateway.js';
import { createRealtime } from './realtime/createRealtime.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger();

async function startServer() {
	const config = readConfig(process.env);
	const clock = { now: Date.now };
	const database = connectDatabase(config.databaseUrl, { logger });
	await migrateDatabase(database);
	const realtime = await createRealtime({ database, logger });
	const server = await createServer({
		database,
		realtime,
		mailer: createSmtpMailer(config),
		pushGateway: new PushGateway({ database, realtime, clock }),
		clock,
		logger,
		config,
	});
	const port = await server.listen(config).catch((error) => {
		throw new Error(`Cannot listen on HOST and PORT: ${error.message}`);
	});
	const stopJobs = startJobs(JOBS, server.services);

	return {
		port,
		async close() {
			await Promise.all([server.close(), stopJobs()]);
			await database.$client.end();
		},
	};
}

function waitForStopSignal() {
	return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

// Node's default handler would print the error's message, which may quote a member's data.
process.on('uncaughtException', (error) => {
	logger.fatal({ error }, 'Uncaught exception');
	process.exit(1);
});

const { port: boundPort, close: closeServer } = await startServer().catch(exitWithError);
const stopSignal = waitForStopSignal();
logger.info({ port: boundPort }, 'Server listening');

logger.info({ signal: await stopSignal }, 'Server stopping');
setTimeout(() => {
	logger.fatal(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
	process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
await closeServer();
logger.info('Server stopped');
