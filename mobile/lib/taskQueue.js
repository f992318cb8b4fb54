/**
 * Creates a queue that runs asynchronous tasks one at a time, in call order.
 *
 * @returns {<T>(task: () => Promise<T>) => Promise<T>} Enqueues a task and settles as it does.
 */
export function createTaskQueue() {
	let tail = Promise.resolve();
	return (task) => {
		const result = tail.then(() => task());
		tail = Promise.allSettled([result]);
		return result;
	};
}
