import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { HttpError } from '../http/HttpError.js';
import { readPage } from '../http/pagination.js';
import { isSpaceModerator } from './postView.js';
import { spaceModerators, spaces } from './tables.js';

const moderatorNames = sql`
	select coalesce(${users.displayName}, 'Moderator')
	from ${spaceModerators} join ${users} on ${users.id} = ${spaceModerators.userId}
	where ${spaceModerators.spaceId} = ${spaces.id}
	order by 1`;

function selectSpaces(database, viewerId, fields) {
	const space = {
		id: spaces.id,
		name: spaces.name,
		description: spaces.description,
		threadCount: spaces.threadCount,
		moderatorNames: sql`array(${moderatorNames})`,
		isModerator: isSpaceModerator(viewerId, spaces.id),
	};
	return database.select({ ...fields, space }).from(spaces);
}

function serializeSpace({ space }) {
	return { ...space, isReadOnly: space.moderatorNames.length === 0 };
}

/**
 * Lists the spaces in order of creation.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export function listSpaces(database, { userId, cursor }) {
	return readPage((fields) => selectSpaces(database, userId, fields), {
		keys: [spaces.sequence],
		cursor,
		serializeRow: serializeSpace,
	});
}

/**
 * Gets a space as a member sees it.
 *
 * @param {object} database
 * @param {{ userId: string, spaceId: string }} parameters
 * @returns {Promise<object>} The API's `Space`.
 * @throws {HttpError} 404 `not_found`.
 */
export async function getSpace(database, { userId, spaceId }) {
	const [row] = await selectSpaces(database, userId).where(eq(spaces.id, spaceId));
	if (!row) throw new HttpError(404, 'not_found', `No space has the id ${spaceId}`);
	return serializeSpace(row);
}
