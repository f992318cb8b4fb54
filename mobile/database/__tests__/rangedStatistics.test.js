import { deriveRecordId } from '@fernshade/core/schemas';
import { computeStatistics } from '@fernshade/core/statistics';
import {
	addMonths,
	getLocalDate,
	getMonthBounds,
	HOUR_MS,
	toEventTime,
} from '@fernshade/core/time';
import fc from 'fast-check';
import { createTestStore } from '@/testing/createTestStore';
import { upsertRecords } from '../recordRows';
import { loadTrackingLog, loadWholeTrackingLog } from '../trackingLogRepository';

const NOW = '2026-06-15T12:00:00-07:00';

/** Related records near a month boundary, where a range can separate them, in extreme UTC offsets. */
const clusterArbitrary = fc.record({
	monthIndex: fc.nat(4),
	events: fc.array(
		fc.record({
			type: fc.constantFrom(
				'attack',
				'painPoint',
				'medicationDose',
				'earlySign',
				'pressureReading',
				'attackFreeDay',
				'cycleEntry',
				'medication',
			),
			// A local month can begin at -14 h and end at +12 h; the 24-hour windows reach further.
			hourOffset: fc.constantFrom(-60, -38, -14, -1, 11, 35, 60),
			offsetMinutes: fc.constantFrom(-720, 0, 345, 840),
			durationHours: fc.constantFrom(1, 30, 100, 1500, null),
			level: fc.nat(10),
			name: fc.constantFrom('Sumatriptan', 'sumatriptan', 'Ginger'),
			deleted: fc.nat(9).map((value) => value === 0),
		}),
		{ maxLength: 30, size: 'max' },
	),
});

function getFields({ type, offsetMinutes, durationHours, level, name }, epochMs, attackId) {
	const time = toEventTime(epochMs, offsetMinutes);
	const date = getLocalDate(time);
	const endAt = durationHours && toEventTime(epochMs + durationHours * HOUR_MS, offsetMinutes);
	return {
		attack: { startAt: time, endAt, status: endAt ? 'ended' : 'in_progress', triggers: [name] },
		painPoint: { attackId, at: time, level },
		medicationDose: { attackId, name, isAcute: level > 2, takenAt: time, helped: 'yes' },
		earlySign: { at: time, signs: [name] },
		pressureReading: { observedAt: time, pascals: 100_000 + level * 200, stationId: 'A' },
		attackFreeDay: { date },
		cycleEntry: { startDate: date, endDate: null },
		medication: { name, isAcute: level > 5, startDate: level > 1 ? date : null, endDate: null },
	}[type];
}

function buildRecords({ monthIndex, events }, clusterIndex) {
	const getId = (eventIndex) => deriveRecordId('test', `${clusterIndex}/${eventIndex}`);
	const attackId = getId(events.findIndex(({ type }) => type === 'attack'));
	return events.map((event, eventIndex) => ({
		type: event.type,
		id: getId(eventIndex),
		updatedAt: '2026-06-01T00:00:00.000Z',
		deleted: event.deleted,
		...(!event.deleted &&
			getFields(event, Date.UTC(2026, monthIndex, 1, event.hourOffset), attackId)),
	}));
}

describe('loadTrackingLog', () => {
	it('gives the same statistics as the whole log', async () => {
		const property = fc.asyncProperty(
			fc.array(clusterArbitrary, { maxLength: 6 }),
			fc.nat(3),
			fc.nat(2),
			async (clusters, startMonthIndex, extraMonthCount) => {
				const startMonth = addMonths('2026-01', startMonthIndex);
				const endMonth = addMonths(startMonth, extraMonthCount);
				const range = { ...getMonthBounds(startMonth, endMonth), includePressure: true };
				const { database } = await createTestStore();
				await database.transaction((transaction) =>
					upsertRecords(transaction, clusters.flatMap(buildRecords)),
				);

				const rangedLog = await database.read((reader) => loadTrackingLog(reader, range));
				const wholeLog = await database.read(loadWholeTrackingLog);
				const options = { startMonth, endMonth, now: NOW };
				expect(computeStatistics(rangedLog, options)).toEqual(computeStatistics(wholeLog, options));
			},
		);
		await fc.assert(property, { seed: 1, numRuns: 100, unbiased: true });
	});
});
