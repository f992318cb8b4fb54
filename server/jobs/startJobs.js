/**
 * Runs each job now, and again `intervalMs` after each run ends. A failed run is logged and does
 * not stop the schedule.
 *
 * @param {{ name: string, intervalMs?: number, run: Function }[]} jobs
 * @param {{ logger: import('pino').Logger }} services - Passed to each job.
 * @returns {() => Promise<void>} Stops the schedule, aborts `signal` and waits for runs in flight.
 */
export function startJobs(jobs, services) {
	const abortController = new AbortController();
	const { signal } = abortController;
	const runsByJob = new Map();
	const timersByJob = new Map();

	async function runJob(job) {
		try {
			await job.run(services, { signal });
		} catch (error) {
			services.logger.error({ error, job: job.name }, 'Job failed');
		}
		if (job.intervalMs && !signal.aborted) {
			timersByJob.set(job, setTimeout(startRun, job.intervalMs, job));
		}
	}

	function startRun(job) {
		runsByJob.set(job, runJob(job));
	}

	jobs.forEach(startRun);

	return async function stopJobs() {
		abortController.abort();
		for (const timer of timersByJob.values()) clearTimeout(timer);
		await Promise.all(runsByJob.values());
	};
}
