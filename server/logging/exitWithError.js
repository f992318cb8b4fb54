import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.js';

// SQLSTATE class 28 is a failed authentication, 42501 a missing privilege.
const ACCESS_DENIED_PATTERN = /^(28...|42501)$/;

function describeError(error) {
	// Drizzle's own message quotes the query parameters.
	if (error.query) return describeError(error.cause);
	const message = error.message || error.code;
	const isDatabaseError = isDatabaseUnavailable(error) || ACCESS_DENIED_PATTERN.test(error.code);
	return isDatabaseError ? `Cannot use the database at DATABASE_URL: ${message}` : message;
}

/**
 * Prints why a start or an admin command failed, and ends the process with status 1.
 *
 * @param {Error} error
 * @returns {never}
 */
export function exitWithError(error) {
	console.error(describeError(error));
	process.exit(1);
}
