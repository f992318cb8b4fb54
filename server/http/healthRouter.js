import { Router } from 'express';
import { HttpError } from './HttpError.js';

export const HEALTH_QUERY_TIMEOUT_MS = 5000;

/**
 * Creates `GET /health`, which answers 200 when the database does and 503 otherwise.
 *
 * @param {{ database: object }} services
 * @returns {Router}
 */
export function createHealthRouter({ database }) {
	return Router().get('/health', async (_request, response) => {
		try {
			await database.$client.query({ text: 'select 1', query_timeout: HEALTH_QUERY_TIMEOUT_MS });
		} catch (cause) {
			throw new HttpError(503, 'service_unavailable', 'The database is unavailable', { cause });
		}
		response.json({ status: 'ok' });
	});
}
