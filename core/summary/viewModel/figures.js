import { SUMMARY_MONTH_COUNT } from '../summaryRange.js';
import { formatCount, formatDecimal, formatRoundedDuration, NO_VALUE } from './formatting.js';
import { getUnendedMark } from './unendedDays.js';

const PREVIOUS_RANGE_LABEL = `previous ${SUMMARY_MONTH_COUNT} months`;

function getPreviousAverageLabel({ averagedMonthCount }) {
	const isPartial = averagedMonthCount > 0 && averagedMonthCount < SUMMARY_MONTH_COUNT;
	return isPartial ? formatCount(averagedMonthCount, 'previous month') : PREVIOUS_RANGE_LABEL;
}

function formatAttackDays(average, { months }) {
	const averagedDays = months.flatMap((month) => (month.countsTowardAverages ? month.days : []));
	return formatDecimal(average) + getUnendedMark(averagedDays);
}

/**
 * Builds the headline figures, each with what it covers and its value in the previous range.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @param {import('../../statistics/types.js').Statistics} previousStatistics
 * @returns {import('./types.js').Figure[]}
 */
export function buildFigures(statistics, previousStatistics) {
	const { averagedMonthCount, attackCount, painRatedAttackCount, unendedAttackCount } = statistics;
	const monthlyAverage = {
		basisText:
			averagedMonthCount > 0
				? `average of ${formatCount(averagedMonthCount, 'full month')}`
				: 'no full month logged',
		previousLabel: getPreviousAverageLabel(previousStatistics),
	};
	const describeAttacks = (count) =>
		`${count < attackCount ? `${count} of ` : ''}${formatCount(attackCount, 'attack')}`;

	return [
		{
			key: 'averageAttackDays',
			label: 'attack days a month',
			formatValue: formatAttackDays,
			...monthlyAverage,
		},
		{
			key: 'averageAcuteMedicationDays',
			label: 'acute medication days a month',
			...monthlyAverage,
		},
		{
			key: 'averagePain',
			label: 'average peak pain, 0–10',
			basisText: describeAttacks(painRatedAttackCount),
		},
		{
			key: 'medianDurationMs',
			label: 'median attack duration',
			basisText: describeAttacks(attackCount - unendedAttackCount),
			formatValue: formatRoundedDuration,
		},
	].map(({ formatValue = formatDecimal, previousLabel = PREVIOUS_RANGE_LABEL, ...figure }) => {
		const [value, previousValue] = [statistics, previousStatistics].map((source) =>
			source[figure.key] === null ? null : formatValue(source[figure.key], source),
		);
		return {
			...figure,
			value: value ?? NO_VALUE,
			comparisonText: `${previousLabel}: ${previousValue ?? 'no data'}`,
		};
	});
}
