import {
	EARLY_SIGN_WINDOW_MS,
	listAttackDates,
	NOTICE_DAY_THRESHOLD,
	NOTICE_MONTH_COUNT,
} from '@fernshade/core/statistics';
import {
	addDays,
	countDaysBetween,
	getLocalDate,
	getMonthBounds,
	HOUR_MS,
	listDates,
} from '@fernshade/core/time';
import { createRandom } from './createRandom.js';
import { generateDose, generateEarlySign } from './entries.js';
import { generateAttack } from './generateAttack.js';
import { NSAID } from './memberProfile.js';
import { generatePeriods, isPerimenstrualDate } from './periods.js';
import { createRecord, getLocalEpochMs } from './records.js';

/** The member's course: chronic migraine, a year of episodic migraine, and a recent relapse. */
function planMonth(random, monthAge) {
	if (monthAge > 12) {
		return { isChronic: true, attackCount: random.getInteger(16, 19), minimumAcuteDayCount: 0 };
	}
	if (monthAge > NOTICE_MONTH_COUNT) {
		return { isChronic: false, attackCount: random.getInteger(5, 8), minimumAcuteDayCount: 0 };
	}
	return {
		isChronic: false,
		attackCount: random.getInteger(7, 9),
		minimumAcuteDayCount: NOTICE_DAY_THRESHOLD + random.getInteger(1, 3),
	};
}

/** Draws start dates without replacement, favoring the perimenstrual window and falling pressure. */
function planAttacks(random, days, { attackCount, isChronic }) {
	const candidates = days
		.map((day) => {
			const weight = (day.isPerimenstrual ? 4 : 1) * (day.hasPressureDrop ? 2.5 : 1);
			return { ...day, priority: random.getFloat() ** (1 / weight) };
		})
		.sort((first, second) => second.priority - first.priority);

	const plans = [];
	for (const day of candidates) {
		if (plans.length === attackCount) break;
		const isAdjacent = plans.some(({ date }) => Math.abs(countDaysBetween(date, day.date)) === 1);
		if (isAdjacent && !isChronic) continue;
		const hour = random.getBoolean(0.45) ? random.getInteger(5, 8) : random.getInteger(12, 18);
		const startMs = getLocalEpochMs(day.date, hour, random.getInteger(0, 59));
		plans.push({ ...day, startMs, isChronic });
	}

	const monthEndMs = getLocalEpochMs(days.at(-1).date, 23, random.getInteger(0, 45));
	return plans
		.sort((first, second) => first.startMs - second.startMs)
		.map((plan, index) => ({
			...plan,
			latestEndMs: plans[index + 1] ? plans[index + 1].startMs - 5 * HOUR_MS : monthEndMs,
		}));
}

/** Doses for milder headaches, early signs that lead to nothing, and "No attack today" answers. */
function generateAttackFreeEntries(random, dates, doseDayCount) {
	const remainingDates = [...dates];
	const doses = Array.from({ length: Math.min(doseDayCount, dates.length) }, () => {
		const [date] = remainingDates.splice(random.getInteger(0, remainingDates.length - 1), 1);
		const takenMs = getLocalEpochMs(date, 8, random.getInteger(0, 600));
		return generateDose(random, { medication: NSAID, takenMs, hasHelped: random.getBoolean(0.5) });
	});
	const earlySigns = dates
		.filter((date) => dates.includes(addDays(date, 1)) && random.getBoolean(0.12))
		.map((date) => getLocalEpochMs(date, 9, random.getInteger(0, 660)))
		.map((atMs) => generateEarlySign(random, { atMs, updatedMs: atMs + EARLY_SIGN_WINDOW_MS }));
	const attackFreeDays = dates
		.filter(() => random.getBoolean(0.88))
		.map((date) => {
			const version = { naturalKey: [date], updatedMs: getLocalEpochMs(date, 24) };
			return createRecord('attackFreeDay', version, { date });
		});
	return [...doses, ...earlySigns, ...attackFreeDays];
}

/**
 * Generates the records of a whole month, independently of every other month.
 *
 * @param {{ seed: string | number, month: string, monthAge: number, now: string,
 *   pressureModel: object }} options - `monthAge` is 0 for the current month.
 * @returns {object[]} Records with their `type`, future ones included.
 */
export function generateMonth({ seed, month, monthAge, now, pressureModel }) {
	const random = createRandom(seed, month);
	const { startDate, endDate } = getMonthBounds(month);
	const dates = listDates(startDate, endDate);
	const days = dates.map((date) => ({
		date,
		isPerimenstrual: isPerimenstrualDate(seed, date),
		hasPressureDrop: pressureModel.hasDrop(date),
	}));

	const monthPlan = planMonth(random, monthAge);
	const attackGroups = planAttacks(random, days, monthPlan).map((plan) =>
		generateAttack(random, plan),
	);
	const attackRecords = attackGroups.flat();
	const attackDates = attackGroups.flatMap(([attack]) => listAttackDates(attack, { now }));
	const doseDates = new Set(
		attackRecords.flatMap(({ takenAt }) => (takenAt ? getLocalDate(takenAt) : [])),
	);

	return [
		...attackRecords,
		...generateAttackFreeEntries(
			random,
			dates.filter((date) => !attackDates.includes(date)),
			Math.max(random.getInteger(0, 1), monthPlan.minimumAcuteDayCount - doseDates.size),
		),
		...generatePeriods(seed, dates, getLocalDate(now)),
		...dates.flatMap(pressureModel.generateReadings),
	];
}
