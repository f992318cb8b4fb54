import { useState } from 'react';
import { View } from 'react-native';

/**
 * Measures its width for `children(width)`. `description` is the chart's text equivalent.
 * `renderControls(width)` is rendered outside the image, where screen readers can reach it.
 */
export default function ChartFrame({ description, height, renderControls, children }) {
	const [width, setWidth] = useState(0);
	// A screen under another one reports no width; the chart keeps its last one.
	const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
	return (
		<View onLayout={handleLayout}>
			<View accessible role="img" aria-label={description} style={{ height }}>
				{width > 0 && children(width)}
			</View>
			{width > 0 && renderControls?.(width)}
		</View>
	);
}
