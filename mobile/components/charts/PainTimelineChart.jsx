import { MAX_PAIN_LEVEL } from '@fernshade/core/records';
import { compareEventTimes, getLocalDate, toEpochMs } from '@fernshade/core/time';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import Icon from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import ChartFrame from './ChartFrame';
import ChartGrid from './ChartGrid';
import ChartText, { useChartFontSize } from './ChartText';
import { createScale, selectLabelledPoints, toPathData } from './geometry';

const HEIGHT = 164;
const GRID_LEVELS = [0, 5, MAX_PAIN_LEVEL];
const DOSE_ICON_SIZE = 16;

export default function PainTimelineChart({ startAt, endAt, painPoints, doses }) {
	const { t } = useTranslation('attacks');
	const { colors } = useTheme();
	const { formatDate, formatMedication, formatTime } = useFormatters();
	const fontSize = useChartFontSize();

	// Sync can leave an event outside the attack's window; the axis includes it.
	const times = [
		startAt,
		endAt,
		...painPoints.map(({ at }) => at),
		...doses.map(({ takenAt }) => takenAt),
	].sort(compareEventTimes);
	const axisTimes = [times[0], times.at(-1)];
	const spansDays = getLocalDate(axisTimes[0]) !== getLocalDate(axisTimes[1]);
	const formatAxisTime = (time) =>
		spansDays ? `${formatDate(time, 'weekdayShort')} ${formatTime(time)}` : formatTime(time);
	const description = [
		...painPoints.map(({ level, at }) => t('pain.chartPoint', { level, time: formatAxisTime(at) })),
		...doses.map((dose) =>
			t('pain.chartDose', { name: formatMedication(dose), time: formatAxisTime(dose.takenAt) }),
		),
	].join(', ');

	function renderChart(width) {
		const [left, top, bottom] = [fontSize * 1.9, fontSize + 10, HEIGHT - fontSize - 12];
		const scaleX = createScale(axisTimes.map(toEpochMs), [left + 10, width - 10]);
		const scaleY = createScale([0, MAX_PAIN_LEVEL], [bottom, top]);
		const points = painPoints.map(({ id, at, level }) => ({
			id,
			level,
			x: scaleX(toEpochMs(at)),
			y: scaleY(level),
		}));
		const doseMarkers = doses.map(({ id, takenAt }) => ({ id, x: scaleX(toEpochMs(takenAt)) }));
		const doseIconTop = bottom - DOSE_ICON_SIZE - 4;

		return (
			<>
				<Svg width={width} height={HEIGHT}>
					<ChartGrid ticks={GRID_LEVELS} scaleY={scaleY} left={left} right={width} />
					<Path
						d={toPathData([
							{ ...points[0], y: bottom },
							...points,
							{ ...points.at(-1), y: bottom },
						])}
						fill={colors.pain}
						fillOpacity={0.12}
					/>
					{doseMarkers.map(({ id, x }) => (
						<Line
							key={id}
							x1={x}
							x2={x}
							y1={top}
							y2={doseIconTop - 2}
							stroke={colors.primary}
							strokeOpacity={0.35}
						/>
					))}
					<Path
						d={toPathData(points)}
						fill="none"
						stroke={colors.pain}
						strokeWidth={2.5}
						strokeLinejoin="round"
					/>
					{points.map(({ id, x, y }) => (
						<Circle key={id} cx={x} cy={y} r={5} fill={colors.pain} />
					))}
					{selectLabelledPoints(points, fontSize * 1.1).map(({ id, x, y, level }) => (
						<ChartText key={id} x={x} y={y - 10} tone="default" fontWeight="600">
							{level}
						</ChartText>
					))}
					<ChartText x={left} y={HEIGHT - 4} textAnchor="start">
						{formatAxisTime(axisTimes[0])}
					</ChartText>
					<ChartText x={width} y={HEIGHT - 4} textAnchor="end">
						{formatAxisTime(axisTimes[1])}
					</ChartText>
				</Svg>
				{doseMarkers.map(({ id, x }) => (
					<View
						key={id}
						className="absolute"
						style={{ left: x - DOSE_ICON_SIZE / 2, top: doseIconTop }}
					>
						<Icon as={Pill} tone="primary" size={DOSE_ICON_SIZE} isFixedSize />
					</View>
				))}
			</>
		);
	}

	return (
		<ChartFrame description={description} height={HEIGHT}>
			{renderChart}
		</ChartFrame>
	);
}
