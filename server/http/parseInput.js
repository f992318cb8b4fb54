import { formatIssues } from '@fernshade/core/schemas';
import { HttpError } from './HttpError.js';

/**
 * Validates a request's body, query or path parameters.
 *
 * @param {import('zod/mini').ZodMiniType} schema
 * @param {unknown} input
 * @returns {any} The parsed value.
 * @throws {HttpError} 400 `invalid_request`, naming each invalid field.
 */
export function parseInput(schema, input) {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	throw new HttpError(400, 'invalid_request', formatIssues(result.error.issues));
}
