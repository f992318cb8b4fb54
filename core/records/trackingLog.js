/** The key of each record type's array in a tracking log. */
export const LOG_KEYS = {
	attack: 'attacks',
	painPoint: 'painPoints',
	medicationDose: 'medicationDoses',
	earlySign: 'earlySigns',
	cycleEntry: 'cycleEntries',
	pressureReading: 'pressureReadings',
	checkInSchedule: 'checkInSchedules',
	medication: 'medications',
	attackFreeDay: 'attackFreeDays',
	noticeDismissal: 'noticeDismissals',
};

/**
 * Groups typed records into a tracking log, which has an array for every type.
 *
 * @param {Iterable<object>} [records] - Records with a `type`, which the log omits.
 * @returns {Record<string, object[]>}
 */
export function createTrackingLog(records = []) {
	const trackingLog = Object.fromEntries(Object.values(LOG_KEYS).map((logKey) => [logKey, []]));
	for (const { type, ...record } of records) trackingLog[LOG_KEYS[type]].push(record);
	return trackingLog;
}

/**
 * Lists the records of a tracking log, each with its `type`. A missing array counts as empty.
 *
 * @param {Record<string, object[]>} trackingLog
 * @returns {object[]}
 */
export function flattenTrackingLog(trackingLog) {
	return Object.entries(LOG_KEYS).flatMap(([type, logKey]) =>
		(trackingLog[logKey] ?? []).map((record) => ({ ...record, type })),
	);
}
