import http from 'node:http';
import { sql } from 'drizzle-orm';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './http/errorHandler.js';
import { HttpError } from './http/HttpError.js';

/**
 * Assembles the API from its dependencies. The caller makes `httpServer` listen.
 *
 * @param {object} dependencies
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} dependencies.database - Migrated.
 * @param {{ sendMail: (message: object) => Promise<unknown> }} dependencies.mailer
 * @param {{ register: Function, send: Function }} dependencies.pushGateway
 * @param {{ now: () => number }} dependencies.clock
 * @param {import('pino').Logger} dependencies.logger
 * @param {object} dependencies.config
 * @returns {Promise<{ httpServer: http.Server, close: () => Promise<void> }>}
 */
export async function createServer(dependencies) {
	const app = express();
	const httpServer = http.createServer(app);

	app.use(helmet());
	app.get('/health', async (_request, response) => {
		await dependencies.database.execute(sql`select 1`);
		response.json({ status: 'ok' });
	});
	app.use(express.json({ limit: '64kb' }));
	app.use(() => {
		throw new HttpError(404, 'not_found', 'No such route');
	});
	app.use(createErrorHandler(dependencies));

	return { httpServer, close: () => httpServer[Symbol.asyncDispose]() };
}
