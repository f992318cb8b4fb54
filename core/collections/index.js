/**
 * Splits an array into consecutive batches.
 *
 * @template T
 * @param {T[]} items
 * @param {number} batchSize
 * @returns {T[][]}
 */
export function splitIntoBatches(items, batchSize) {
	return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
		items.slice(index * batchSize, (index + 1) * batchSize),
	);
}

/**
 * Returns the entries of `fields` whose JSON values differ from those of `previous`.
 *
 * @param {object} fields
 * @param {object} previous - Keys that it lacks are left out.
 * @returns {object}
 */
export function pickChangedFields(fields, previous) {
	return Object.fromEntries(
		Object.entries(fields).filter(
			([key, value]) => key in previous && JSON.stringify(value) !== JSON.stringify(previous[key]),
		),
	);
}

/**
 * Keeps the first item of each key, in order.
 *
 * @template T
 * @param {T[]} items
 * @param {(item: T) => unknown} getKey
 * @returns {T[]}
 */
export function removeDuplicates(items, getKey) {
	const seenKeys = new Set();
	return items.filter((item) => {
		const key = getKey(item);
		return !seenKeys.has(key) && seenKeys.add(key);
	});
}

/**
 * Groups items by key, keeping their order.
 *
 * @template T, K
 * @param {T[]} items
 * @param {(item: T) => K} getKey
 * @returns {Map<K, T[]>}
 */
export function groupBy(items, getKey) {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (groups.has(key)) groups.get(key).push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

/**
 * Counts the items that satisfy a predicate.
 *
 * @template T
 * @param {T[]} items
 * @param {(item: T) => unknown} predicate
 * @returns {number}
 */
export function countMatches(items, predicate) {
	return items.filter(predicate).length;
}

/**
 * Adds numbers.
 *
 * @param {number[]} values
 * @returns {number} 0 for an empty array.
 */
export function getSum(values) {
	return values.reduce((sum, value) => sum + value, 0);
}
