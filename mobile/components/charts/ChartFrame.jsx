import { View } from 'react-native';
import { useChartWidth } from './useChartWidth';

/** Measures its width for `children(width)`. `description` is the chart's text equivalent. */
export default function ChartFrame({ description, height, children }) {
	const [width, handleLayout] = useChartWidth();
	return (
		<View accessible role="img" aria-label={description} style={{ height }} onLayout={handleLayout}>
			{width > 0 && children(width)}
		</View>
	);
}
