import { HttpError } from './HttpError.js';

function toHttpError(error) {
	if (error instanceof HttpError) return error;
	if (error.status === 413) {
		return new HttpError(413, 'payload_too_large', `Request body exceeds ${error.limit} bytes`);
	}
	if (error.status >= 400 && error.status < 500) {
		return new HttpError(error.status, 'invalid_request', 'Request body or URL is malformed');
	}
	return new HttpError(500, 'internal_error', 'Internal server error');
}

/**
 * Creates the Express middleware that turns every error into a JSON response.
 *
 * @param {{ logger: import('pino').Logger }} dependencies
 * @returns {import('express').ErrorRequestHandler}
 */
export function createErrorHandler({ logger }) {
	return (error, _request, response, _next) => {
		const { status, code, message, details, headers } = toHttpError(error);
		// Drizzle's error messages quote query parameters, so only the name and code are logged.
		if (status >= 500) logger.error({ name: error.name, code: error.cause?.code }, message);
		response
			.status(status)
			.set(headers)
			.json({ error: { code, message, ...details } });
	};
}
