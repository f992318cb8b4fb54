const MAX_EXCERPT_LENGTH = 140;

/**
 * Shortens a post's text to one line, without splitting a surrogate pair.
 *
 * @param {string | null} body
 * @returns {string | null} Null for a null `body`.
 */
export function createExcerpt(body) {
	if (body === null) return null;
	const characters = [...body.replace(/\s+/g, ' ')];
	if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');
	const prefix = characters.slice(0, MAX_EXCERPT_LENGTH - 1).join('');
	return `${prefix.trimEnd()}…`;
}
