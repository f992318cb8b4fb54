/**
 * Returns the key by which medication names and chips are grouped: trimmed, white space collapsed,
 * NFC, lower case.
 *
 * @param {string} name
 * @returns {string}
 */
export function getNameKey(name) {
	return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}
