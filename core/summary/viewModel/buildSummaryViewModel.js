import { computeStatistics, MIN_RATED_DOSE_COUNT } from '../../statistics/index.js';
import { addMonths, getLocalDate } from '../../time/index.js';
import { getDefaultEndMonth, getStartMonth, SUMMARY_MONTH_COUNT } from '../summaryRange.js';
import { buildActivities, buildRankings } from './attackLists.js';
import { buildCalendars } from './calendars.js';
import { buildCycle } from './cycle.js';
import { buildFigures } from './figures.js';
import { createDateFormatters } from './formatting.js';
import { buildMedicationTable, buildPreventives } from './medications.js';
import { buildMonthTable } from './monthTable.js';
import { buildNotes } from './notes.js';
import { fitText } from './textFitting.js';

const DISPLAY_NAME_WIDTH = 290;

const DEFINITIONS =
	'An attack day is any calendar day that an attack overlaps. An acute medication day has at ' +
	'least one acute dose, with or without an attack; a day can count in several classes. A day ' +
	'with no entry has no attack and was not confirmed attack-free. Helped = yes ÷ (yes + no), ' +
	`from ${MIN_RATED_DOSE_COUNT} rated doses. The time beside a warning sign is its median lead time.`;

function formatRange({ startDate, endDate }, today, { formatLongDate, formatLongDay }) {
	const lastDate = today >= startDate && today < endDate ? today : endDate;
	const isSameYear = startDate.slice(0, 4) === lastDate.slice(0, 4);
	const formatStartDate = isSameYear ? formatLongDay : formatLongDate;
	return `${formatStartDate(startDate)} to ${formatLongDate(lastDate)}`;
}

/**
 * Builds every text and mark of the doctor summary, bounded to one page. The printed document and
 * the app's preview both render it.
 *
 * @param {object} trackingLog - Must cover `getSummaryDateRange(endMonth)`.
 * @param {import('./types.js').SummaryOptions} options
 * @returns {import('./types.js').SummaryViewModel}
 * @throws {RangeError} For a malformed `endMonth`, `now`, `locale` or `firstWeekday`.
 */
export function buildSummaryViewModel(
	trackingLog,
	{
		now,
		endMonth = getDefaultEndMonth(trackingLog, { now }),
		displayName,
		includeCycle = Boolean(trackingLog.cycleEntries?.some(({ deleted }) => !deleted)),
		includeNotes = true,
		locale = 'en-GB',
		firstWeekday = 1,
	},
) {
	if (!Number.isInteger(firstWeekday) || firstWeekday < 0 || firstWeekday > 6) {
		throw new RangeError(`firstWeekday must be an integer from 0 to 6, got ${firstWeekday}`);
	}
	const [statistics, previousStatistics] = [
		endMonth,
		addMonths(endMonth, -SUMMARY_MONTH_COUNT),
	].map((month) =>
		computeStatistics(trackingLog, { startMonth: getStartMonth(month), endMonth: month, now }),
	);
	const today = getLocalDate(now);
	const formatters = createDateFormatters(locale);
	const variableSections = {
		monthTable: buildMonthTable(statistics, formatters),
		medicationTable: buildMedicationTable(statistics),
		preventives: buildPreventives(statistics, formatters),
	};

	return {
		startMonth: getStartMonth(endMonth),
		endMonth,
		hasEntries: statistics.months.some(({ hasEntries }) => hasEntries),
		title: 'Migraine summary',
		displayName: fitText(displayName ?? '', { width: DISPLAY_NAME_WIDTH }).text,
		rangeText: formatRange(statistics, today, formatters),
		figures: buildFigures(statistics, previousStatistics),
		...variableSections,
		activities: buildActivities(statistics),
		cycle: includeCycle ? buildCycle(statistics) : null,
		calendars: buildCalendars(statistics, formatters, { firstWeekday, includeCycle }),
		rankings: buildRankings(statistics),
		notes: includeNotes ? buildNotes(statistics, formatters, variableSections) : null,
		definitions: `Self-reported diary, printed ${formatters.formatLongDate(today)}. ${DEFINITIONS}`,
		disclaimer: 'Fernshade is not a medical provider and gives no medical advice.',
	};
}
