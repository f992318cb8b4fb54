import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import Pressable from '@/components/ui/Pressable';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import ChartFrame from './ChartFrame';
import ChartText, { useChartFontSize } from './ChartText';
import { createScale } from './geometry';
import MonthlyBar from './MonthlyBar';

const MAX_BAR_WIDTH = 44;

/** One row of `MonthlyBarChart`, whose props it shares. A bar of `maxValue` fills `plotHeight`. */
export default function MonthlyBarRow({
	months,
	valueKey,
	formatValue,
	tone = 'pain',
	threshold,
	marks,
	selectedMonth,
	onMonthPress,
	maxValue,
	plotHeight,
	isCompact,
}) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { formatDate } = useFormatters();
	const fontSize = useChartFontSize();

	const top = fontSize + (marks.length > 0 ? 18 : 8);
	const baselineY = top + plotHeight;
	const lineHeight = fontSize + 3;
	const height = baselineY + lineHeight * (months.some(({ isCurrent }) => isCurrent) ? 2 : 1) + 10;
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

	// The controls are siblings of the image, where screen readers can reach them.
	return (
		<View>
			<ChartFrame description={months.map(describeMonth).join(', ')} height={height}>
				{renderChart}
			</ChartFrame>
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
		</View>
	);
}
