import { getWeekday } from '../../time/index.js';

const WEEKDAY_COUNT = 7;
const MIN_MODERATE_PAIN = 4;
const MIN_SEVERE_PAIN = 7;

const SHADE_LABELS = {
	mild: 'attack, peak pain 0–3',
	moderate: '4–6',
	severe: '7–10',
	unrated: 'pain not rated',
	attack_free: 'attack-free',
	no_entry: 'no entry',
};
const MARK_LABELS = { hasAcuteMedication: 'acute medication', isPeriodDay: 'period day' };

function getShade({ status, peakPain, isFuture }) {
	if (status !== 'attack') return isFuture ? 'future' : status;
	if (peakPain === null) return 'unrated';
	if (peakPain >= MIN_SEVERE_PAIN) return 'severe';
	return peakPain >= MIN_MODERATE_PAIN ? 'moderate' : 'mild';
}

function buildCell(day, includeCycle) {
	return {
		date: day.date,
		dayNumber: Number(day.date.slice(-2)),
		shade: getShade(day),
		peakPain: day.peakPain,
		hasAcuteMedication: day.hasAcuteMedication,
		isPeriodDay: includeCycle && day.isPeriodDay,
		isFromUnendedAttack: day.isFromUnendedAttack,
	};
}

function splitIntoWeeks(cells, firstWeekday) {
	const offset = (getWeekday(cells[0].date) - firstWeekday + WEEKDAY_COUNT) % WEEKDAY_COUNT;
	const weekCount = Math.ceil((offset + cells.length) / WEEKDAY_COUNT);
	return Array.from({ length: weekCount }, (_week, weekIndex) =>
		Array.from(
			{ length: WEEKDAY_COUNT },
			(_day, dayIndex) => cells[weekIndex * WEEKDAY_COUNT + dayIndex - offset] ?? null,
		),
	);
}

function buildLegend(cells) {
	const isKeyUsed = {
		unrated: cells.some(({ shade }) => shade === 'unrated'),
		isPeriodDay: cells.some(({ isPeriodDay }) => isPeriodDay),
	};
	return Object.entries({ ...SHADE_LABELS, ...MARK_LABELS })
		.filter(([key]) => isKeyUsed[key] ?? true)
		.map(([key, label]) => ({ key, label }));
}

function describeMonth(title, days, includeCycle) {
	const listDayNumbers = (predicate) =>
		days
			.filter(predicate)
			.map(({ date }) => Number(date.slice(-2)))
			.join(', ') || 'none';
	return [
		`${title}.`,
		`Attack dates: ${listDayNumbers(({ status }) => status === 'attack')}.`,
		`Acute medication dates: ${listDayNumbers((day) => day.hasAcuteMedication)}.`,
		...(includeCycle ? [`Period dates: ${listDayNumbers((day) => day.isPeriodDay)}.`] : []),
	].join(' ');
}

/**
 * Builds one calendar per month, and their legend.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @param {object} formatters - From `createDateFormatters`.
 * @param {{ firstWeekday: number, includeCycle: boolean }} options
 * @returns {import('./types.js').Calendars}
 */
export function buildCalendars(statistics, formatters, { firstWeekday, includeCycle }) {
	const months = statistics.months.map(({ month, days }) => {
		const title = formatters.formatMonth(month);
		const cells = days.map((day) => buildCell(day, includeCycle));
		const description = describeMonth(title, days, includeCycle);
		return { month, title, description, weeks: splitIntoWeeks(cells, firstWeekday) };
	});
	const [, fullWeek] = months[0].weeks;
	return {
		weekdayLabels: fullWeek.map(({ date }) => formatters.formatWeekday(date)),
		months,
		legend: buildLegend(months.flatMap(({ weeks }) => weeks.flat()).filter(Boolean)),
	};
}
