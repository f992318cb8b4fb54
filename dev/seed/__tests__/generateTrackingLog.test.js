import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { flattenTrackingLog } from '@fernshade/core/records';
import { parseRecord } from '@fernshade/core/schemas';
import {
	computeStatistics,
	getMedicationNotice,
	resolveEarlySigns,
} from '@fernshade/core/statistics';
import { compareEventTimes, DAY_MS, toEpochMs, toEventTime } from '@fernshade/core/time';
import { generateTrackingLog } from '../generateTrackingLog.js';

const now = toEventTime(new Date(2026, 5, 15, 14, 30).getTime());
const oneYearLog = generateTrackingLog({ seed: 1, now, yearCount: 1 });
const tenYearLog = generateTrackingLog({ seed: 1, now, yearCount: 10 });

describe('generateTrackingLog', () => {
	it('depends only on its options', () => {
		assert.deepEqual(generateTrackingLog({ seed: 1, now, yearCount: 1 }), oneYearLog);
		const otherLog = generateTrackingLog({ seed: 2, now, yearCount: 1 });
		assert.notDeepEqual(otherLog.attacks, oneYearLog.attacks);
	});

	it('generates valid past records with unique ids in the runtime time zone', () => {
		const records = flattenTrackingLog(tenYearLog);
		assert.equal(new Set(records.map(({ id }) => id)).size, records.length);
		for (const record of records) {
			assert.deepEqual(parseRecord(record).data, record);
			const time = record.endAt ?? record.at ?? record.takenAt ?? record.observedAt ?? now;
			assert.equal(time, toEventTime(Math.min(toEpochMs(time), toEpochMs(now))));
			assert.ok((record.date ?? record.endDate ?? record.startDate ?? '') <= '2026-06-15');
		}
	});

	it('generates ended, disjoint attacks that contain their pain points and doses', () => {
		const { attacks, painPoints, medicationDoses } = tenYearLog;
		attacks.forEach(({ status, endAt }, index) => {
			assert.equal(status, 'ended');
			assert.ok(compareEventTimes(endAt, attacks[index + 1]?.startAt ?? now) <= 0);
		});
		const attacksById = new Map(attacks.map((attack) => [attack.id, attack]));
		for (const child of [...painPoints, ...medicationDoses].filter(({ attackId }) => attackId)) {
			const { startAt, endAt } = attacksById.get(child.attackId);
			const time = child.at ?? child.takenAt;
			assert.ok(compareEventTimes(startAt, time) <= 0 && compareEventTimes(time, endAt) <= 0);
		}
	});

	it('reaches the benchmark sizes with ten years', () => {
		const expectedCounts = {
			attacks: 2000,
			painPoints: 8000,
			medicationDoses: 4000,
			pressureReadings: 30_000,
		};
		for (const [logKey, expectedCount] of Object.entries(expectedCounts)) {
			const { length } = tenYearLog[logKey];
			assert.ok(Math.abs(length / expectedCount - 1) < 0.1, `${logKey} has ${length} records`);
		}
	});

	it('generates the same latest year for any yearCount', () => {
		const options = { startMonth: '2025-07', endMonth: '2026-06', now };
		const [actual, expected] = [tenYearLog, oneYearLog].map((trackingLog) => {
			const { firstEntryDate, periodCount, ...statistics } = computeStatistics(
				trackingLog,
				options,
			);
			return statistics;
		});
		assert.deepEqual(actual, expected);
	});

	it('reaches the medication notice and both sign outcomes for varied seeds and dates', () => {
		for (let seed = 0; seed < 8; seed += 1) {
			const options = { now: toEventTime(toEpochMs(now) + seed * 46.4 * DAY_MS) };
			const trackingLog = generateTrackingLog({ ...options, seed, yearCount: 1 });
			const outcomes = resolveEarlySigns(trackingLog, options).map(({ outcome }) => outcome);
			assert.equal(getMedicationNotice(trackingLog, options).isVisible, true);
			assert.deepEqual(new Set(outcomes), new Set(['became_attack', 'no_attack']));
		}
	});
});
