import { eq } from 'drizzle-orm';
import { users } from './tables.js';

/**
 * Finds a user and locks the row until the end of the transaction, if `executor` is one.
 *
 * @param {object} executor - The database or a transaction.
 * @param {string} authSubject
 * @returns {Promise<object | undefined>} The row of `users`.
 */
export async function findUserForUpdate(executor, authSubject) {
	const [user] = await executor
		.select()
		.from(users)
		.where(eq(users.authSubject, authSubject))
		.for('update');
	return user;
}

/**
 * Returns the user with `authSubject`, creating it on the first sign-in.
 *
 * @param {object} executor - The database or a transaction.
 * @param {{ authSubject: string, now: number }} options
 * @returns {Promise<object>} The row of `users`.
 */
export async function findOrCreateUser(executor, { authSubject, now }) {
	const [user] = await executor
		.insert(users)
		.values({ authSubject, createdAt: new Date(now) })
		.onConflictDoUpdate({ target: users.authSubject, set: { authSubject } })
		.returning();
	return user;
}

/**
 * Changes columns of a user. `changes` may be empty.
 *
 * @param {object} executor - The database or a transaction.
 * @param {object} user - The row of `users`.
 * @param {object} changes
 * @returns {Promise<object | undefined>} The new row, or undefined if the user was deleted.
 */
export async function updateUser(executor, user, changes) {
	if (Object.keys(changes).length === 0) return user;
	const [row] = await executor.update(users).set(changes).where(eq(users.id, user.id)).returning();
	return row;
}

/**
 * Applies a member's own changes. No coordinates are stored while location is off, even when a
 * device that has not yet seen that setting sends some.
 *
 * @param {object} database
 * @param {object} user - The row of `users`.
 * @param {object} changes - Parsed by `profileChangesSchema`.
 * @returns {Promise<object | undefined>} The new row, or undefined if the user was deleted.
 */
export function updateProfile(database, user, changes) {
	const isLocationEnabled = changes.locationEnabled ?? user.locationEnabled;
	return updateUser(database, user, {
		...changes,
		...(!isLocationEnabled && { locationLat: null, locationLon: null }),
	});
}
