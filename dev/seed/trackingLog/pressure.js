import { PRESSURE_DROP_PASCALS } from '@fernshade/core/statistics';
import { DAY_MS, toEventTime } from '@fernshade/core/time';
import { createRandom } from './createRandom.js';
import { createRecord, getLocalEpochMs } from './records.js';

const STATION_ID = 'SEED-HISTORY';
const MEAN_PASCALS = 101_450;
const READING_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

/** The atmospheric tide, passing fronts and slower weather systems. */
const WAVES = [
	{ periodDays: 0.5, amplitudePascals: 35 },
	{ periodDays: 3.3, amplitudePascals: 170 },
	{ periodDays: 5.9, amplitudePascals: 380 },
	{ periodDays: 11.3, amplitudePascals: 450 },
	{ periodDays: 37, amplitudePascals: 380 },
];

/**
 * Creates a smooth model of the air pressure at one station.
 *
 * @param {string | number} seed
 * @returns {{ getPascals: (epochMs: number) => number, hasDrop: (date: string) => boolean,
 *   generateReadings: (date: string) => object[] }}
 */
export function createPressureModel(seed) {
	const random = createRandom(seed, 'pressure');
	const waves = WAVES.map((wave) => ({ ...wave, phase: random.getFloat() }));

	function getPascals(epochMs) {
		const pascals = waves.reduce(
			(sum, { periodDays, amplitudePascals, phase }) =>
				sum + amplitudePascals * Math.sin(2 * Math.PI * (epochMs / DAY_MS / periodDays + phase)),
			MEAN_PASCALS,
		);
		return Math.round(pascals / 10) * 10;
	}

	function hasDrop(date) {
		const noonMs = getLocalEpochMs(date, 12);
		return getPascals(noonMs - DAY_MS) - getPascals(noonMs) >= PRESSURE_DROP_PASCALS;
	}

	function generateReadings(date) {
		return READING_HOURS.map((hour) => {
			const observedMs = getLocalEpochMs(date, hour);
			const observedAt = toEventTime(observedMs);
			return createRecord(
				'pressureReading',
				{ naturalKey: [STATION_ID, observedAt], updatedMs: observedMs },
				{ observedAt, pascals: getPascals(observedMs), stationId: STATION_ID },
			);
		});
	}

	return { getPascals, hasDrop, generateReadings };
}
