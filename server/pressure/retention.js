import { HOUR_MS } from '@fernshade/core/time';
import { and, eq, lt, or } from 'drizzle-orm';
import { runPressureWrite } from './runPressureWrite.js';
import { pressureReadings, pressureStations } from './tables.js';

export const RETENTION_MONTH_COUNT = 13;
export const THINNING_INTERVAL_MS = 3 * HOUR_MS;
const THINNING_AGE_MS = 48 * HOUR_MS;

/**
 * Returns the times before which readings are thinned and deleted.
 *
 * @param {number} nowMs
 * @returns {{ thinningTime: Date, expiryTime: Date }}
 */
export function getRetentionTimes(nowMs) {
	const expiryTime = new Date(nowMs);
	expiryTime.setUTCMonth(expiryTime.getUTCMonth() - RETENTION_MONTH_COUNT);
	// A day that the earlier month lacks overflows into the next one.
	if (expiryTime.getUTCDate() !== new Date(nowMs).getUTCDate()) expiryTime.setUTCDate(0);
	return { thinningTime: new Date(nowMs - THINNING_AGE_MS), expiryTime };
}

/**
 * Thins readings to one per 3 hours after 48 hours, and deletes readings and inactive stations after
 * 13 months.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @returns {Promise<void>}
 */
export async function deleteExpiredReadings({ database, clock }) {
	const { thinningTime, expiryTime } = getRetentionTimes(clock.now());
	const { isTemporary, observedAt } = pressureReadings;
	await runPressureWrite(database, async (transaction) => {
		await transaction
			.delete(pressureReadings)
			.where(
				or(
					and(eq(isTemporary, true), lt(observedAt, thinningTime)),
					and(eq(isTemporary, false), lt(observedAt, expiryTime)),
				),
			);
		await transaction
			.delete(pressureStations)
			.where(lt(pressureStations.lastObservedAt, expiryTime));
	});
}
