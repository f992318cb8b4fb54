import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { deriveRecordId, formatIssues, parseRecord } from '../index.js';

const ATTACK = {
	type: 'attack',
	id: '44340a0d-96a9-462e-86f3-f4d4e3bf4069',
	updatedAt: '2026-02-02T16:00:00.000Z',
	deleted: false,
	startAt: '2026-01-30T22:00:00-08:00',
	endAt: '2026-02-02T07:27:00-08:00',
	status: 'ended',
};

const getFailure = (input) => formatIssues(parseRecord(input).error.issues);

describe('parseRecord', () => {
	it('fills defaults and drops unknown keys', () => {
		const { data } = parseRecord({ ...ATTACK, userId: 'another-user' });
		assert.deepEqual(data.symptoms, []);
		assert.equal(data.disabilityLevel, null);
		assert.equal('userId' in data, false);
	});

	it('reduces a deleted record to its envelope', () => {
		const { data } = parseRecord({ ...ATTACK, deleted: true });
		assert.deepEqual(Object.keys(data), ['type', 'id', 'updatedAt', 'deleted']);
	});

	it('compares startAt and endAt by instant', () => {
		const endAt = '2026-01-31T07:00:00+01:00';
		assert.equal(getFailure({ ...ATTACK, endAt }), 'endAt: end_not_after_start');
	});

	it('counts an emoji as one character', () => {
		assert.equal(parseRecord({ ...ATTACK, helpedNote: '🌿'.repeat(500) }).success, true);
		assert.equal(
			getFailure({ ...ATTACK, helpedNote: 'a'.repeat(501) }),
			'helpedNote: too_long (maximum 500)',
		);
	});

	it('rejects NUL and unpaired surrogates', () => {
		for (const note of ['a\0b', 'a\uD83Cb']) {
			assert.equal(getFailure({ ...ATTACK, note }), 'note: invalid_character');
		}
	});

	it('rejects non-objects, unknown types and impossible dates', () => {
		const impossibleDate = { ...ATTACK, startAt: '2025-02-30T10:00:00Z' };
		for (const input of [null, 7, [], { ...ATTACK, type: 'constructor' }, impossibleDate]) {
			assert.equal(parseRecord(input).success, false);
		}
	});
});

describe('deriveRecordId', () => {
	it('depends only on the type and the natural key', () => {
		const id = deriveRecordId('attackFreeDay', '2026-05-25');
		assert.equal(id, deriveRecordId('attackFreeDay', '2026-05-25'));
		assert.notEqual(id, deriveRecordId('attackFreeDay', '2026-05-26'));
	});
});
