import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import { buildAttack, buildRecord } from '../../testing/recordBuilders.js';
import { HOUR_MS } from '../../time/index.js';
import { getEarlySignsByAttackId, resolveEarlySigns } from '../index.js';
import { computeForRecords } from './computeForRecords.js';

const buildSign = (at) => buildRecord('earlySign', { at, signs: ['yawning'] });

describe('resolveEarlySigns', () => {
	it('is pending until exactly 24 hours have passed, and omits tombstones', () => {
		const trackingLog = createTrackingLog([
			buildRecord('earlySign', { deleted: true }),
			buildSign('2026-01-10T08:00:00Z'),
		]);
		const listOutcomes = (now) =>
			resolveEarlySigns(trackingLog, { now }).map(({ outcome }) => outcome);
		assert.deepEqual(listOutcomes('2026-01-11T07:59:59.999Z'), ['pending']);
		assert.deepEqual(listOutcomes('2026-01-11T08:00:00Z'), ['no_attack']);
	});

	it('links to the first attack, also one that starts at the same instant', () => {
		const sign = buildSign('2026-01-10T08:00:00Z');
		const attack = buildAttack('2026-01-10T17:00:00+09:00');
		const trackingLog = createTrackingLog([sign, buildAttack('2026-01-10T12:00:00Z'), attack]);
		assert.deepEqual(resolveEarlySigns(trackingLog, { now: '2026-01-10T14:00:00Z' }), [
			{ id: sign.id, outcome: 'became_attack', attackId: attack.id, leadTimeMs: 0 },
		]);
	});
});

describe('getEarlySignsByAttackId', () => {
	it('lists the linked signs earliest first', () => {
		const attack = buildAttack('2026-01-10T12:00:00Z');
		const signs = ['2026-01-10T10:00:00Z', '2026-01-10T02:00:00Z'].map(buildSign);
		const linkedSigns = getEarlySignsByAttackId(createTrackingLog([attack, ...signs])).get(
			attack.id,
		);
		assert.deepEqual(
			linkedSigns.map(({ leadTimeMs }) => leadTimeMs / HOUR_MS),
			[10, 2],
		);
	});
});

describe('computeStatistics: early signs', () => {
	it('computes the median lead time and leaves pending signs out of the attack rate', () => {
		const signTimes = ['01-10T10', '01-20T06', '02-01T09', '03-31T09'];
		const statistics = computeForRecords(
			[
				...signTimes.map((time) => buildSign(`2026-${time}:00:00Z`)),
				buildAttack('2026-01-10T12:00:00Z'),
				buildAttack('2026-01-20T12:00:00Z'),
			],
			{ now: '2026-03-31T12:00:00Z' },
		);
		const expected = { key: 'yawning', chip: 'yawning', medianLeadTimeMs: 4 * HOUR_MS };
		assert.deepEqual(statistics.earlySigns, [
			{ ...expected, loggedCount: 4, resolvedCount: 3, becameAttackCount: 2, attackRate: 2 / 3 },
		]);
		assert.deepEqual(statistics.topWarningSigns, [{ ...expected, attackCount: 2 }]);
	});

	it('counts a linked sign in the month of its attack', () => {
		const records = [buildSign('2026-01-31T22:00:00Z'), buildAttack('2026-02-01T06:00:00Z')];
		assert.equal(computeForRecords(records, { endMonth: '2026-01' }).earlySigns.length, 0);
		assert.equal(computeForRecords(records, { startMonth: '2026-02' }).earlySigns.length, 1);
	});
});
