import { getExtent } from '@/components/charts/geometry';

const PAGE_DAY_COUNT = 30;
const TICK_STEP_HECTOPASCALS = 5;

/**
 * Converts a pressure to the unit that is shown.
 *
 * @param {number} pascals
 * @returns {number}
 */
export function toHectopascals(pascals) {
	return pascals / 100;
}

/**
 * Splits the days up to today into pages of 30, leaving out pages without a reading. The earliest
 * page overlaps the next one rather than being shorter, so that all have the same scale.
 *
 * @param {{ pascals: number | null, isFuture: boolean }[]} days - Oldest first.
 * @returns {object[][]} The latest page first; each page's days oldest first.
 */
export function paginatePressureDays(days) {
	const hasReading = ({ pascals }) => pascals !== null;
	// After travelling west, a reading can be dated tomorrow.
	const shownDays = days.filter((day) => !day.isFuture || hasReading(day));
	const pages = [];
	for (let endIndex = shownDays.length; endIndex > 0; endIndex -= PAGE_DAY_COUNT) {
		const startIndex = Math.max(0, endIndex - PAGE_DAY_COUNT);
		if (shownDays.slice(startIndex, endIndex).some(hasReading))
			pages.push(shownDays.slice(startIndex, startIndex + PAGE_DAY_COUNT));
	}
	return pages;
}

/**
 * Returns three evenly spaced multiples of 5 hPa that enclose some pressures.
 *
 * @param {number[]} values - In hPa; not empty.
 * @returns {[number, number, number]} Ascending.
 */
export function getPressureTicks(values) {
	const [minimum, maximum] = getExtent(values).map((value) => value / TICK_STEP_HECTOPASCALS);
	const firstTick = Math.floor(minimum);
	const interval = Math.max(1, Math.ceil((maximum - firstTick) / 2));
	return [0, 1, 2].map((index) => (firstTick + index * interval) * TICK_STEP_HECTOPASCALS);
}

/**
 * Splits a series at its gaps, so that no line is drawn across days without a reading.
 *
 * @template {{ y: number | null }} T
 * @param {T[]} points
 * @returns {T[][]} The runs of consecutive points with a value.
 */
export function splitAtGaps(points) {
	const runs = [[]];
	for (const point of points) {
		if (point.y === null) runs.push([]);
		else runs.at(-1).push(point);
	}
	return runs.filter((run) => run.length > 0);
}
