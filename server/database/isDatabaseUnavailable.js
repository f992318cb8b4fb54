// SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention); 25006 is a
// write to a standby after a failover; 3D000 and 55000 occur while a backup is being restored;
// 25P03 and 55P03 are the idle transaction and lock timeouts.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|57...|25006|25P03|3D000|55000|55P03)$/;
const NETWORK_ERROR_CODES = new Set([
	'EAI_AGAIN',
	'ECONNREFUSED',
	'ECONNRESET',
	'EHOSTUNREACH',
	'ENETUNREACH',
	'ENOTFOUND',
	'EPIPE',
	'ETIMEDOUT',
]);
// pg raises these without a code.
const DRIVER_MESSAGE_PATTERN =
	/^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;

/**
 * Tells whether an error, or one of its causes, means that PostgreSQL cannot serve requests now.
 *
 * @param {unknown} error
 * @returns {boolean}
 */
export function isDatabaseUnavailable(error) {
	if (!(error instanceof Error)) return false;
	return (
		error.syscall === 'connect' ||
		NETWORK_ERROR_CODES.has(error.code) ||
		UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
		DRIVER_MESSAGE_PATTERN.test(error.message) ||
		isDatabaseUnavailable(error.cause)
	);
}
