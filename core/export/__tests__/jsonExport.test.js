import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import { addDays } from '../../time/index.js';
import { createJsonExportTask, serializeLogJson } from '../index.js';
import { ATTACK, createRecord, NOW, SAMPLE_LOG } from './sampleLog.js';

const HEADER = { format: 'fernshade-log', version: 1, exportedAt: NOW };

const exportDocument = (trackingLog, options) =>
	JSON.parse(serializeLogJson(trackingLog, { now: NOW, ...options }));

describe('serializeLogJson', () => {
	it('writes the header, every record and the derived fields', () => {
		const [sign] = SAMPLE_LOG.earlySigns;
		assert.deepEqual(exportDocument(SAMPLE_LOG), {
			...HEADER,
			...SAMPLE_LOG,
			attacks: [{ ...SAMPLE_LOG.attacks[0], earlySignId: sign.id }],
			earlySigns: [{ ...sign, outcome: 'became_attack', attackId: ATTACK.id }],
		});
	});

	it('writes an empty array for each type without live records', () => {
		const tombstone = { id: ATTACK.id, updatedAt: ATTACK.updatedAt, deleted: true };
		assert.deepEqual(exportDocument({ attacks: [tombstone] }), {
			...HEADER,
			...createTrackingLog(),
		});
	});

	it('includes the account data when it is given', () => {
		const account = { profile: { displayName: 'Maya' }, posts: [{ body: 'Hello' }] };
		assert.deepEqual(exportDocument(SAMPLE_LOG, { account }).account, account);
	});
});

describe('createJsonExportTask', () => {
	it('yields increasing progress up to 1', () => {
		const days = Array.from({ length: 400 }, (_, index) =>
			createRecord('attackFreeDay', { date: addDays('2024-01-01', index) }),
		);
		const task = createJsonExportTask(createTrackingLog(days), { now: NOW });
		assert.deepEqual([...task], [0, 0.25, 0.5, 0.75, 1]);
	});
});
