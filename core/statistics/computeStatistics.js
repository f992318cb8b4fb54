import { getLocalDate, getMonth, getMonthBounds, toEpochMs } from '../time/index.js';
import { getMean, sortLiveRecords } from './aggregation.js';
import { summarizeAttacks } from './attacks.js';
import { rankChips } from './chips.js';
import { summarizeCycle } from './cycle.js';
import { summarizeDays } from './days.js';
import { getEarlySignsByAttackId, summarizeEarlySigns } from './earlySigns.js';
import { normalizeDoses, summarizeAcuteDays, summarizeMedications } from './medications.js';
import { countDaysByStatus, summarizeMonths } from './months.js';
import { getPeakPainByAttackId } from './pain.js';
import { computePressureAlignment } from './pressure.js';
import { summarizePreventives } from './preventives.js';
import { TOP_CHIP_COUNT } from './thresholds.js';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

function validateOptions({ startMonth, endMonth, now }) {
	for (const [name, month] of Object.entries({ endMonth, startMonth })) {
		if (!MONTH_PATTERN.test(month)) throw new RangeError(`${name} must be YYYY-MM, got ${month}`);
	}
	if (startMonth > endMonth) {
		throw new RangeError(`startMonth ${startMonth} is after endMonth ${endMonth}`);
	}
	if (typeof now !== 'string' || Number.isNaN(toEpochMs(now))) {
		throw new RangeError(`now must be an RFC 3339 string, got ${now}`);
	}
}

/** A linked early sign counts in its attack's month, and any other in its own. */
function summarizeChipsAndSigns(trackingLog, { attacks, isInRange, now }) {
	const signsByAttackId = getEarlySignsByAttackId(trackingLog);
	const getSigns = (attackId) => signsByAttackId.get(attackId) ?? [];
	const linkedSigns = attacks.flatMap(({ id }) => getSigns(id));
	const unlinkedSigns = getSigns(null).filter(({ at }) => isInRange(at));
	const earlySigns = summarizeEarlySigns([...linkedSigns, ...unlinkedSigns], { now });

	const symptoms = rankChips(attacks, (attack) => attack.symptoms);
	const triggers = rankChips(attacks, (attack) => attack.triggers);
	const warningSigns = rankChips(attacks, (attack) => [
		...(attack.warningSigns ?? []),
		...getSigns(attack.id).flatMap((sign) => sign.signs ?? []),
	]);
	return {
		topSymptoms: symptoms.slice(0, TOP_CHIP_COUNT),
		topTriggers: triggers.slice(0, TOP_CHIP_COUNT),
		topWarningSigns: warningSigns.slice(0, TOP_CHIP_COUNT).map((entry) => ({
			...entry,
			medianLeadTimeMs: earlySigns.find(({ key }) => key === entry.key)?.medianLeadTimeMs ?? null,
		})),
		distinctChipCounts: {
			symptoms: symptoms.length,
			triggers: triggers.length,
			warningSigns: warningSigns.length,
		},
		earlySigns,
	};
}

/**
 * Computes every figure of a range of whole calendar months. Attack days and doses count in the
 * month of their own local date; everything else about an attack counts in the month of its start.
 *
 * @param {object} trackingLog - Arrays may be unsorted, missing, or contain tombstones.
 * @param {{ startMonth: string, endMonth: string, now: string }} options - Months are inclusive.
 * @returns {import('./types.js').Statistics}
 * @throws {RangeError} For a malformed option or a reversed range.
 */
export function computeStatistics(trackingLog, { startMonth, endMonth, now }) {
	validateOptions({ startMonth, endMonth, now });
	const bounds = getMonthBounds(startMonth, endMonth);
	const range = { ...bounds, today: getLocalDate(now), now };
	const isInRange = (time) => getMonth(time) >= startMonth && getMonth(time) <= endMonth;
	const selectRecords = (records, timeField) =>
		sortLiveRecords(records, timeField).filter((record) => isInRange(record[timeField]));

	const attacks = selectRecords(trackingLog.attacks, 'startAt');
	const doses = normalizeDoses(
		selectRecords(trackingLog.medicationDoses, 'takenAt'),
		trackingLog.medications,
	);
	const peakPainByAttackId = getPeakPainByAttackId(trackingLog);
	const peakLevels = attacks.flatMap(({ id }) => peakPainByAttackId.get(id) ?? []);
	const days = summarizeDays(trackingLog, range, { doses, peakPainByAttackId });

	return {
		...bounds,
		days,
		...countDaysByStatus(days),
		...summarizeMonths(trackingLog, { days, attacks, doses, now }),
		...summarizeAttacks(attacks),
		averagePain: getMean(peakLevels),
		painRatedAttackCount: peakLevels.length,
		...summarizeAcuteDays(doses),
		medications: summarizeMedications(doses),
		...summarizePreventives(trackingLog.medications, range),
		...summarizeChipsAndSigns(trackingLog, { attacks, isInRange, now }),
		...summarizeCycle(trackingLog.cycleEntries, attacks, range),
		pressureAlignment: computePressureAlignment(days, attacks),
	};
}
