import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildAttack } from '../../testing/recordBuilders.js';
import { isAttackOverdue, listAttackDates } from '../index.js';

describe('listAttackDates', () => {
	const now = '2026-06-15T12:00:00+01:00';

	it('lists every local date that the attack overlaps', () => {
		const attack = buildAttack('2026-01-30T22:00:00-08:00', { endAt: '2026-02-02T07:27:00-08:00' });
		const expected = ['2026-01-30', '2026-01-31', '2026-02-01', '2026-02-02'];
		assert.deepEqual(listAttackDates(attack, { now }), expected);
	});

	it('keeps an attack at 00:30 in Berlin on its date in London', () => {
		const attack = buildAttack('2026-06-10T00:30:00+02:00');
		assert.deepEqual(listAttackDates(attack, { now }), ['2026-06-10']);
	});

	it('adds a date only for an end after midnight', () => {
		const countDates = (endAt) =>
			listAttackDates(buildAttack('2026-06-09T20:00:00+02:00', { endAt }), { now }).length;
		assert.equal(countDates('2026-06-10T00:00:00.000+02:00'), 1);
		assert.equal(countDates('2026-06-10T00:00:00.001+02:00'), 2);
	});

	it('ends an attack in progress at now and clamps to the range', () => {
		const attack = buildAttack('2020-01-01T08:00:00Z', { endAt: null });
		const options = { now, startDate: '2026-06-14', endDate: '2026-06-30' };
		assert.deepEqual(listAttackDates(attack, options), ['2026-06-14', '2026-06-15']);
		assert.deepEqual(listAttackDates(attack, { now, endDate: '2019-12-01' }), []);
	});
});

describe('isAttackOverdue', () => {
	const startAt = '2026-03-27T12:00:00+01:00';

	it('is true from 72 elapsed hours on, across daylight saving', () => {
		const attack = buildAttack(startAt, { endAt: null });
		assert.equal(isAttackOverdue(attack, { now: '2026-03-30T12:59:59.999+02:00' }), false);
		assert.equal(isAttackOverdue(attack, { now: '2026-03-30T13:00:00+02:00' }), true);
	});

	it('is false for an ended attack and for a tombstone', () => {
		const now = '2026-06-15T12:00:00Z';
		assert.equal(isAttackOverdue(buildAttack(startAt), { now }), false);
		assert.equal(isAttackOverdue(buildAttack(startAt, { deleted: true }), { now }), false);
	});
});
