import { useTranslation } from 'react-i18next';
import { Circle, Rect } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import ChartText, { useChartFontSize } from './ChartText';

const MIN_BAR_HEIGHT = 2;

function NoEntriesLabel({ x, baselineY, isCompact }) {
	const { t } = useTranslation();
	const fontSize = useChartFontSize();
	const lines = isCompact ? ['–'] : t('monthlyChart.noEntries').split(' ').reverse();
	return lines.map((line, index) => (
		<ChartText key={line} x={x} y={baselineY - 5 - index * (fontSize + 2)}>
			{line}
		</ChartText>
	));
}

/** One bar of `MonthlyBarChart` with its value, centered on `x`. A null `value` means no entries. */
export default function MonthlyBar({ value, tone, isPartial, isMarked, isCompact, ...geometry }) {
	const { x, y, width, baselineY } = geometry;
	const { colors } = useTheme();
	const fontSize = useChartFontSize();
	const top = Math.min(y, baselineY - MIN_BAR_HEIGHT);
	const labelTop = value === null ? top - 2 * fontSize - 4 : top - fontSize - 4;
	return (
		<>
			{isMarked && <Circle cx={x} cy={labelTop - 6} r={4} fill={colors.primary} />}
			{value === null ? (
				<NoEntriesLabel x={x} baselineY={baselineY} isCompact={isCompact} />
			) : (
				<>
					{/* Keeps the threshold line from crossing the value. */}
					<Rect
						x={x - fontSize * 0.7}
						y={labelTop}
						width={fontSize * 1.4}
						height={fontSize + 2}
						fill={colors.card}
					/>
					<Rect
						x={x - width / 2}
						y={top}
						width={width}
						height={baselineY - top}
						rx={Math.min(5, (baselineY - top) / 2)}
						fill={colors[tone]}
						fillOpacity={isPartial ? 0.45 : 0.9}
					/>
					<ChartText x={x} y={top - 6} tone="default" fontWeight="600">
						{value}
					</ChartText>
				</>
			)}
		</>
	);
}
