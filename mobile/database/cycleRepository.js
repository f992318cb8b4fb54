import { listRecords } from './recordRepository';

const listPeriods = (reader) => listRecords(reader, 'cycleEntry');

/**
 * Counts the logged periods.
 *
 * @param {object} reader
 * @returns {Promise<number>}
 */
export async function countPeriods(reader) {
	return (await listPeriods(reader)).length;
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
