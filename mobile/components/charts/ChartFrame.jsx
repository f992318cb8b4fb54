import { useState } from 'react';
import { View } from 'react-native';

/** Measures its width for `children(width)`. `description` is the chart's text equivalent. */
export default function ChartFrame({ description, height, children }) {
	const [width, setWidth] = useState(0);
	// A screen under another one reports no width; the chart keeps its last one.
	const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
	return (
		<View accessible role="img" aria-label={description} style={{ height }} onLayout={handleLayout}>
			{width > 0 && children(width)}
		</View>
	);
}
