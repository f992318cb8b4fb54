import { FERN_PATH, FERN_VIEW_BOX } from '@fernshade/core/brand';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

export default function FernMark({ height = 96 }) {
	const { colors } = useTheme();
	return (
		<Svg aria-hidden viewBox={FERN_VIEW_BOX} height={height} width={(height * 2) / 3}>
			<Path d={FERN_PATH} fill={colors.primary} />
		</Svg>
	);
}
