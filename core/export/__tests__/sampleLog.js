import { createTrackingLog } from '../../records/index.js';
import { deriveRecordId, parseRecord } from '../../schemas/index.js';

export const NOW = '2026-06-15T12:00:00.000-07:00';

/** Creates a valid record with default fields and an id that derives from `fields`. */
export function createRecord(type, fields) {
	const id = deriveRecordId(type, JSON.stringify(fields));
	return parseRecord({ type, id, updatedAt: '2026-06-01T00:00:00.000Z', deleted: false, ...fields })
		.data;
}

export const ATTACK = createRecord('attack', {
	startAt: '2026-03-07T22:30:00.000-08:00',
	endAt: '2026-03-08T07:00:00.000-07:00',
	status: 'ended',
	symptoms: ['light_sensitivity', 'Jaw pain'],
	triggers: ['poor_sleep'],
	disabilityLevel: 'partial',
	helpedNote: 'Dark room',
});

const DRUG = {
	name: 'Ibuprofen',
	strength: '400 mg',
	drugClass: 'non_opioid_analgesic',
	isAcute: true,
};

/** A log with at least one record of every type. */
export const SAMPLE_LOG = createTrackingLog([
	ATTACK,
	createRecord('painPoint', { attackId: ATTACK.id, at: ATTACK.startAt, level: 8 }),
	createRecord('painPoint', { attackId: ATTACK.id, at: ATTACK.endAt, level: 0 }),
	createRecord('medicationDose', { ...DRUG, attackId: ATTACK.id, takenAt: ATTACK.startAt }),
	createRecord('earlySign', { at: '2026-03-07T18:00:00.000-08:00', signs: ['yawning'] }),
	createRecord('cycleEntry', { startDate: '2026-03-06', endDate: '2026-03-10' }),
	createRecord('pressureReading', {
		observedAt: '2026-03-07T09:00:00Z',
		pascals: 101_320,
		stationId: 'KSFO',
	}),
	createRecord('checkInSchedule', { timeLocal: '20:00', days: [0, 3], enabled: true }),
	createRecord('medication', DRUG),
	createRecord('attackFreeDay', { date: '2026-03-09' }),
	createRecord('noticeDismissal', { dismissedAt: '2026-04-01T08:00:00.000+05:30' }),
]);
