import { DEBOUNCE_MS, MAX_BACKOFF_MS, MIN_BACKOFF_MS, createSyncScheduler } from '../syncScheduler';

function createTestScheduler({ random = () => 1 } = {}) {
	const runs = [];
	const executeRun = (signal) => new Promise((resolve) => runs.push({ signal, resolve }));
	const scheduler = createSyncScheduler({ executeRun, timers: globalThis, random });

	async function endRun({ shouldRetry = false } = {}) {
		runs.at(-1).resolve({ shouldRetry });
		await jest.advanceTimersByTimeAsync(0);
	}

	async function measureRetryDelayMs() {
		const startMs = jest.now();
		await endRun({ shouldRetry: true });
		jest.advanceTimersToNextTimer();
		return jest.now() - startMs;
	}

	return { scheduler, runs, endRun, measureRetryDelayMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requestRun', () => {
	it('serves all requests made during a run with one later run', async () => {
		const { scheduler, runs, endRun } = createTestScheduler();
		const onResolved = jest.fn();
		scheduler.requestRun();
		scheduler.requestRun().then(onResolved);
		scheduler.requestRun().then(onResolved);
		expect(runs).toHaveLength(1);

		await endRun();
		expect(onResolved).not.toHaveBeenCalled();
		await endRun();
		expect(onResolved).toHaveBeenCalledTimes(2);
		expect(runs).toHaveLength(2);
		expect(jest.getTimerCount()).toBe(0);
	});

	it('doubles the retry delay up to MAX_BACKOFF_MS and resets it after a success', async () => {
		const { scheduler, endRun, measureRetryDelayMs } = createTestScheduler();
		scheduler.requestRun();
		for (const expectedSeconds of [2, 4, 8, 16, 32, 64, 128, 256]) {
			expect(await measureRetryDelayMs()).toBe(expectedSeconds * 1000);
		}
		expect(await measureRetryDelayMs()).toBe(MAX_BACKOFF_MS);

		await endRun();
		scheduler.requestRun();
		expect(await measureRetryDelayMs()).toBe(MIN_BACKOFF_MS);
	});

	it('shortens the retry delay by a jitter of at most half', async () => {
		const { scheduler, measureRetryDelayMs } = createTestScheduler({ random: () => 0 });
		scheduler.requestRun();
		expect(await measureRetryDelayMs()).toBe(MIN_BACKOFF_MS / 2);
	});

	it('starts at once during a backoff and cancels the retry', async () => {
		const { scheduler, runs, endRun } = createTestScheduler();
		scheduler.requestRun();
		await endRun({ shouldRetry: true });
		scheduler.requestRun();
		expect(runs).toHaveLength(2);
		expect(jest.getTimerCount()).toBe(0);
	});
});

describe('requestDebouncedRun', () => {
	it('starts one run DEBOUNCE_MS after the last request', () => {
		const { scheduler, runs } = createTestScheduler();
		scheduler.requestDebouncedRun();
		jest.advanceTimersByTime(DEBOUNCE_MS - 1);
		scheduler.requestDebouncedRun();
		jest.advanceTimersByTime(DEBOUNCE_MS - 1);
		expect(runs).toHaveLength(0);
		jest.advanceTimersByTime(1);
		expect(runs).toHaveLength(1);
	});

	it('keeps a request that was made during a run', async () => {
		const { scheduler, runs, endRun } = createTestScheduler();
		scheduler.requestRun();
		scheduler.requestDebouncedRun();
		await endRun();
		jest.advanceTimersByTime(DEBOUNCE_MS);
		expect(runs).toHaveLength(2);
	});
});

describe('abort', () => {
	it('resolves every request without waiting for the active run, and starts no other', async () => {
		const { scheduler, runs, endRun } = createTestScheduler();
		const requests = [scheduler.requestRun(), scheduler.requestRun()];
		scheduler.requestDebouncedRun();
		scheduler.abort();
		await Promise.all(requests);
		expect(runs[0].signal.aborted).toBe(true);

		await endRun({ shouldRetry: true });
		expect(runs).toHaveLength(1);
		expect(jest.getTimerCount()).toBe(0);
	});
});
