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
