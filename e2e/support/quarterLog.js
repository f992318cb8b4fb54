// A small log of October to December 2025 with known figures.
import { buildAttack, buildDose, buildPainPoint, buildRecord } from '@fernshade/core/testing';
import { addDays } from '@fernshade/core/time';

/** Options of `openApp`. */
export const QUARTER_CLOCK = { now: '2026-01-07T12:00:00Z', timezoneId: 'UTC' };

const ATTACK_ROWS = [
	['2025-10-02', 8, 'Sumatriptan', 'yes'],
	['2025-10-14', 6, 'Sumatriptan', 'yes'],
	['2025-10-27', 4, 'Naproxen', 'no'],
	['2025-11-12', 7, 'Sumatriptan', 'no'],
	['2025-12-03', 5, 'Naproxen', 'yes'],
	['2025-12-20', 9, 'Sumatriptan', 'yes'],
];

/**
 * Builds six treated one-hour attacks, with early signs, two periods, a preventive, and five days
 * of pressure readings that have one drop.
 *
 * @returns {object[]}
 */
export function buildQuarterRecords() {
	const attackRecords = ATTACK_ROWS.flatMap(([date, level, name, helped]) => {
		const attack = buildAttack(`${date}T12:00:00Z`, {
			symptoms: level >= 7 ? ['nausea'] : [],
			triggers: level >= 8 ? ['stress'] : [],
			helpedNote: level === 9 ? 'A <b>cold</b> pack' : '',
			note: 'Private remark',
		});
		const dose = buildDose(attack.startAt, { attackId: attack.id, name, helped });
		return [attack, buildPainPoint(attack, level), dose];
	});
	const readings = [1015, 1015, 1010, 1011, 1013].map((hectopascals, index) =>
		buildRecord('pressureReading', {
			observedAt: `${addDays('2025-12-18', index)}T09:00:00Z`,
			pascals: hectopascals * 100,
			stationId: 'EGLL',
		}),
	);
	return [
		...attackRecords,
		...readings,
		...['2025-11-12', '2025-11-20'].map((date) =>
			buildRecord('earlySign', { at: `${date}T03:00:00Z`, signs: ['yawning'] }),
		),
		...['2025-10-01', '2025-10-29'].map((startDate) => buildRecord('cycleEntry', { startDate })),
		buildRecord('medication', {
			name: 'Propranolol',
			strength: '80 mg',
			isAcute: false,
			startDate: '2025-11-09',
		}),
	];
}
