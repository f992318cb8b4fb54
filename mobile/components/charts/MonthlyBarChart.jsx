import { splitIntoBatches } from '@fernshade/core/collections';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useChartFontSize } from './ChartText';
import LegendEntry from './LegendEntry';
import MonthlyBarRow from './MonthlyBarRow';
import { useChartWidth } from './useChartWidth';

const PLOT_HEIGHT = 104;
const WRAPPED_PLOT_HEIGHT = 72;
/** WCAG's smallest pointer target. */
const MIN_TARGET_WIDTH = 24;

/**
 * One bar for each of 3 to 12 `months` of `computeStatistics`, showing their `valueKey`, on a card.
 * Columns that would be too narrow to press or to label wrap into two rows of the same scale.
 * `formatValue(count)` formats a value for screen readers, and a bar calls `onMonthPress(month)`.
 * Optional: a `threshold` line `{ value, label }`, `marks` `[{ month, label }]` and `selectedMonth`.
 */
export default function MonthlyBarChart({ months, marks = [], ...rowProps }) {
	const { valueKey, threshold } = rowProps;
	const { t } = useTranslation();
	const { isStacked } = useTheme();
	const [width, handleLayout] = useChartWidth();
	const minColumnWidth = Math.max(MIN_TARGET_WIDTH, useChartFontSize() * 1.6);

	const isWrapped = width > 0 && width / months.length < minColumnWidth;
	const columnCount = Math.ceil(months.length / (isWrapped ? 2 : 1));
	const isCompact = columnCount > (isStacked ? 3 : 6);
	const maxValue = Math.max(1, threshold?.value ?? 0, ...months.map((entry) => entry[valueKey]));

	return (
		<View onLayout={handleLayout}>
			{splitIntoBatches(months, columnCount).map((rowMonths, index) => (
				<MonthlyBarRow
					key={index}
					months={rowMonths}
					marks={marks}
					maxValue={maxValue}
					plotHeight={isWrapped ? WRAPPED_PLOT_HEIGHT : PLOT_HEIGHT}
					isCompact={isCompact}
					{...rowProps}
				/>
			))}
			<View className="flex-row flex-wrap gap-x-4 gap-y-0.5">
				{threshold && (
					<LegendEntry label={threshold.label}>
						<View className="h-px w-5 bg-muted-foreground" />
					</LegendEntry>
				)}
				{isCompact && months.some(({ hasEntries }) => !hasEntries) && (
					<LegendEntry label={t('monthlyChart.noEntries')}>
						<View className="h-px w-2 bg-muted-foreground" />
					</LegendEntry>
				)}
				{marks.map(({ label }, index) => (
					<LegendEntry key={index} label={label}>
						<View className="h-2 w-2 rounded-full bg-primary" />
					</LegendEntry>
				))}
			</View>
		</View>
	);
}
