import { useState } from 'react';

/**
 * Measures a view's width. A screen under another one reports none, so the last width is kept.
 *
 * @returns {[number, Function]} The width, 0 until it is measured, and the view's `onLayout`.
 */
export function useChartWidth() {
	const [width, setWidth] = useState(0);
	return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
