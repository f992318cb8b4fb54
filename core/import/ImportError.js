/** A file or row that cannot be imported. The app translates `code`, interpolating `details`. */
export class ImportError extends Error {
	/**
	 * @param {string} code
	 * @param {string} message
	 * @param {Record<string, string | number>} [details]
	 */
	constructor(code, message, details = {}) {
		super(message);
		this.name = 'ImportError';
		this.code = code;
		this.details = details;
	}
}
