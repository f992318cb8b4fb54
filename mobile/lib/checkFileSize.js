/**
 * Refuses a picked file that is too large to read.
 *
 * @param {number} byteCount
 * @param {number} maxBytes
 * @throws {Error} With the `code` `file_too_large`.
 */
export function checkFileSize(byteCount, maxBytes) {
	if (byteCount <= maxBytes) return;
	const error = new Error(`File has ${byteCount} bytes; maxBytes is ${maxBytes}`);
	throw Object.assign(error, { code: 'file_too_large' });
}
