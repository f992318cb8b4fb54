import { HttpError } from '../http/HttpError.js';

const CURSOR_PATTERN = /^(?<epoch>[0-9a-f-]{36})\.(?<revision>\d{1,15})$/;

/**
 * Encodes a pull position.
 *
 * @param {{ epoch: string, revision: number }} position
 * @returns {string}
 */
export function formatCursor({ epoch, revision }) {
	return `${epoch}.${revision}`;
}

/**
 * Decodes the `since` parameter of a pull.
 *
 * @param {unknown} cursor
 * @returns {{ epoch: string, revision: number } | null} Null if `cursor` is absent or empty.
 * @throws {HttpError} 400 `invalid_request`.
 */
export function parseCursor(cursor) {
	if (!cursor) return null;
	const match = CURSOR_PATTERN.exec(cursor);
	if (!match) throw new HttpError(400, 'invalid_request', 'since: expected a cursor from a pull');
	return { epoch: match.groups.epoch, revision: Number(match.groups.revision) };
}
