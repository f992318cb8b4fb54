export const DEBOUNCE_MS = 500;
export const MIN_BACKOFF_MS = 2000;
export const MAX_BACKOFF_MS = 300_000;

/**
 * Creates a scheduler that executes one run at a time. Requests made during a run share a single
 * follow-up run, and a run that asks for it is retried with exponential backoff and jitter.
 *
 * @param {object} dependencies
 * @param {(signal: AbortSignal) => Promise<{ shouldRetry: boolean }>} dependencies.executeRun -
 *   Must not reject.
 * @param {{ setTimeout: Function, clearTimeout: Function }} dependencies.timers
 * @param {() => number} dependencies.random - Returns a number in [0, 1).
 * @returns {{ requestRun: () => Promise<void>, requestDebouncedRun: () => void, abort: () => void }}
 *   `requestRun` resolves when a run that began after the call has ended, or on `abort`.
 */
export function createSyncScheduler({ executeRun, timers, random }) {
	const controller = new AbortController();
	let activeResolvers = [];
	let queuedResolvers = [];
	let failureCount = 0;
	let timerId;

	function scheduleRun(delayMs) {
		timers.clearTimeout(timerId);
		timerId = timers.setTimeout(requestRun, delayMs);
	}

	function getBackoffMs() {
		const upperBoundMs = Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
		return (upperBoundMs * (1 + random())) / 2;
	}

	async function startRun() {
		timers.clearTimeout(timerId);
		activeResolvers = queuedResolvers;
		queuedResolvers = [];

		const { shouldRetry } = await executeRun(controller.signal);
		if (controller.signal.aborted) return;
		failureCount = shouldRetry ? failureCount + 1 : 0;
		for (const resolve of activeResolvers.splice(0)) resolve();

		if (queuedResolvers.length > 0) startRun();
		else if (shouldRetry) scheduleRun(getBackoffMs());
	}

	function requestRun() {
		return new Promise((resolve) => {
			queuedResolvers.push(resolve);
			if (activeResolvers.length === 0) startRun();
		});
	}

	function abort() {
		controller.abort();
		timers.clearTimeout(timerId);
		for (const resolve of [...activeResolvers, ...queuedResolvers]) resolve();
	}

	return { requestRun, requestDebouncedRun: () => scheduleRun(DEBOUNCE_MS), abort };
}
