/**
 * Logs why an operation failed. It prefers the error's cause, because Drizzle's own message quotes
 * the statement's parameters, which are health data.
 *
 * @param {string} operationName
 * @param {Error} error
 */
export function logFailure(operationName, error) {
	console.warn(`${operationName} failed: ${(error.cause ?? error).message}`);
}
