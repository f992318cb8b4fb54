import { MAX_YEAR, MIN_YEAR } from '@fernshade/core/records';
import {
	getPeakPainByAttackId,
	listAttackDates,
	resolveEarlySigns,
} from '@fernshade/core/statistics';
import { compareEventTimes, getLocalDate, toEventTime } from '@fernshade/core/time';
import { sql } from 'drizzle-orm';
import { getStoredRecords } from './recordRepository';
import { loadStatistics } from './statisticsRepository';
import { loadTrackingLog } from './trackingLogRepository';

const LISTED_TYPES = ['attack', 'earlySign', 'medicationDose'];

/** Returns the date of the `recordCount`th newest listed record, or null when there are fewer. */
async function findPageStartDate(reader, recordCount) {
	const startQueries = LISTED_TYPES.map(
		(type) => sql`select start_ms from records where type = ${type} and start_ms is not null`,
	);
	const [row] = await reader.values(
		sql`${sql.join(startQueries, sql` union all `)} order by 1 desc limit 1 offset ${recordCount}`,
	);
	return row ? getLocalDate(toEventTime(row[0])) : null;
}

async function listStandaloneDoses(reader, { attacks, medicationDoses }) {
	const loadedIds = new Set(attacks.map((attack) => attack.id));
	const candidates = medicationDoses.filter((dose) => !loadedIds.has(dose.attackId));
	const storedAttacks = await getStoredRecords(
		reader,
		candidates.flatMap((dose) => dose.attackId ?? []),
	);
	return candidates.filter((dose) => storedAttacks.get(dose.attackId)?.deleted !== false);
}

async function loadEntries(reader, range, now) {
	const trackingLog = await loadTrackingLog(reader, range);
	const peaksByAttackId = getPeakPainByAttackId(trackingLog);
	const outcomes = resolveEarlySigns(trackingLog, { now });
	const isInRange = ({ at }) =>
		getLocalDate(at) >= range.startDate && getLocalDate(at) <= range.endDate;

	const attackEntries = trackingLog.attacks
		.filter((attack) => listAttackDates(attack, { now, ...range }).length > 0)
		.map((attack) => ({
			...attack,
			type: 'attack',
			at: attack.startAt,
			peakPain: peaksByAttackId.get(attack.id) ?? null,
			helpfulDose: trackingLog.medicationDoses.find(
				(dose) => dose.attackId === attack.id && dose.helped === 'yes',
			),
		}));
	const signEntries = trackingLog.earlySigns.map((sign, index) => ({
		...sign,
		type: 'earlySign',
		outcome: outcomes[index].outcome,
	}));
	const doseEntries = (await listStandaloneDoses(reader, trackingLog)).map((dose) => ({
		...dose,
		type: 'medicationDose',
		at: dose.takenAt,
	}));

	return [
		...attackEntries,
		...signEntries.filter(isInRange),
		...doseEntries.filter(isInRange),
	].sort((first, second) => compareEventTimes(second.at, first.at));
}

/**
 * Loads attacks, early signs and doses outside attacks, newest first.
 *
 * @param {object} reader
 * @param {{ range: { startDate: string, endDate: string } | null, recordCount: number, now: string }} params
 *   Without a `range`, the list reaches back to the day of the `recordCount`th newest record.
 * @returns {Promise<{ entries: object[], hasMore: boolean }>}
 */
export async function loadHistory(reader, { range, recordCount, now }) {
	if (range) return { entries: await loadEntries(reader, range, now), hasMore: false };
	const pageStartDate = await findPageStartDate(reader, recordCount);
	const pageRange = {
		startDate: pageStartDate ?? `${MIN_YEAR}-01-01`,
		endDate: `${MAX_YEAR}-12-31`,
	};
	return { entries: await loadEntries(reader, pageRange, now), hasMore: pageStartDate !== null };
}

/**
 * Loads History's entries together with its calendar's month, so that both render in one pass.
 *
 * @param {object} reader
 * @param {{ month: string, now: string }} params - With those of `loadHistory`.
 * @returns {Promise<{ entries: object[], hasMore: boolean, monthStatistics: object }>}
 */
export async function loadHistoryOverview(reader, { month, ...params }) {
	const { months } = await loadStatistics(reader, {
		startMonth: month,
		endMonth: month,
		now: params.now,
	});
	return { ...(await loadHistory(reader, params)), monthStatistics: months[0] };
}
