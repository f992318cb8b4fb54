import { getNameKey } from '../catalogs/index.js';
import { compareCodePoints, filterLiveRecords } from './aggregation.js';

const getSortKey = ({ startDate, name, id }) => `${startDate ?? ''} ${getNameKey(name)} ${id}`;

/** A missing start or end date leaves that end of the medication's course open. */
function overlapsRange(medication, startDate, endDate) {
	return (
		(medication.startDate ?? endDate) <= endDate && (medication.endDate ?? startDate) >= startDate
	);
}

/**
 * Selects the preventives of the member's list that are taken today, that started in a range, and
 * that were taken in the range and have since stopped.
 *
 * @param {object[] | undefined} medications
 * @param {{ startDate: string, endDate: string, today: string }} range - Inclusive.
 * @returns {Pick<import('./types.js').Statistics, 'currentPreventives' | 'preventiveStarts' |
 *   'stoppedPreventives'>} Each by start date.
 */
export function summarizePreventives(medications, { startDate, endDate, today }) {
	const preventives = filterLiveRecords(medications)
		.filter(({ isAcute }) => !isAcute)
		.sort((first, second) => compareCodePoints(getSortKey(first), getSortKey(second)));
	const rangePreventives = preventives.filter((entry) => overlapsRange(entry, startDate, endDate));

	return {
		currentPreventives: preventives.filter((entry) => overlapsRange(entry, today, today)),
		preventiveStarts: rangePreventives.filter((entry) => (entry.startDate ?? '') >= startDate),
		stoppedPreventives: rangePreventives.filter((entry) => (entry.endDate ?? today) < today),
	};
}
