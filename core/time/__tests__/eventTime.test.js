import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
	compareEventTimes,
	getOffsetMinutes,
	HOUR_MS,
	setWallClock,
	shiftEventTime,
	splitDuration,
	toEventTime,
} from '../index.js';

describe('toEventTime', () => {
	it('writes the offset that the device zone had at the instant', () => {
		process.env.TZ = 'America/Los_Angeles';
		assert.equal(toEventTime(Date.UTC(2026, 1, 1, 1)), '2026-01-31T17:00:00.000-08:00');
		assert.equal(toEventTime(Date.UTC(2026, 6, 1, 1)), '2026-06-30T18:00:00.000-07:00');
	});

	it('writes fractional-hour offsets', () => {
		assert.equal(toEventTime(Date.UTC(2026, 0, 1), -210), '2025-12-31T20:30:00.000-03:30');
	});
});

describe('getOffsetMinutes', () => {
	it('reads positive, negative and Z offsets', () => {
		const offsets = ['+05:45', '-03:30', 'Z'].map((suffix) =>
			getOffsetMinutes(`2026-01-01T00:00:00${suffix}`),
		);
		assert.deepEqual(offsets, [345, -210, 0]);
	});
});

describe('setWallClock', () => {
	it('gives 57 h 27 min for 30 January 22:00 to 2 February 07:27 in Los Angeles', () => {
		process.env.TZ = 'America/Los_Angeles';
		const summerTime = '2026-07-01T09:15:30.000-07:00';
		const startAt = setWallClock(summerTime, { date: '2026-01-30', time: '22:00' });
		const endAt = setWallClock(summerTime, { date: '2026-02-02', time: '07:27' });
		assert.equal(startAt, '2026-01-30T22:00:00.000-08:00');
		assert.deepEqual(splitDuration(compareEventTimes(endAt, startAt)), { hours: 57, minutes: 27 });
	});

	it('keeps the stored offset after the device moves to another zone', () => {
		process.env.TZ = 'Europe/London';
		assert.equal(
			setWallClock('2026-02-10T00:30:00+01:00', { time: '00:15' }),
			'2026-02-10T00:15:00.000+01:00',
		);
	});

	it('keeps seconds when only the date changes', () => {
		assert.equal(
			setWallClock('2026-02-10T00:30:12.345+09:00', { date: '2026-02-08' }),
			'2026-02-08T00:30:12.345+09:00',
		);
	});
});

describe('shiftEventTime', () => {
	it('follows a daylight-saving change of the device zone', () => {
		process.env.TZ = 'Europe/Berlin';
		assert.equal(
			shiftEventTime('2026-03-29T03:30:00+02:00', -HOUR_MS),
			'2026-03-29T01:30:00.000+01:00',
		);
	});
});
