/** An error that is sent to the client as `{ error: { code, message, ...details } }`. */
export class HttpError extends Error {
	/**
	 * @param {number} status
	 * @param {string} code - A stable snake_case identifier that clients branch on.
	 * @param {string} message
	 * @param {{ details?: object, headers?: Record<string, string>, cause?: Error }} [options]
	 */
	constructor(status, code, message, { details = {}, headers = {}, cause } = {}) {
		super(message, { cause });
		Object.assign(this, { status, code, details, headers });
	}
}
