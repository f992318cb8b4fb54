import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findAttackEndIssue, findAttackStartIssue, findEventTimeIssue } from '../index.js';

const toTime = (dayAndTime) => `2026-03-${dayAndTime}:00.000+05:30`;
const now = toTime('10T01:00');
const summarizeIssue = (issue) => issue && [issue.code, issue.correction];

describe('findEventTimeIssue', () => {
	it('accepts now', () => assert.equal(findEventTimeIssue(now, { now }), null));

	it('corrects a later time of today to yesterday', () => {
		assert.deepEqual(summarizeIssue(findEventTimeIssue(toTime('10T23:00'), { now })), [
			'future_time',
			toTime('09T23:00'),
		]);
	});

	it('corrects to now when yesterday precedes the attack', () => {
		const attack = { startAt: toTime('10T00:10'), endAt: null };
		assert.equal(findEventTimeIssue(toTime('10T23:00'), { now, attack }).correction, now);
	});

	it('corrects a time outside the attack to the nearest end', () => {
		const attack = { startAt: toTime('08T10:00'), endAt: toTime('08T12:00') };
		assert.equal(
			findEventTimeIssue(toTime('08T09:59'), { now, attack }).correction,
			attack.startAt,
		);
		assert.equal(findEventTimeIssue(toTime('08T12:01'), { now, attack }).correction, attack.endAt);
	});
});

describe('findAttackStartIssue', () => {
	it('refuses a start after the first pain point', () => {
		const painPoints = [{ at: toTime('08T10:00') }];
		assert.equal(findAttackStartIssue({ startAt: toTime('08T10:00') }, { now, painPoints }), null);
		assert.deepEqual(
			summarizeIssue(findAttackStartIssue({ startAt: toTime('08T10:01') }, { now, painPoints })),
			['start_excludes_pain_point', toTime('08T10:00')],
		);
	});
});

describe('findAttackEndIssue', () => {
	const startAt = toTime('08T22:00');
	const checkEnd = (endAt, painPoints = []) =>
		summarizeIssue(findAttackEndIssue({ startAt, endAt }, { now, painPoints }));

	it('corrects an end before the start to the next morning', () => {
		assert.deepEqual(checkEnd(toTime('08T07:00')), ['end_not_after_start', toTime('09T07:00')]);
	});

	it('refuses an end equal to the start', () =>
		assert.equal(checkEnd(startAt)[0], 'end_not_after_start'));

	it('refuses an end before the last pain point', () => {
		assert.deepEqual(checkEnd(toTime('08T23:00'), [{ at: startAt }, { at: toTime('09T02:00') }]), [
			'end_excludes_pain_point',
			toTime('09T02:00'),
		]);
	});
});
