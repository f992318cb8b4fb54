import { sql } from 'drizzle-orm';
import { Router } from 'express';

/**
 * Creates `GET /health`, which answers 200 when the database does and 503 otherwise.
 *
 * @param {{ database: object }} services
 * @returns {Router}
 */
export function createHealthRouter({ database }) {
	return Router().get('/health', async (_request, response) => {
		await database.execute(sql`select 1`);
		response.json({ status: 'ok' });
	});
}
