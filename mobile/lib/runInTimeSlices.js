const SLICE_MS = 30;

/**
 * Runs an incremental task of `core/`, pausing regularly so that the screen can draw and respond.
 *
 * @template T
 * @param {Generator<number, T>} task
 * @param {(progress: number) => void} onProgress - Called before each pause; throwing stops the task.
 * @returns {Promise<T>}
 */
export async function runInTimeSlices(task, onProgress) {
	let step = { value: 0, done: false };
	while (!step.done) {
		onProgress(step.value);
		await new Promise((resolve) => setTimeout(resolve, 0));
		const deadlineMs = performance.now() + SLICE_MS;
		do step = task.next();
		while (!step.done && performance.now() < deadlineMs);
	}
	return step.value;
}
