import { once } from 'node:events';
import http from 'node:http';
import { createSessionStore } from './auth/sessionStore.js';
import { createApp } from './createApp.js';
import { loadKeyring } from './keyring/keyring.js';
import { createRateLimiter } from './rateLimit/rateLimiter.js';

// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

/**
 * Assembles the API. Routers and jobs receive `services`: these dependencies plus `keyring`,
 * `rateLimiter` and `sessionStore`. `close` waits for requests in flight and leaves the database open.
 *
 * @param {object} dependencies
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} dependencies.database - Migrated.
 * @param {object} dependencies.realtime - From `createRealtime`.
 * @param {{ sendMail: (message: object) => Promise<unknown> }} dependencies.mailer
 * @param {{ register: Function, send: Function }} dependencies.pushGateway
 * @param {{ now: () => number }} dependencies.clock
 * @param {import('pino').Logger} dependencies.logger - From `createLogger`.
 * @param {{ serverSecret: string, supportEmail: string, trustProxy: number }} dependencies.config
 * @returns {Promise<{ app: Function, httpServer: http.Server, services: object, listen: Function, close: Function }>}
 */
export async function createServer(dependencies) {
	const { database, realtime, config } = dependencies;
	const keyring = await loadKeyring(database, config.serverSecret);
	const services = {
		...dependencies,
		keyring,
		rateLimiter: createRateLimiter({ ...dependencies, keyring }),
		sessionStore: createSessionStore({ ...dependencies, keyring }),
	};
	const app = createApp(services);
	const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
	realtime.attach(httpServer, services.sessionStore);

	return {
		app,
		httpServer,
		services,

		/** Starts listening and returns the bound port, which the system chooses if `port` is 0. */
		async listen({ port, host }) {
			await once(httpServer.listen(port, host), 'listening');
			return httpServer.address().port;
		},

		async close() {
			// Node closes only the connections that are idle when `close` is called.
			const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
			await realtime.close().finally(() => clearInterval(timer));
		},
	};
}
