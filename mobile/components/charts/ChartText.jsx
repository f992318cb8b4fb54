import { Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { getFontMetrics, getToneColor } from '@/lib/theme';

const MAX_CHART_TEXT_SCALE = 1.4;

// A phone draws SVG text in the system font; a browser needs to be told.
const FONT_FAMILY = Platform.select({
	web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** Returns the font size of chart labels, which follows the text scale as far as a chart has room. */
export function useChartFontSize() {
	return getFontMetrics('caption', Math.min(useTheme().textScale, MAX_CHART_TEXT_SCALE)).fontSize;
}

export default function ChartText({ tone = 'muted', ...props }) {
	const { colors } = useTheme();
	return (
		<SvgText
			fill={getToneColor(colors, tone)}
			fontFamily={FONT_FAMILY}
			fontSize={useChartFontSize()}
			textAnchor="middle"
			{...props}
		/>
	);
}
