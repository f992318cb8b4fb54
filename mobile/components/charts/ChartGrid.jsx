import { G, Line } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import ChartText, { useChartFontSize } from './ChartText';

/** One horizontal line from `left` to `right` for each of `ticks`, with its value before it. */
export default function ChartGrid({ ticks, scaleY, left, right }) {
	const { colors } = useTheme();
	const fontSize = useChartFontSize();
	return ticks.map((tick) => (
		<G key={tick}>
			<Line x1={left} x2={right} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.border} />
			<ChartText x={left - 7} y={scaleY(tick) + fontSize / 3} textAnchor="end">
				{tick}
			</ChartText>
		</G>
	));
}
