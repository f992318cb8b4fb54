import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import { buildAttack } from '../../testing/recordBuilders.js';
import { getDefaultEndMonth, getSummaryDateRange } from '../index.js';

describe('getDefaultEndMonth', () => {
	const getEndMonth = (firstDate, now) =>
		getDefaultEndMonth(createTrackingLog([buildAttack(`${firstDate}T09:00:00Z`)]), { now });

	it('is the previous month through the 14th and the current one afterwards', () => {
		assert.equal(getEndMonth('2025-01-01', '2026-01-14T23:59:00-08:00'), '2025-12');
		assert.equal(getEndMonth('2025-01-01', '2026-01-15T00:00:00+09:00'), '2026-01');
	});

	it('is the current month when that range already holds the whole log', () => {
		const now = '2026-01-05T12:00:00Z';
		assert.equal(getEndMonth('2025-10-31', now), '2025-12');
		assert.equal(getEndMonth('2025-11-01', now), '2026-01');
		assert.equal(getDefaultEndMonth(createTrackingLog(), { now }), '2026-01');
	});
});

describe('getSummaryDateRange', () => {
	it('covers the summary and its comparison', () => {
		assert.deepEqual(getSummaryDateRange('2026-02'), {
			startDate: '2025-09-01',
			endDate: '2026-02-28',
		});
	});
});
