import { exportCommunityRecords } from '../community/exportCommunityRecords.js';
import { serializeUser } from './serializeUser.js';

/**
 * Collects what the server holds about a member besides tracking records, which the device exports.
 *
 * @param {object} services
 * @param {object} user - The row of `users`.
 * @returns {Promise<object>}
 */
export async function exportAccount(services, user) {
	return {
		exportedAt: new Date(services.clock.now()).toISOString(),
		profile: await serializeUser(services, user),
		...(await exportCommunityRecords(services.database, user.id)),
	};
}
