import { FERN_PATH } from '@fernshade/core/brand';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { CheckInMotif, CycleMotif, MoonMotif, WeatherMotif } from './motifs';

const MIN_HEIGHT = 120;
const MOTIFS = {
	name: MoonMotif,
	location: WeatherMotif,
	cycle: CycleMotif,
	checkIns: CheckInMotif,
};

/** Each frond grows from `x` on the bottom edge. A negative `scaleX` mirrors it. */
const FRONDS = [
	{ x: 92, angle: 22, scaleX: 0.8, opacity: 0.4 },
	{ x: 36, angle: -2, scaleX: 1.7, opacity: 0.85 },
	{ x: 320, angle: -8, scaleX: -1.3, opacity: 0.65 },
];

/** A landscape that takes the height left by the step, and so gives way to the keyboard. */
export default function StepIllustration({ name }) {
	const { colors } = useTheme();
	const [hasRoom, setHasRoom] = useState(true);
	const Motif = MOTIFS[name];
	return (
		<View
			aria-hidden
			className="max-h-[340px] flex-1"
			onLayout={(event) => setHasRoom(event.nativeEvent.layout.height >= MIN_HEIGHT)}
		>
			{hasRoom && (
				<View className="absolute inset-0 overflow-hidden rounded-3xl bg-card">
					<Svg width="100%" height="100%" viewBox="0 0 360 280" preserveAspectRatio="xMidYMax meet">
						<Motif colors={colors} />
						<Path
							d="M-400 220Q-200 250-40 214T200 226T480 200T760 220V280H-400Z"
							fill={colors.muted}
						/>
						<Path d="M-400 250Q-120 226 60 254T330 238T760 256V280H-400Z" fill={colors.border} />
						{FRONDS.map(({ x, angle, scaleX, opacity }) => (
							<Path
								key={x}
								d={FERN_PATH}
								fill={colors.primary}
								opacity={opacity}
								transform={`translate(${x} 284) rotate(${angle}) scale(${scaleX} ${Math.abs(scaleX)}) translate(-26 -94)`}
							/>
						))}
					</Svg>
				</View>
			)}
		</View>
	);
}
