import { DRUG_CLASS_LABELS } from '../../catalogs/index.js';
import { CONTENT_WIDTH } from '../pageLayout.js';
import { formatOmission, formatPercent } from './formatting.js';
import { estimateWidth, fitList, fitText } from './textFitting.js';

const MAX_MEDICATION_ROW_COUNT = 6;

// Widths in points.
const MEDICATION_WIDTH = 240;
const PREVENTIVE_WIDTH = 200;
const STRENGTHS_WIDTH = 125;
const DRUG_CLASS_WIDTH = 130;

/**
 * Returns the label of a drug class. A class that the catalog lacks is its own label.
 *
 * @param {string | null} drugClass
 * @returns {string}
 */
export function getDrugClassLabel(drugClass) {
	if (drugClass === null) return 'No class given';
	if (Object.hasOwn(DRUG_CLASS_LABELS, drugClass)) return DRUG_CLASS_LABELS[drugClass];
	return fitText(drugClass, { width: DRUG_CLASS_WIDTH }).text;
}

/** A long name is shortened first, so that the strengths stay readable. */
function formatMedication(name, strengths, width) {
	const strengthsText = fitList(strengths, { width: STRENGTHS_WIDTH, separator: ', ' }).text;
	const suffix = strengthsText && ` ${strengthsText}`;
	return fitText(name, { width: width - estimateWidth(suffix) }).text + suffix;
}

function formatHelped({ helpedRate, yesCount, ratedCount }) {
	if (helpedRate === null) return ratedCount === 0 ? 'not rated' : 'too few ratings';
	return `${formatPercent(helpedRate)} (${yesCount} of ${ratedCount})`;
}

function buildRow(medication) {
	const { key, name, strengths, drugClass, isAcute, dayCount, acuteDayCount } = medication;
	const isUsedBothWays = isAcute && acuteDayCount < dayCount;
	return {
		key,
		label: formatMedication(name, strengths, MEDICATION_WIDTH),
		values: [
			isAcute ? getDrugClassLabel(drugClass) : 'Preventive',
			isUsedBothWays ? `${dayCount} (${acuteDayCount} acute)` : String(dayCount),
			String(medication.doseCount),
			formatHelped(medication),
		],
	};
}

/**
 * Builds the table of medications with a dose. Acute ones come first, so that a preventive which
 * is logged daily never displaces one.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @returns {import('./types.js').MedicationTable}
 */
export function buildMedicationTable({ medications }) {
	const rows = [
		...medications.filter(({ isAcute }) => isAcute),
		...medications.filter(({ isAcute }) => !isAcute),
	]
		.slice(0, MAX_MEDICATION_ROW_COUNT)
		.map(buildRow);
	return {
		title: 'Medications',
		omissionText: formatOmission('top', rows.length, medications.length),
		emptyText: rows.length === 0 ? 'No doses logged.' : null,
		columns: [
			{ key: 'drugClass', label: 'Class' },
			{ key: 'days', label: 'Days' },
			{ key: 'doses', label: 'Doses' },
			{ key: 'helped', label: 'Helped' },
		],
		rows,
	};
}

function describePreventive({ name, strength, startDate, endDate }, { formatShortDate }) {
	const label = formatMedication(name, strength ? [strength] : [], PREVENTIVE_WIDTH);
	if (!endDate) return startDate ? `${label}, since ${formatShortDate(startDate)}` : label;
	const prefix = startDate ? `${formatShortDate(startDate)} to` : 'until';
	return `${label}, ${prefix} ${formatShortDate(endDate)}`;
}

/**
 * Builds a line of current preventives, and one of those stopped since the range began, if any.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @param {object} formatters - From `createDateFormatters`.
 * @returns {import('./types.js').PreventiveLine[]}
 */
export function buildPreventives({ currentPreventives, stoppedPreventives }, formatters) {
	function buildLine(key, singularLabel, preventives, maxLineCount) {
		const entries = preventives.map((preventive) => describePreventive(preventive, formatters));
		const label = entries.length === 1 ? singularLabel : `${singularLabel}s`;
		const width = CONTENT_WIDTH - estimateWidth(`${label}: `);
		const { text, lineCount } = fitList(entries, { width, maxLineCount, separator: '; ' });
		return { key, label, text: text || 'none listed', lineCount };
	}

	const currentLine = buildLine('current', 'Current preventive', currentPreventives, 2);
	if (stoppedPreventives.length === 0) return [currentLine];
	return [currentLine, buildLine('stopped', 'Stopped preventive', stoppedPreventives, 1)];
}
