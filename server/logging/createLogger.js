import pino from 'pino';

// Messages are omitted: Drizzle's quote query parameters, and nodemailer's quote addresses.
function serializeError(error) {
	if (!(error instanceof Error)) return undefined;
	const messageEndIndex = error.stack.indexOf(error.message) + error.message.length;
	return {
		type: error.constructor.name,
		code: error.code,
		constraint: error.constraint,
		responseCode: error.responseCode,
		stack: error.stack.slice(messageEndIndex).match(/(?<=^ {4})at .+$/gm),
		cause: serializeError(error.cause),
	};
}

/**
 * Creates the JSON logger. Log a failure as `logger.error({ error }, 'Text')`: its type, codes and
 * stack frames are written, never its message.
 *
 * @param {{ level?: string, destination?: import('pino').DestinationStream }} [options]
 * @returns {import('pino').Logger}
 */
export function createLogger({ level = 'info', destination } = {}) {
	return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
