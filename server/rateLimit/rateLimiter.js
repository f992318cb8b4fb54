import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HttpError } from '../http/HttpError.js';
import { rateLimitCounters as counters } from './tables.js';

/** @typedef {{ name: string, maxCount: number, windowMs: number }} RateLimit */

/**
 * Creates a fixed-window rate limiter whose counters all processes share. A window starts with
 * its first request. Subjects are stored only as keyed hashes.
 *
 * @param {{ database: object, keyring: object, clock: { now: () => number } }} dependencies
 * @returns {{ consumeQuota: Function, refundQuota: Function, deleteExpiredCounters: Function }}
 */
export function createRateLimiter({ database, keyring, clock }) {
	const computeKeyHash = (limit, subject) => keyring.computeHash('rate-limit', limit.name, subject);

	return {
		/**
		 * Counts one request.
		 *
		 * @param {RateLimit} limit
		 * @param {string} subject - For example a user id.
		 * @param {object} [executor] - A transaction, whose rollback also undoes the count.
		 * @throws {HttpError} 429 `rate_limited` with `Retry-After`, past `limit.maxCount`.
		 */
		async consumeQuota(limit, subject, executor = database) {
			const now = clock.now();
			const isExpired = lte(counters.expiresAt, new Date(now));
			const [counter] = await executor
				.insert(counters)
				.values({
					keyHash: computeKeyHash(limit, subject),
					count: 1,
					expiresAt: new Date(now + limit.windowMs),
				})
				.onConflictDoUpdate({
					target: counters.keyHash,
					set: {
						count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
						expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
					},
				})
				.returning();
			if (counter.count <= limit.maxCount) return;

			const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / 1000);
			throw new HttpError(
				429,
				'rate_limited',
				`Rate limit exceeded; retry in ${retryAfterSeconds} s`,
				{
					details: { retryAfterSeconds },
					headers: { 'Retry-After': String(retryAfterSeconds) },
				},
			);
		},

		/** Undoes one `consumeQuota` call that had the same arguments. */
		async refundQuota(limit, subject, executor = database) {
			await executor
				.update(counters)
				.set({ count: sql`${counters.count} - 1` })
				.where(and(eq(counters.keyHash, computeKeyHash(limit, subject)), gt(counters.count, 0)));
		},

		/** Deletes the counters whose window has ended. */
		async deleteExpiredCounters() {
			await database.delete(counters).where(lte(counters.expiresAt, new Date(clock.now())));
		},
	};
}
