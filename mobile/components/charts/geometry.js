/**
 * Creates a linear mapping. A domain without extent maps to the middle of the range.
 *
 * @param {[number, number]} domain
 * @param {[number, number]} range
 * @returns {(value: number) => number}
 */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
	return (value) => {
		const fraction =
			domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
		return rangeStart + fraction * (rangeEnd - rangeStart);
	};
}

/**
 * Returns the smallest and the largest of some values.
 *
 * @param {number[]} values - Not empty.
 * @returns {[number, number]}
 */
export function getExtent(values) {
	return [Math.min(...values), Math.max(...values)];
}

/**
 * Joins points with straight segments.
 *
 * @param {{ x: number, y: number }[]} points
 * @returns {string} SVG path data.
 */
export function toPathData(points) {
	return points
		.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
		.join('');
}

/**
 * Chooses the points whose labels do not collide, preferring the highest on the screen.
 *
 * @template {{ x: number, y: number }} T
 * @param {T[]} points
 * @param {number} minDistance - Horizontally; a label and its point take twice that vertically.
 * @returns {T[]}
 */
export function selectLabelledPoints(points, minDistance) {
	const selectedPoints = [];
	for (const point of [...points].sort((first, second) => first.y - second.y)) {
		const isOverlapping = ({ x, y }) =>
			Math.abs(x - point.x) < minDistance && Math.abs(y - point.y) < 2 * minDistance;
		if (!selectedPoints.some(isOverlapping)) selectedPoints.push(point);
	}
	return selectedPoints;
}
