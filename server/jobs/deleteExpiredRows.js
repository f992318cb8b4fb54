import { deleteExpiredCodes } from '../auth/emailCodes.js';

/**
 * Removes expired codes, sessions and rate-limit counters.
 *
 * @param {object} services
 * @returns {Promise<void>}
 */
export async function deleteExpiredRows(services) {
	await deleteExpiredCodes(services);
	await services.sessionStore.revokeExpiredSessions();
	await services.rateLimiter.deleteExpiredCounters();
}
