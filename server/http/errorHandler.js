import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.js';
import { HttpError } from './HttpError.js';

function toHttpError(error) {
	if (error instanceof HttpError) return error;
	if (error.status === 413) {
		return new HttpError(413, 'payload_too_large', `Request body exceeds ${error.limit} bytes`);
	}
	if (error.status >= 400 && error.status < 500) {
		return new HttpError(error.status, 'invalid_request', 'Request body or URL is malformed');
	}
	if (isDatabaseUnavailable(error)) {
		return new HttpError(503, 'service_unavailable', 'The database is unavailable');
	}
	return new HttpError(500, 'internal_error', 'Internal server error');
}

/**
 * Maps any error to the one that the client gets, and logs it if the server is at fault.
 *
 * @param {import('pino').Logger} logger
 * @param {Error} error
 * @returns {HttpError} Without any detail of an unexpected error.
 */
export function reportError(logger, error) {
	const httpError = toHttpError(error);
	if (httpError.status >= 500) logger.error({ error }, httpError.message);
	return httpError;
}

/**
 * Creates the Express middleware that turns every error into a JSON response.
 *
 * @param {{ logger: import('pino').Logger }} services
 * @returns {import('express').ErrorRequestHandler}
 */
export function createErrorHandler({ logger }) {
	return (error, _request, response, _next) => {
		const { status, code, message, details, headers } = reportError(logger, error);
		response
			.status(status)
			.set(headers)
			.json({ error: { code, message, ...details } });
	};
}
