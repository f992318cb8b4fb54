/** A METAR file or feed that cannot be loaded at all. `code` names the cause in logs. */
export class MetarFileError extends Error {
	/**
	 * @param {string} code
	 * @param {string} message
	 * @param {{ responseCode?: number, cause?: Error }} [options]
	 */
	constructor(code, message, { responseCode, cause } = {}) {
		super(message, { cause });
		Object.assign(this, { code, responseCode });
	}
}
