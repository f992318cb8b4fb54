// A long computation is written once, as a generator that yields its progress. `runToCompletion`
// runs it synchronously; the app runs the same generator in time slices.

/**
 * @template T
 * @typedef {Generator<number, T>} IncrementalTask - Yields its progress, from 0 to 1.
 */

const ITEMS_PER_STEP = 100;

/**
 * Calls `processItem` on each item in order, yielding the progress after every few items.
 *
 * @template T
 * @param {T[]} items
 * @param {(item: T) => void} processItem
 * @returns {IncrementalTask<void>}
 */
export function* processIncrementally(items, processItem) {
	for (let index = 0; index < items.length; index += 1) {
		if (index % ITEMS_PER_STEP === 0) yield index / items.length;
		processItem(items[index]);
	}
	yield 1;
}

/**
 * Runs an incremental task synchronously.
 *
 * @template T
 * @param {IncrementalTask<T>} task
 * @returns {T}
 */
export function runToCompletion(task) {
	let step = task.next();
	while (!step.done) step = task.next();
	return step.value;
}
