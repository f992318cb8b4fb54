import { createTrackingLog } from '@fernshade/core/records';
import { addMonths, getMonth, listMonths, toEpochMs } from '@fernshade/core/time';
import { generateMedications } from './trackingLog/entries.js';
import { generateMonth } from './trackingLog/generateMonth.js';
import { createPressureModel } from './trackingLog/pressure.js';

/**
 * Generates the deterministic log of a fictional member in the runtime's time zone. It has nothing
 * in the future, no attack in progress and no pending early sign, and its last three full months
 * reach the medication notice. A month's records do not depend on `yearCount`.
 *
 * @param {{ seed: string | number, now: string, yearCount: number }} options - The log covers
 *   `yearCount` × 12 full months and the current month up to the event time `now`.
 * @returns {Record<string, object[]>} A tracking log.
 */
export function generateTrackingLog({ seed, now, yearCount }) {
	const currentMonth = getMonth(now);
	const months = listMonths(addMonths(currentMonth, -12 * yearCount), currentMonth);
	const pressureModel = createPressureModel(seed);
	const records = months.flatMap((month, index) =>
		generateMonth({ seed, month, monthAge: months.length - 1 - index, now, pressureModel }),
	);

	const latestUpdatedAt = new Date(toEpochMs(now)).toISOString();
	return createTrackingLog([
		...generateMedications(currentMonth),
		...records.filter(({ updatedAt }) => updatedAt <= latestUpdatedAt),
	]);
}
