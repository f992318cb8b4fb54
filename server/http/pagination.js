import { and, asc, desc, sql } from 'drizzle-orm';
import { HttpError } from './HttpError.js';

export const PAGE_SIZE = 30;

const KEY_VALUE_PATTERN = /^\d{1,15}$/;

function createCursorCondition(cursor, keys, isDescending) {
	const values = typeof cursor === 'string' ? cursor.split('.') : [];
	if (values.length !== keys.length || !values.every((value) => KEY_VALUE_PATTERN.test(value))) {
		throw new HttpError(400, 'invalid_request', 'cursor: expected a nextCursor of this list');
	}
	const position = values.map((value) => sql`${value}::bigint`);
	return isDescending ? sql`${keys} < ${position}` : sql`${keys} > ${position}`;
}

/**
 * Reads one page of a query by keyset, so that a deep page costs as much as the first.
 *
 * @param {(fields: object) => object} createQuery - Starts a select that includes `fields`.
 * @param {object} options
 * @param {import('drizzle-orm').SQL} [options.where]
 * @param {object[]} options.keys - Non-negative integer expressions that are unique together.
 * @param {boolean} [options.isDescending]
 * @param {unknown} options.cursor - As received; absent or empty for the first page.
 * @param {(row: object) => object} options.serializeRow
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 * @throws {HttpError} 400 `invalid_request` for a malformed `cursor`.
 */
export async function readPage(createQuery, { where, keys, isDescending, cursor, serializeRow }) {
	const rows = await createQuery({ cursor: sql`concat_ws('.', ${sql.join(keys, sql`, `)})` })
		.where(and(where, cursor ? createCursorCondition(cursor, keys, isDescending) : undefined))
		.orderBy(...keys.map(isDescending ? desc : asc))
		.limit(PAGE_SIZE + 1);
	return {
		items: rows.slice(0, PAGE_SIZE).map(serializeRow),
		nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
	};
}
