import { pressureQuerySchema } from '@fernshade/core/schemas';
import { toEpochMs } from '@fernshade/core/time';
import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/parseInput.js';
import { findPressureReport } from './queries.js';

/**
 * Creates the `/pressure` route.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @returns {Router}
 */
export function createPressureRouter({ database, clock }) {
	return Router().get('/pressure', async (request, response) => {
		const { lat: latitude, lon: longitude, since } = parseInput(pressureQuerySchema, request.query);
		const nowMs = clock.now();
		const sinceMs = since ? toEpochMs(since) : null;
		const report = await findPressureReport(database, { latitude, longitude, sinceMs, nowMs });
		if (!report) throw new HttpError(404, 'no_coverage', 'No nearby station has a recent reading');
		response.json(report);
	});
}
