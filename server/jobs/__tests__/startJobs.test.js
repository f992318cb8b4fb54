import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { startJobs } from '../startJobs.js';

describe('startJobs', () => {
	it('repeats a periodic job, also after a failure, until it is stopped', async ({ mock }) => {
		mock.timers.enable({ apis: ['setTimeout'] });
		const logger = { error: mock.fn() };
		const startupJob = { name: 'startup', run: mock.fn() };
		const periodicJob = {
			name: 'periodic',
			intervalMs: 1000,
			run: mock.fn(() => Promise.reject(new Error('Failure'))),
		};

		const stopJobs = startJobs([startupJob, periodicJob], { logger });
		await setImmediate();
		mock.timers.tick(1000);
		await stopJobs();
		mock.timers.tick(5000);

		const callCounts = [startupJob.run, periodicJob.run, logger.error].map((spy) =>
			spy.mock.callCount(),
		);
		assert.deepEqual(callCounts, [1, 2, 2]);
	});

	it('aborts a run in flight and waits for it', async () => {
		let isFinished = false;
		async function waitForAbort(_services, { signal }) {
			await once(signal, 'abort');
			await setImmediate();
			isFinished = true;
		}
		await startJobs([{ name: 'long', run: waitForAbort }], {})();
		assert.equal(isFinished, true);
	});
});
