import { HttpError } from '../http/HttpError.js';

const OPTIONS = { headers: { 'WWW-Authenticate': 'Bearer' } };

/**
 * Creates the error for a missing, unknown, expired or revoked token.
 *
 * @returns {HttpError}
 */
export function createUnauthorizedError() {
	return new HttpError(401, 'unauthorized', 'A valid bearer token is required', OPTIONS);
}

/**
 * Creates the error that makes a device erase its copy of a deleted account.
 *
 * @returns {HttpError}
 */
export function createAccountDeletedError() {
	return new HttpError(401, 'account_deleted', 'The account of this token was deleted', OPTIONS);
}
