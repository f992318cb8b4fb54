import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { getModeratorSpaceIds } from '../moderation/moderatorQueries.js';

/**
 * Builds the user object that its own member receives.
 *
 * @param {{ database: object, config: { supportEmail: string } }} services
 * @param {object} user - The row of `users`.
 * @returns {Promise<object>}
 */
export async function serializeUser(services, user) {
	return {
		id: user.id,
		...Object.fromEntries(Object.keys(DEFAULT_PROFILE).map((key) => [key, user[key]])),
		createdAt: user.createdAt.toISOString(),
		suspendedUntil: user.suspendedUntil?.toISOString() ?? null,
		moderatorSpaceIds: await getModeratorSpaceIds(services.database, user.id),
		supportEmail: services.config.supportEmail,
	};
}
