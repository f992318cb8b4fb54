import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import ChartFrame from './ChartFrame';
import ChartText, { useChartFontSize } from './ChartText';
import { createScale } from './geometry';
import LegendEntry from './LegendEntry';
import MonthlyBar from './MonthlyBar';

const PLOT_HEIGHT = 104;
const MAX_BAR_WIDTH = 44;
/** WCAG's smallest pointer target. Narrower columns are not pressable. */
const MIN_TARGET_WIDTH = 24;

/**
 * One bar for each of 3 to 12 `months` of `computeStatistics`, showing their `valueKey`, on a card.
 * `formatValue(count)` words a value for screen readers. Optional: a `threshold` line
 * `{ value, label }`, `marks` `[{ month, label }]`, and `onMonthPress(month)` with `selectedMonth`.
 */
export default function MonthlyBarChart({
	months,
	valueKey,
	formatValue,
	tone = 'pain',
	threshold,
	marks = [],
	selectedMonth,
	onMonthPress,
}) {
	const { t } = useTranslation();
	const { colors, isStacked } = useTheme();
	const { formatDate } = useFormatters();
	const fontSize = useChartFontSize();
	const isCompact = months.length > (isStacked ? 3 : 6);

	const top = fontSize + (marks.length > 0 ? 18 : 8);
	const baselineY = top + PLOT_HEIGHT;
	const lineHeight = fontSize + 3;
	const height = baselineY + lineHeight * (months.some(({ isCurrent }) => isCurrent) ? 2 : 1) + 10;
	const maxValue = Math.max(1, threshold?.value ?? 0, ...months.map((entry) => entry[valueKey]));
	const scaleY = createScale([0, maxValue], [baselineY, top]);

	function describeMonth({ month, hasEntries, isCurrent, [valueKey]: count }) {
		const value = hasEntries ? formatValue(count) : t('monthlyChart.noEntries');
		const text = isCurrent ? t('monthlyChart.valueSoFar', { value }) : value;
		return t('monthlyChart.entry', { month: formatDate(month, 'month'), text });
	}

	function renderColumn({ month, hasEntries, isCurrent, [valueKey]: count }, index, width) {
		const columnWidth = width / months.length;
		const barWidth = Math.min(columnWidth * 0.64, MAX_BAR_WIDTH);
		const x = columnWidth * (index + 0.5);
		const isSelected = month === selectedMonth;
		return (
			<G key={month}>
				<MonthlyBar
					value={hasEntries ? count : null}
					x={x}
					y={scaleY(count)}
					width={barWidth}
					baselineY={baselineY}
					tone={tone}
					isPartial={isCurrent}
					isMarked={marks.some((mark) => mark.month === month)}
					isCompact={isCompact}
				/>
				{isSelected && (
					<Rect
						x={x - barWidth / 2}
						y={baselineY + 3}
						width={barWidth}
						height={2}
						rx={1}
						fill={colors.foreground}
					/>
				)}
				<ChartText
					x={x}
					y={baselineY + lineHeight + 5}
					tone={isSelected ? 'default' : 'muted'}
					fontWeight={isSelected ? '600' : '400'}
				>
					{formatDate(month, columnWidth >= fontSize * 2.4 ? 'monthShort' : 'monthInitial')}
				</ChartText>
				{isCurrent && (
					<ChartText x={Math.min(x, width - fontSize * 1.5)} y={baselineY + 2 * lineHeight + 5}>
						{t('monthlyChart.soFar')}
					</ChartText>
				)}
			</G>
		);
	}

	const renderChart = (width) => (
		<Svg width={width} height={height}>
			{threshold && (
				<Line
					x1={0}
					x2={width}
					y1={scaleY(threshold.value)}
					y2={scaleY(threshold.value)}
					stroke={colors.mutedForeground}
				/>
			)}
			{months.map((entry, index) => renderColumn(entry, index, width))}
		</Svg>
	);

	const renderControls = (width) =>
		width / months.length >= MIN_TARGET_WIDTH && (
			<View className="absolute inset-0 flex-row">
				{months.map((entry) => (
					<Pressable
						key={entry.month}
						role={selectedMonth ? 'radio' : 'button'}
						aria-checked={selectedMonth && entry.month === selectedMonth}
						aria-label={describeMonth(entry)}
						onPress={() => onMonthPress(entry.month)}
						className="flex-1 rounded-lg border border-transparent active:border-muted-foreground"
					/>
				))}
			</View>
		);

	return (
		<View>
			<ChartFrame
				description={months.map(describeMonth).join(', ')}
				height={height}
				renderControls={onMonthPress && renderControls}
			>
				{renderChart}
			</ChartFrame>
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
					<LegendEntry
						key={index}

						label={label}
					>
						<View className="h-2 w-2 rounded-full bg-primary" />
					</LegendEntry>
				))}
			</View>
		</View>
	);
}
