import { Text as NativeText } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getFontMetrics, getToneColor } from '@/lib/theme';

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600' };
const REGULAR_VARIANTS = ['caption', 'secondary', 'body'];

/** `maxScale` is only for text inside a fixed grid, such as a calendar cell or a tab. */
export default function Text({
	variant = 'body',
	tone = variant === 'label' ? 'muted' : 'default',
	weight = REGULAR_VARIANTS.includes(variant) ? 'regular' : 'semibold',
	maxScale = Infinity,
	style,
	...props
}) {
	const { colors, textScale } = useTheme();
	const textStyle = {
		...getFontMetrics(variant, Math.min(textScale, maxScale)),
		color: getToneColor(colors, tone),
		fontWeight: FONT_WEIGHTS[weight],
		...style,
	};
	return <NativeText allowFontScaling={false} style={textStyle} {...props} />;
}
