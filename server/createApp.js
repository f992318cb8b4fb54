import { MAX_PUSH_BYTES } from '@fernshade/core/schemas';
import express from 'express';
import helmet from 'helmet';
import { createSessionMiddleware } from './auth/sessionMiddleware.js';
import { parseJsonBody } from './http/bodyParsers.js';
import { createErrorHandler } from './http/errorHandler.js';
import { HttpError } from './http/HttpError.js';
import { createRequestLogger } from './logging/requestLogger.js';
import { MEMBER_ROUTER_FACTORIES, PUBLIC_ROUTER_FACTORIES } from './routers.js';

const CONTENT_SECURITY_POLICY = {
	useDefaults: false,
	directives: {
		defaultSrc: "'none'",
		baseUri: "'none'",
		formAction: "'self'",
		frameAncestors: "'none'",
		imgSrc: "'self'",
		styleSrc: "'self'",
	},
};

function disableCaching(_request, response, next) {
	response.setHeader('Cache-Control', 'no-store');
	next();
}

function rejectUnknownRoute() {
	throw new HttpError(404, 'not_found', 'No such route');
}

/**
 * Creates the Express application. Everything after the public routers requires a session.
 *
 * @param {object} services - See `createServer`.
 * @returns {import('express').Express}
 */
export function createApp(services) {
	const createRouters = (factories) => factories.map((createRouter) => createRouter(services));
	const app = express();
	app.set('trust proxy', services.config.trustProxy);
	app.disable('etag');

	app.use(
		createRequestLogger(services),
		helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }),
		disableCaching,
	);
	app.use(createRouters(PUBLIC_ROUTER_FACTORIES));
	app.use(createSessionMiddleware(services));
	app.use('/sync/push', express.json({ limit: MAX_PUSH_BYTES }));
	app.use(parseJsonBody);
	app.use(createRouters(MEMBER_ROUTER_FACTORIES));
	app.use(rejectUnknownRoute);
	app.use(createErrorHandler(services));
	return app;
}
