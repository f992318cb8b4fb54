// The SVG marks that the pressure overlay and its legend share.
import { Circle, Path } from 'react-native-svg';
import { toPathData } from '@/components/charts/geometry';
import { useTheme } from '@/context/ThemeContext';

export function PressureLine({ points }) {
	const { colors } = useTheme();
	if (points.length === 1)
		return <Circle cx={points[0].x} cy={points[0].y} r={2} fill={colors.primary} />;
	return (
		<Path
			d={toPathData(points)}
			fill="none"
			stroke={colors.primary}
			strokeWidth={2}
			strokeLinecap="round"
			strokeLinejoin="round"
		/>
	);
}

export function AttackMark({ x, y }) {
	const { colors } = useTheme();
	return <Circle cx={x} cy={y} r={5.5} fill={colors.pain} stroke={colors.card} strokeWidth={1.5} />;
}

export function DropMark({ x, y }) {
	const { colors } = useTheme();
	return <Path d={`M${x - 3.5} ${y - 3}h7l-3.5 6.5z`} fill={colors.mutedForeground} />;
}
