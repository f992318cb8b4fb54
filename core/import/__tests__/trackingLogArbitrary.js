import fc from 'fast-check';
import { BUILT_IN_CHIPS } from '../../catalogs/index.js';
import { createTrackingLog, HELPED_VALUES } from '../../records/index.js';
import { deriveRecordId, parseRecord } from '../../schemas/index.js';
import { DAY_MS, getLocalDate, getLocalTime, toEpochMs, toEventTime } from '../../time/index.js';

export const NOW = '2026-06-15T12:00:00.000+02:00';

const text = fc.oneof(
	fc.string({ unit: 'grapheme' }),
	fc.constantFrom('a, "b"\r\nc', '=1+1', '\uFFFD\u2028\\', ' padded ', '👩‍⚕️'),
);
const name = fc.oneof(
	fc.constantFrom('Sumatriptan', 'constructor'),
	text.map((value) => `(${value})`),
);
const chips = fc.array(fc.oneof(fc.constantFrom(...BUILT_IN_CHIPS.symptoms), name), {
	maxLength: 3,
});

const episode = fc.record({
	ageMs: fc.integer({ min: 3 * 86_400, max: 120 * 86_400 }).map((seconds) => seconds * 1000),
	durationMs: fc.integer({ min: 1, max: 3 * DAY_MS }),
	offsetMinutes: fc.constantFrom(-480, 0, 60, 345, 840),
	levels: fc.array(fc.integer({ min: 0, max: 10 }), { maxLength: 3 }),
	drug: fc.record({ name, strength: fc.option(fc.constant('50 mg')), isAcute: fc.boolean() }),
	helped: fc.constantFrom(...HELPED_VALUES),
	symptoms: chips,
	signs: chips,
	note: text,
	isUnended: fc.boolean(),
});

function createEpisodeRecords(values, episodeIndex) {
	const { ageMs, durationMs, offsetMinutes, levels, drug, helped, symptoms, signs, note } = values;
	const startMs = toEpochMs(NOW) - ageMs;
	const at = toEventTime(startMs, offsetMinutes);
	const endAt = toEventTime(startMs + durationMs, offsetMinutes);
	const getId = (recordIndex) => deriveRecordId('test', episodeIndex, recordIndex);
	const attackId = getId(0);
	const endFields =
		values.isUnended && episodeIndex === 0 ? { status: 'in_progress' } : { status: 'ended', endAt };

	return [
		{ type: 'attack', startAt: at, ...endFields, symptoms, note, helpedNote: note },
		...levels.map((level) => ({ type: 'painPoint', attackId, at, level })),
		{ type: 'medicationDose', attackId, ...drug, takenAt: at, helped },
		{ type: 'medicationDose', ...drug, takenAt: endAt },
		{ type: 'earlySign', at: toEventTime(startMs - durationMs, offsetMinutes), signs, note },
		{ type: 'cycleEntry', startDate: getLocalDate(at) },
		{ type: 'pressureReading', observedAt: at, pascals: 99_000 + durationMs / 1e5, stationId: 'S' },
		{ type: 'checkInSchedule', timeLocal: getLocalTime(at), days: [1, 5], enabled: drug.isAcute },
		{ type: 'medication', ...drug },
		{ type: 'attackFreeDay', date: getLocalDate(endAt) },
		{ type: 'noticeDismissal', dismissedAt: endAt },
	].map((fields, recordIndex) => {
		const updatedAt = new Date(startMs + durationMs).toISOString();
		return parseRecord({ ...fields, id: getId(recordIndex), updatedAt, deleted: false }).data;
	});
}

/**
 * Generates valid logs with every record type, from the four months before `NOW`. The first attack
 * may have been in progress for 72 hours or more.
 */
export const trackingLogArbitrary = fc
	.array(episode, { maxLength: 12 })
	.map((episodes) => createTrackingLog(episodes.flatMap(createEpisodeRecords)));
