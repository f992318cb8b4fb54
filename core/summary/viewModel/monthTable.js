import { NOTICE_DAY_THRESHOLD, reachesNoticeThreshold } from '../../statistics/index.js';
import { COLUMN_WIDTH } from '../pageLayout.js';
import { NO_VALUE } from './formatting.js';
import { getDrugClassLabel } from './medications.js';
import { estimateWidth, fitList } from './textFitting.js';
import { describeUnendedDays, getUnendedMark } from './unendedDays.js';

const MAX_CLASS_LINE_COUNT = 4;
const OTHER_CLASSES_LABEL = 'Also, in total: ';

function getColumnNote({ isCurrent, isPartialFirstMonth }, { firstEntryDate }, formatters) {
	if (isCurrent) return 'so far';
	return isPartialFirstMonth ? `from ${formatters.formatShortDay(firstEntryDate)}` : null;
}

/** The classes beyond the table's rows share one row without monthly values. */
function buildOtherClassesRow(classes) {
	const { text } = fitList(
		classes.map(({ drugClass, dayCount }) => `${getDrugClassLabel(drugClass)} ${dayCount}`),
		{ width: 2 * COLUMN_WIDTH - estimateWidth(OTHER_CLASSES_LABEL), separator: ', ' },
	);
	return { key: 'otherClasses', label: OTHER_CLASSES_LABEL + text, variant: 'nested', values: [] };
}

function buildRows(statistics) {
	const { months, acuteDaysByClass: classes } = statistics;
	const total = { ...statistics, hasEntries: months.some(({ hasEntries }) => hasEntries) };
	const buildRow = (key, label, variant, getValue = (source) => source[key]) => {
		const emptyValue = variant === 'primary' ? 'no entries' : NO_VALUE;
		const hasValue = ({ hasEntries }) => hasEntries || key === 'noEntryDayCount';
		const values = months.map((month) => (hasValue(month) ? getValue(month) : emptyValue));
		const totalValue = hasValue(total) ? getValue(total) : NO_VALUE;
		return { key, label, variant, values: [...values, totalValue].map(String) };
	};
	const formatAttackDays = (source) => source.attackDayCount + getUnendedMark(source.days);
	const buildClassRow = ({ key, drugClass }) =>
		buildRow(
			`class:${key}`,
			getDrugClassLabel(drugClass),
			'nested',
			(source) => source.acuteDaysByClass.find((entry) => entry.key === key)?.dayCount ?? 0,
		);

	const hasOtherClasses = classes.length > MAX_CLASS_LINE_COUNT;
	const classRowCount = hasOtherClasses ? MAX_CLASS_LINE_COUNT - 1 : classes.length;
	return [
		buildRow('attackDayCount', 'Attack days', 'primary', formatAttackDays),
		buildRow('acuteMedicationDayCount', 'Acute medication days', 'primary'),
		...classes.slice(0, classRowCount).map(buildClassRow),
		...(hasOtherClasses ? [buildOtherClassesRow(classes.slice(classRowCount))] : []),
		buildRow('attackFreeDayCount', 'Days confirmed attack-free', 'plain'),
		buildRow('noEntryDayCount', 'Days with no entry', 'plain'),
	];
}

function describeThreshold({ months }, formatters) {
	const names = months
		.filter(reachesNoticeThreshold)
		.map(({ month }) => formatters.formatMonth(month));
	if (names.length === 0) return null;
	const monthsText =
		names.length === months.length ? `each of these ${months.length} months` : names.join(' and ');
	return `Acute medication was taken on ${NOTICE_DAY_THRESHOLD} or more days in ${monthsText}.`;
}

/**
 * Builds the table of day counts by month. A month without entries reads "no entries", not zero.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @param {object} formatters - From `createDateFormatters`.
 * @returns {import('./types.js').MonthTable}
 */
export function buildMonthTable(statistics, formatters) {
	const monthColumns = statistics.months.map((month) => ({
		key: month.month,
		label: formatters.formatMonth(month.month),
		shortLabel: formatters.formatShortMonth(month.month),
		note: getColumnNote(month, statistics, formatters),
	}));
	const remarks = [describeThreshold(statistics, formatters), describeUnendedDays(statistics.days)];
	return {
		title: 'Month by month',
		columns: [...monthColumns, { key: 'total', label: 'Total', note: null }],
		rows: buildRows(statistics),
		remarks: remarks.filter(Boolean),
	};
}
