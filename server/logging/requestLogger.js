/**
 * Creates the middleware that logs one line per request. It names the route pattern, never the
 * URL, which may hold ids and coordinates.
 *
 * @param {{ logger: import('pino').Logger }} services
 * @returns {import('express').RequestHandler}
 */
export function createRequestLogger({ logger }) {
	return (request, response, next) => {
		const startTime = performance.now();
		response.once('finish', () => {
			logger.info(
				{
					method: request.method,
					route: request.route?.path,
					status: response.statusCode,
					durationMs: Math.round(performance.now() - startTime),
				},
				'Request completed',
			);
		});
		next();
	};
}
