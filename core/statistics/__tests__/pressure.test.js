import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildAttack, buildRecord } from '../../testing/recordBuilders.js';
import { HOUR_MS } from '../../time/index.js';
import { getLatestPressureDrop } from '../index.js';
import { computeForRecords } from './computeForRecords.js';

function buildReading(hour, hectopascals, stationId = 'EDDB') {
	const observedAt = new Date(Date.UTC(2026, 0, 10) + hour * HOUR_MS).toISOString();
	return buildRecord('pressureReading', { observedAt, pascals: hectopascals * 100, stationId });
}

describe('getLatestPressureDrop', () => {
	const hasDrop = (...readings) => getLatestPressureDrop(readings).hasDrop;

	it('flags exactly 5 hPa in exactly 24 hours, and nothing less or slower', () => {
		assert.equal(hasDrop(buildReading(0, 1015), buildReading(24, 1010)), true);
		assert.equal(hasDrop(buildReading(0, 1015), buildReading(24, 1010.1)), false);
		assert.equal(hasDrop(buildReading(0, 1015), buildReading(24.01, 1010)), false);
	});

	it('never flags a change of station', () => {
		assert.equal(hasDrop(buildReading(0, 1030), buildReading(1, 1000, 'EDDM')), false);
	});

	it('returns null without a live reading', () => {
		assert.equal(getLatestPressureDrop([buildRecord('pressureReading', { deleted: true })]), null);
	});

	it('measures from the highest reading of the window, in any input order', () => {
		const sampleArbitrary = fc.tuple(
			fc.nat(72),
			fc.integer({ min: 1000, max: 1015 }),
			fc.constantFrom('A', 'B'),
		);
		const samplesArbitrary = fc.uniqueArray(sampleArbitrary, {
			minLength: 1,
			maxLength: 40,
			size: 'max',
			selector: ([hour]) => hour,
		});
		const property = fc.property(samplesArbitrary, (samples) => {
			const [[latestHour, latestValue, latestStation], ...earlierSamples] = [...samples].sort(
				([firstHour], [secondHour]) => secondHour - firstHour,
			);
			const differences = earlierSamples
				.filter(([hour, , station]) => station === latestStation && latestHour - hour <= 24)
				.map(([, value]) => (value - latestValue) * 100);
			const { dropPascals } = getLatestPressureDrop(
				samples.map((sample) => buildReading(...sample)),
			);
			assert.equal(dropPascals, differences.length > 0 ? Math.max(0, ...differences) : null);
		});
		fc.assert(property, { seed: 1 });
	});
});

describe('computeStatistics: pressure', () => {
	it('compares attacks on drop days with all measurable days', () => {
		const readings = [1020, 1014, 1014, 1016, 1015].map((value, index) =>
			buildReading(12 + index * 24, value),
		);
		const attacks = [10, 11, 13, 20].map((day) => buildAttack(`2026-01-${day}T09:00:00Z`));
		assert.equal(computeForRecords(attacks).pressureAlignment, null);
		assert.deepEqual(computeForRecords([...readings, ...attacks]).pressureAlignment, {
			attackCount: 2,
			alignedAttackCount: 1,
			attackRate: 0.5,
			dayCount: 4,
			dropDayCount: 1,
			baselineRate: 0.25,
		});
	});

	it('averages readings in UTC on the local date of now', () => {
		const readings = [buildReading(-2, 1010), buildReading(2, 1012)];
		const { days } = computeForRecords(readings, { now: '2026-02-01T12:00:00-08:00' });
		const measuredDays = days.filter(({ pascals }) => pascals !== null);
		assert.deepEqual(
			measuredDays.map(({ date, pascals }) => [date, pascals]),
			[['2026-01-09', 101_100]],
		);
	});
});
