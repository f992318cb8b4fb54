import { addMonths, toEventTime } from '@fernshade/core/time';
import {
	EARLY_SIGN_NOTES,
	GEPANT,
	NSAID,
	PREVENTIVE_COURSES,
	TRIPTAN,
	WARNING_SIGN_PROBABILITIES,
} from './memberProfile.js';
import { createRecord, getLocalEpochMs } from './records.js';

/**
 * Generates a dose. Some stay unrated, as in a real diary.
 *
 * @param {object} random
 * @param {{ medication: object, takenMs: number, hasHelped: boolean, attackId?: string,
 *   updatedMs?: number }} options
 * @returns {object}
 */
export function generateDose(
	random,
	{ medication, takenMs, hasHelped, attackId = null, updatedMs = takenMs },
) {
	const takenAt = toEventTime(takenMs);
	const rating = hasHelped ? 'yes' : 'no';
	return createRecord(
		'medicationDose',
		{ naturalKey: [takenAt, medication.name], updatedMs },
		{ attackId, ...medication, takenAt, helped: random.getBoolean(0.86) ? rating : 'unsure' },
	);
}

/**
 * Generates an early sign with at least one chip.
 *
 * @param {object} random
 * @param {{ atMs: number, updatedMs: number }} options
 * @returns {object}
 */
export function generateEarlySign(random, { atMs, updatedMs }) {
	const at = toEventTime(atMs);
	const signs = random.pickKeys(WARNING_SIGN_PROBABILITIES);
	return createRecord(
		'earlySign',
		{ naturalKey: [at], updatedMs },
		{
			at,
			signs: signs.length > 0 ? signs : ['tiredness'],
			note: random.getBoolean(0.2) ? random.pickItem(EARLY_SIGN_NOTES) : '',
		},
	);
}

/**
 * Generates the medication list: three acute medications, two stopped preventives and a current one.
 *
 * @param {string} currentMonth
 * @returns {object[]}
 */
export function generateMedications(currentMonth) {
	const getDate = (offset) => (offset === null ? null : `${addMonths(currentMonth, offset)}-09`);
	const updatedMs = getLocalEpochMs(getDate(-1), 12);
	const acuteCourses = [TRIPTAN, NSAID, GEPANT].map((medication) => ({ medication }));

	return [...acuteCourses, ...PREVENTIVE_COURSES].map(
		({ medication, startOffset = null, endOffset = null }) =>
			createRecord(
				'medication',
				{ naturalKey: [medication.name], updatedMs },
				{ ...medication, startDate: getDate(startOffset), endDate: getDate(endOffset) },
			),
	);
}
