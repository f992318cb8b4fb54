import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import { buildDailyDoses, buildDose, buildRecord } from '../../testing/recordBuilders.js';
import { addMonths } from '../../time/index.js';
import { getMedicationNotice } from '../index.js';

const buildMonths = (dayCounts, fields) =>
	dayCounts.flatMap((dayCount, index) =>
		buildDailyDoses(addMonths('2026-01', index), dayCount, fields),
	);

const getNotice = (records, options) =>
	getMedicationNotice(createTrackingLog(records), { now: '2026-04-20T12:00:00Z', ...options });

const listDayCounts = ({ months }) =>
	months.map(({ month, acuteMedicationDayCount }) => `${month}: ${acuteMedicationDayCount}`);

describe('getMedicationNotice', () => {
	it('follows the addition and deletion of a dose in a 9-day month', () => {
		const doses = buildMonths([10, 9, 10]);
		const isActiveWith = (...dose) => getNotice([...doses, buildDose(...dose)]).isActive;
		assert.equal(getNotice(doses).isActive, false);
		assert.equal(isActiveWith('2026-02-09T20:00:00Z'), false);
		assert.equal(isActiveWith('2026-02-20T20:00:00Z'), true);
		assert.equal(isActiveWith('2026-02-20T20:00:00Z', { deleted: true }), false);
	});

	it('ignores a daily preventive', () => {
		const doses = buildMonths([31, 28, 31], { name: 'Topiramate', isAcute: false });
		assert.equal(getNotice(doses).isActive, false);
	});

	it('names the latest three qualifying months', () => {
		const getDayCounts = (dayCounts) => listDayCounts(getNotice(buildMonths(dayCounts)));
		assert.deepEqual(getDayCounts([14, 13, 15, 9]), ['2026-01: 14', '2026-02: 13', '2026-03: 15']);
		assert.deepEqual(getDayCounts([14, 13, 15, 10]), ['2026-02: 13', '2026-03: 15', '2026-04: 10']);
	});

	it('names the three months up to the current one when inactive', () => {
		const notice = getNotice(buildMonths([1, 2, 3]));
		assert.deepEqual(listDayCounts(notice), ['2026-02: 2', '2026-03: 3', '2026-04: 0']);
	});

	it('is hidden for 30 × 24 hours after the latest dismissal in the log', () => {
		const records = [
			...buildMonths([12, 12, 12]),
			buildRecord('noticeDismissal', { dismissedAt: '2026-03-21T12:00:00+01:00' }),
			buildRecord('noticeDismissal', { dismissedAt: '2026-03-13T12:00:00+01:00' }),
			buildRecord('noticeDismissal', { deleted: true }),
		];
		const hiddenNotice = getNotice(records, { now: '2026-04-20T12:59:59+02:00' });
		assert.deepEqual([hiddenNotice.isActive, hiddenNotice.isVisible], [true, false]);
		assert.equal(hiddenNotice.hiddenUntil, '2026-04-20T13:00:00.000+02:00');
		assert.equal(getNotice(records, { now: hiddenNotice.hiddenUntil }).isVisible, true);
	});
});
