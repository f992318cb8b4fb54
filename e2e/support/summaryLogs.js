// Tracking logs that fill the doctor summary of September to November 2026.
import { BUILT_IN_CHIPS, DRUG_CLASS_LABELS } from '@fernshade/core/catalogs';
import { createTrackingLog, DISABILITY_LEVELS } from '@fernshade/core/records';
import { MAX_HELPED_NOTE_LENGTH, MAX_NAME_LENGTH } from '@fernshade/core/schemas';
import { buildAttack, buildDose, buildPainPoint, buildRecord } from '@fernshade/core/testing';
import { addDays } from '@fernshade/core/time';

export const SUMMARY_NOW = '2026-11-30T18:00:00Z';

const repeatToLength = (text, length) => [...text.repeat(length)].slice(0, length).join('');

function buildDailyAttacks(startDate, attackCount, getFields) {
	return Array.from({ length: attackCount }, (_, index) => {
		const { attackFields, doseFields } = getFields(index);
		const attack = buildAttack(`${addDays(startDate, index)}T09:00:00Z`, {
			disabilityLevel: DISABILITY_LEVELS[index % 4] ?? null,
			...attackFields,
		});
		const dose = buildDose(attack.startAt, { helped: index % 4 ? 'yes' : 'no', ...doseFields });
		return [attack, dose, ...(index % 12 === 11 ? [] : [buildPainPoint(attack, (index + 5) % 11)])];
	}).flat();
}

/**
 * Builds a log with one treated attack a day from 1 September.
 *
 * @param {number} attackCount
 * @returns {object}
 */
export function buildAttackLog(attackCount) {
	return createTrackingLog(
		buildDailyAttacks('2026-09-01', attackCount, (index) => ({
			attackFields: { ...BUILT_IN_CHIPS, helpedNote: `A cold pack for ${index + 10} minutes.` },
			doseFields: { strength: '50 mg' },
		})),
	);
}

/**
 * Builds a log that takes every section to its bound: 15 medications and 15 preventives with names
 * of the maximum length, chips and notes of the maximum length, and an unended attack.
 *
 * @param {string} fillerText - Repeated to fill each text.
 * @returns {object}
 */
export function buildMaximalLog(fillerText) {
	const fillText = (index, length) => `${index + 10} ${repeatToLength(fillerText, length - 3)}`;
	const names = Array.from({ length: 15 }, (_, index) => fillText(index, MAX_NAME_LENGTH));
	const drugClasses = Object.keys(DRUG_CLASS_LABELS).reverse();

	return createTrackingLog([
		...buildDailyAttacks('2026-09-10', 75, (index) => ({
			attackFields: {
				symptoms: names,
				triggers: names,
				warningSigns: names,
				helpedNote: fillText(index, MAX_HELPED_NOTE_LENGTH),
			},
			doseFields: {
				name: names[index % 15],
				strength: `${index + 100} mg`,
				drugClass: drugClasses[index % 15],
				isAcute: index > 0,
			},
		})),
		buildAttack('2026-11-26T09:00:00Z', { endAt: null }),
		buildRecord('earlySign', { at: '2026-11-26T08:15:00Z', signs: names }),
		...['2026-09-14', '2026-10-10', '2026-11-25'].map((startDate) =>
			buildRecord('cycleEntry', { startDate, endDate: addDays(startDate, 4) }),
		),
		...names.map((name, index) =>
			buildRecord('medication', {
				name,
				strength: '100 mg',
				isAcute: false,
				startDate: '2026-09-20',
				endDate: index % 2 ? '2026-10-20' : null,
			}),
		),
	]);
}
