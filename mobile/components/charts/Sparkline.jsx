import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { getToneColor } from '@/lib/theme';
import { createScale, getExtent, toPathData } from './geometry';

const MARKER_RADIUS = 4;

/** A decorative trend of `points`, each `{ x, y }` in data units, beside a written figure. */
export default function Sparkline({
	points,
	yDomain = getExtent(points.map(({ y }) => y)),
	tone = 'pain',
	markerTone = tone,
	width = 84,
	height = 36,
}) {
	const { colors } = useTheme();
	const scaleX = createScale(getExtent(points.map(({ x }) => x)), [
		MARKER_RADIUS,
		width - MARKER_RADIUS,
	]);
	const scaleY = createScale(yDomain, [height - MARKER_RADIUS, MARKER_RADIUS]);
	const positions = points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
	const lastPosition = positions.at(-1);
	return (
		<Svg aria-hidden width={width} height={height}>
			<Path
				d={toPathData(positions)}
				fill="none"
				stroke={getToneColor(colors, tone)}
				strokeWidth={2}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
			<Circle
				cx={lastPosition.x}
				cy={lastPosition.y}
				r={MARKER_RADIUS}
				fill={getToneColor(colors, markerTone)}
			/>
		</Svg>
	);
}
