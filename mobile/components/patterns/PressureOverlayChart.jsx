import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import ChartFrame from '@/components/charts/ChartFrame';
import ChartGrid from '@/components/charts/ChartGrid';
import ChartText, { useChartFontSize } from '@/components/charts/ChartText';
import { createScale, getExtent } from '@/components/charts/geometry';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { AttackMark, DropMark, PressureLine } from './PressureMarks';
import { getPressureTicks, splitAtGaps, toHectopascals } from './pressureSeries';

const HEIGHT = 168;

const isAttackDay = ({ status }) => status === 'attack';
const isDropDay = ({ hasPressureDrop }) => hasPressureDrop;

/** Daily pressure with attack days on the line. Drop days, and attack days without a reading, are marked in a row below it. */
export default function PressureOverlayChart({ days, dateRange }) {
	const { t } = useTranslation('patterns');
	const { colors } = useTheme();
	const { formatDate } = useFormatters();
	const fontSize = useChartFontSize();

	const values = days.flatMap(({ pascals }) => (pascals === null ? [] : toHectopascals(pascals)));
	const ticks = getPressureTicks(values);
	const [minimum, maximum] = getExtent(values).map(Math.round);
	const formatDayLabel = ({ date }) => formatDate(date, 'dayMonth');
	const formatDayList = (predicate) =>
		days.filter(predicate).map(formatDayLabel).join(', ') || t('pressure.noDates');
	const description = t('pressure.chart', {
		dateRange,
		minimum,
		maximum,
		attackDates: formatDayList(isAttackDay),
		dropDates: formatDayList(isDropDay),
	});

	function renderChart(width) {
		const left = fontSize * 3.2;
		const markRowY = HEIGHT - fontSize - 14;
		const scaleX = createScale([0, days.length - 1], [left + 6, width - 6]);
		const scaleY = createScale([ticks[0], ticks.at(-1)], [markRowY - 14, fontSize / 2 + 2]);
		const points = days.map((day, index) => ({
			...day,
			x: scaleX(index),
			y: day.pascals === null ? null : scaleY(toHectopascals(day.pascals)),
		}));
		const attackPoints = points
			.filter(isAttackDay)
			.map((point) => ({ ...point, y: point.y ?? markRowY }));
		const middlePoint = points[Math.floor(points.length / 2)];

		return (
			<Svg width={width} height={HEIGHT}>
				<ChartGrid ticks={ticks} scaleY={scaleY} left={left} right={width} />
				{attackPoints.map(({ date, x, y }) => (
					<Line
						key={date}
						x1={x}
						x2={x}
						y1={y}
						y2={markRowY - 5}
						stroke={colors.pain}
						strokeOpacity={0.25}
					/>
				))}
				{splitAtGaps(points).map((run) => (
					<PressureLine key={run[0].date} points={run} />
				))}
				{points.filter(isDropDay).map(({ date, x }) => (
					<DropMark key={date} x={x} y={markRowY} />
				))}
				{attackPoints.map(({ date, x, y }) => (
					<AttackMark key={date} x={x} y={y} />
				))}
				<ChartText x={left} y={HEIGHT - 4} textAnchor="start">
					{formatDayLabel(days[0])}
				</ChartText>
				<ChartText x={middlePoint.x} y={HEIGHT - 4}>
					{formatDayLabel(middlePoint)}
				</ChartText>
				<ChartText x={width} y={HEIGHT - 4} textAnchor="end">
					{formatDayLabel(days.at(-1))}
				</ChartText>
			</Svg>
		);
	}

	return (
		<ChartFrame description={description} height={HEIGHT}>
			{renderChart}
		</ChartFrame>
	);
}
