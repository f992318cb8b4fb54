import { buildRecord, getTimeHoursAgo } from './api.js';

/**
 * Builds an attack, followed by its pain points, one an hour from its start.
 *
 * @param {{ startHoursAgo: number, endHoursAgo?: number, levels?: number[] }} options - Further keys
 *   are fields of the attack, which is in progress without `endHoursAgo`.
 * @returns {object[]}
 */
export function buildAttackRecords({ startHoursAgo, endHoursAgo, levels = [], ...fields }) {
	const attack = buildRecord('attack', {
		startAt: getTimeHoursAgo(startHoursAgo),
		...(endHoursAgo === undefined
			? { status: 'in_progress' }
			: { status: 'ended', endAt: getTimeHoursAgo(endHoursAgo) }),
		...fields,
	});
	const painPoints = levels.map((level, index) =>
		buildRecord('painPoint', {
			attackId: attack.id,
			at: getTimeHoursAgo(startHoursAgo - index),
			level,
		}),
	);
	return [attack, ...painPoints];
}

/** Builds an acute dose of sumatriptan; `fields` override its values. */
export function buildDoseRecord(hoursAgo, fields) {
	return buildRecord('medicationDose', {
		name: 'Sumatriptan',
		strength: '50 mg',
		drugClass: 'triptan',
		isAcute: true,
		takenAt: getTimeHoursAgo(hoursAgo),
		...fields,
	});
}
