import {
	codeRequestSchema,
	emailSchema,
	idSchema,
	latitudeSchema,
	longitudeSchema,
	nameSchema,
	profileChangesSchema,
} from '@fernshade/core/schemas';
import { createErrorHandler } from '@fernshade/server/http/errorHandler.js';
import { HttpError } from '@fernshade/server/http/HttpError.js';
import { parseInput } from '@fernshade/server/http/parseInput.js';
import { storeReadings } from '@fernshade/server/pressure/storeReadings.js';
import cors from 'cors';
import express from 'express';
import * as z from 'zod/mini';
import { seedMember } from '../seed/seedMember.js';
import { TEST_LOGINS } from '../seed/testLogins.js';

const LOCALHOST_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

const memberRequestSchema = z.partial(
	z.object({
		email: emailSchema,
		profile: profileChangesSchema,
		records: z.array(z.unknown()),
		isModerator: z.boolean(),
	}),
);

const stationReadingSchema = z.object({
	stationId: nameSchema,
	latitude: latitudeSchema,
	longitude: longitudeSchema,
	observedAt: z.coerce.date(),
	pascals: z.int32(),
});

function requireLoopbackClient(request, _response, next) {
	if (!LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress)) {
		throw new HttpError(403, 'forbidden', 'Routes under /dev serve loopback clients only');
	}
	next();
}

/**
 * Wraps the production request handler with CORS for the browser preview and the `/dev` routes.
 *
 * @param {object} services - The server's services, with the in-memory mailer.
 * @param {import('node:http').RequestListener} handleProductionRequest
 * @returns {import('express').Express}
 */
export function createDevApp(services, handleProductionRequest) {
	const { mailer } = services;
	const app = express();
	app.use(cors({ origin: LOCALHOST_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
	app.use('/dev', requireLoopbackClient, express.json({ limit: '100mb' }));

	app.get('/dev/logins', (_request, response) => {
		response.json({
			logins: TEST_LOGINS.map(({ email, description }) => ({ email, description })),
			latestCode: mailer.findLatestCode(),
		});
	});

	app.get('/dev/sign-in-code', (request, response) => {
		const { email } = parseInput(codeRequestSchema, request.query);
		const latestCode = mailer.findLatestCode(email);
		if (!latestCode) throw new HttpError(404, 'not_found', `No code was sent to ${email}`);
		response.json({ code: latestCode.code });
	});

	app.get('/dev/pushes', (request, response) => {
		const { userId } = parseInput(z.object({ userId: idSchema }), request.query);
		response.json({ items: services.pushGateway.getSends(userId) });
	});

	app.post('/dev/members', async (request, response) => {
		response.json(await seedMember(services, parseInput(memberRequestSchema, request.body ?? {})));
	});

	app.post('/dev/pressure-readings', async (request, response) => {
		const readings = parseInput(z.array(stationReadingSchema), request.body?.readings);
		response.json({ storedCount: await storeReadings(services, readings) });
	});

	app.use((request, response) => handleProductionRequest(request, response));
	app.use(createErrorHandler(services));
	return app;
}
