import { and, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { hasRow } from '../community/postView.js';
import { posts, spaceModerators, spaces } from '../community/tables.js';

/**
 * Builds the condition that a moderator wrote the selected post and can leave it to another
 * moderator. A sole moderator cannot: the post's reports would stay open.
 *
 * @param {string} userId
 * @returns {import('drizzle-orm').SQL}
 */
export function hasConflictOfInterest(userId) {
	const hasOtherModerator = hasRow(
		spaceModerators,
		eq(spaceModerators.spaceId, posts.spaceId),
		ne(spaceModerators.userId, userId),
	);
	return sql`${and(eq(posts.authorId, userId), hasOtherModerator)} is true`;
}

/**
 * Gets the ids of the spaces that a member moderates.
 *
 * @param {object} database
 * @param {string} userId
 * @returns {Promise<string[]>}
 */
export async function getModeratorSpaceIds(database, userId) {
	const rows = await database
		.select()
		.from(spaceModerators)
		.where(eq(spaceModerators.userId, userId))
		.orderBy(spaceModerators.spaceId);
	return rows.map(({ spaceId }) => spaceId);
}

/**
 * Makes a member a moderator of spaces. Existing grants stay.
 *
 * @param {object} database
 * @param {{ userId: string, spaceIds: string[] }} parameters
 * @returns {Promise<void>}
 */
export async function grantModerator(database, { userId, spaceIds }) {
	await database
		.insert(spaceModerators)
		.values(spaceIds.map((spaceId) => ({ userId, spaceId })))
		.onConflictDoNothing();
}

/**
 * Removes a member from the moderators of spaces.
 *
 * @param {object} database
 * @param {{ userId: string, spaceIds: string[] }} parameters
 * @returns {Promise<void>}
 */
export async function revokeModerator(database, { userId, spaceIds }) {
	await database
		.delete(spaceModerators)
		.where(and(eq(spaceModerators.userId, userId), inArray(spaceModerators.spaceId, spaceIds)));
}

/**
 * Formats spaces for a message to the operator.
 *
 * @param {{ name: string }[]} rows
 * @returns {string} Their quoted names, separated by commas.
 */
export function formatSpaceNames(rows) {
	return rows.map(({ name }) => `"${name}"`).join(', ');
}

/**
 * Describes the spaces that are read-only for lack of a moderator.
 *
 * @param {object} database
 * @returns {Promise<string | null>} A message for the operator, or null if there is no such space.
 */
export async function getUnmoderatedSpacesWarning(database) {
	const rows = await database
		.select({ name: spaces.name })
		.from(spaces)
		.where(not(hasRow(spaceModerators, eq(spaceModerators.spaceId, spaces.id))))
		.orderBy(spaces.sequence);
	if (rows.length === 0) return null;
	return (
		`These spaces have no moderator and are read-only: ${formatSpaceNames(rows)}. ` +
		'Run: npm run admin -- grant-moderator --email EMAIL --space NAME|all'
	);
}

/**
 * Logs a warning if any space has no moderator.
 *
 * @param {{ database: object, logger: import('pino').Logger }} services
 * @returns {Promise<void>}
 */
export async function logUnmoderatedSpaces({ database, logger }) {
	const warning = await getUnmoderatedSpacesWarning(database);
	if (warning) logger.warn(warning);
}
