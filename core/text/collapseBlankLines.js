/**
 * Reduces each run of blank lines to one, so that line breaks alone cannot fill the screen.
 *
 * @param {string} text - With any Unicode line terminators.
 * @returns {string} With `\n` as its only line terminator.
 */
export function collapseBlankLines(text) {
	return text.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n').replace(/\n\s*\n/g, '\n\n');
}
