import { deriveRecordId } from '@fernshade/core/schemas';
import { computeStatistics, isAttackOverdue, listAttackDates } from '@fernshade/core/statistics';
import { addDays, compareEventTimes, DAY_MS, getLocalDate, getMonth } from '@fernshade/core/time';
import { desc, isNotNull } from 'drizzle-orm';
import { findFollowUpAttack, listUnendedAttacks, loadAttackEvents } from './attackRepository';
import { getValue, setValue } from './keyValueRepository';
import { selectRecords } from './recordRepository';
import { records } from './tables';
import { loadTrackingLog } from './trackingLogRepository';

const STILL_GOING_KEY = 'stillGoingAnswer';

async function loadEndPrompt(reader, unendedAttacks, now) {
	const [attack] = unendedAttacks;
	const isSuperseded = unendedAttacks.length > 1;
	if (!isSuperseded) {
		if (!attack || !isAttackOverdue(attack, { now })) return null;
		const answer = await getValue(reader, STILL_GOING_KEY);
		if (answer?.attackId === attack.id && compareEventTimes(now, answer.at) < DAY_MS) return null;
	}
	return { ...(await loadAttackEvents(reader, attack)), isSuperseded };
}

/**
 * Loads the `DayStatistics` of the last `dayCount` days, today last.
 *
 * @param {object} reader
 * @param {{ now: string, dayCount: number }} params
 * @returns {Promise<object[]>}
 */
export async function loadRecentDays(reader, { now, dayCount }) {
	const endDate = getLocalDate(now);
	const startDate = addDays(endDate, 1 - dayCount);
	const trackingLog = await loadTrackingLog(reader, { startDate, endDate });
	const { days } = computeStatistics(trackingLog, {
		startMonth: getMonth(startDate),
		endMonth: getMonth(endDate),
		now,
	});
	return days.filter(({ date }) => date >= startDate && date <= endDate);
}

/**
 * Loads what Home shows about attacks: the last seven days, the date of the latest attack day, the
 * ongoing attack, and the attack whose end the member should be asked about.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<{ now: string, days: object[], lastAttackDate: string | null,
 *   ongoing: object | null, followUpAttack: object | null, endPrompt: object | null }>}
 */
export async function loadHomeOverview(reader, { now }) {
	const unendedAttacks = await listUnendedAttacks(reader);
	const [lastAttack] = await selectRecords(reader, isNotNull(records.endMs), {
		orderBy: [desc(records.endMs)],
		limit: 1,
	});

	return {
		now,
		days: await loadRecentDays(reader, { now, dayCount: 7 }),
		lastAttackDate: lastAttack ? listAttackDates(lastAttack, { now }).at(-1) : null,
		ongoing:
			unendedAttacks.length > 0 ? await loadAttackEvents(reader, unendedAttacks.at(-1)) : null,
		followUpAttack: await findFollowUpAttack(reader, now),
		endPrompt: await loadEndPrompt(reader, unendedAttacks, now),
	};
}

/**
 * Records on this device that an overdue attack is still going, which defers the prompt by a day.
 *
 * @param {object} writer
 * @param {string} attackId
 * @returns {Promise<void>}
 */
export function deferEndPrompt(writer, attackId) {
	return setValue(writer.transaction, STILL_GOING_KEY, { attackId, at: writer.now });
}

/**
 * Confirms that a date had no attack, or withdraws the confirmation.
 *
 * @param {object} writer
 * @param {string} date
 * @param {boolean} isAttackFree
 * @returns {Promise<unknown>}
 */
export function setAttackFreeDay(writer, date, isAttackFree) {
	const id = deriveRecordId('attackFreeDay', date);
	return isAttackFree ? writer.create('attackFreeDay', { id, date }) : writer.remove(id);
}
