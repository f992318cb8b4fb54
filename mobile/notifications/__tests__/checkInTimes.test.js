import { createTrackingLog } from '@fernshade/core/records';
import { buildAttack, buildRecord } from '@fernshade/core/testing';
import { setTimeZone } from '@/testing/setTimeZone';
import { findDueCheckIn } from '../checkInTimes';

const DUE_AT = '2026-06-15T20:00:00.000-07:00';
const NEXT_MORNING = '2026-06-16T08:00:00-07:00';
const MONDAY_SCHEDULE = buildRecord('checkInSchedule', {
	timeLocal: '20:00',
	days: [1],
	enabled: true,
});

const buildSign = (at) => buildRecord('earlySign', { at, updatedAt: new Date(at).toISOString() });

beforeEach(() => setTimeZone('America/Los_Angeles'));

describe('findDueCheckIn', () => {
	it.each([
		['2026-06-15T19:59:59-07:00', null],
		['2026-06-15T20:00:00-07:00', DUE_AT],
		['2026-06-16T19:59:59-07:00', DUE_AT],
		['2026-06-16T20:00:00-07:00', null],
	])('at %s returns %s', (now, expected) => {
		expect(findDueCheckIn(createTrackingLog([MONDAY_SCHEDULE]), { now })).toBe(expected);
	});

	it.each([
		['its day is attack-free', buildRecord('attackFreeDay', { date: '2026-06-15' }), null],
		['today is attack-free', buildRecord('attackFreeDay', { date: '2026-06-16' }), null],
		['an attack reaches into its day', buildAttack('2026-06-14T23:30:00-07:00'), null],
		['an attack ended as its day began', buildAttack('2026-06-14T23:00:00-07:00'), DUE_AT],
		['a sign was logged after it', buildSign('2026-06-15T20:05:00-07:00'), null],
		['a sign was logged before it', buildSign('2026-06-15T09:00:00-07:00'), DUE_AT],
	])('when %s', (_condition, record, expected) => {
		const trackingLog = createTrackingLog([MONDAY_SCHEDULE, record]);
		expect(findDueCheckIn(trackingLog, { now: NEXT_MORNING })).toBe(expected);
	});

	it('ignores a time that had passed when its schedule was saved', () => {
		const schedule = { ...MONDAY_SCHEDULE, updatedAt: '2026-06-16T03:01:00.000Z' };
		expect(findDueCheckIn(createTrackingLog([schedule]), { now: NEXT_MORNING })).toBeNull();
	});
});
