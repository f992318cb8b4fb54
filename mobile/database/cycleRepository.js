import { findOverlappingPeriod } from '@fernshade/core/schemas';
import { listRecords } from './recordRepository';

/**
 * Lists the logged periods, oldest first.
 *
 * @param {object} reader
 * @returns {Promise<object[]>}
 */
export function listPeriods(reader) {
	return listRecords(reader, 'cycleEntry');
}

/**
 * Loads a period together with all periods, which its new dates are checked against.
 *
 * @param {object} reader
 * @param {{ periodId: string }} params
 * @returns {Promise<{ period: object, periods: object[] } | null>} Null when it is missing or deleted.
 */
export async function loadPeriodEditor(reader, { periodId }) {
	const periods = await listPeriods(reader);
	const period = periods.find(({ id }) => id === periodId);
	return period ? { period, periods } : null;
}

/**
 * Starts a period without an end. It does nothing on a day that a period already covers, so repeated
 * taps create one.
 *
 * @param {object} writer
 * @param {string} startDate
 * @returns {Promise<void>}
 */
export async function startPeriod(writer, startDate) {
	const periods = await listPeriods(writer.transaction);
	if (!findOverlappingPeriod(periods, { startDate }))
		await writer.create('cycleEntry', { startDate });
}

/**
 * Deletes every logged period.
 *
 * @param {object} writer
 * @returns {Promise<void>}
 */
export async function deleteAllPeriods(writer) {
	for (const period of await listPeriods(writer.transaction)) await writer.remove(period.id);
}
