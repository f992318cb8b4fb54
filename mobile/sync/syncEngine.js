import { createStore } from 'zustand/vanilla';
import { updateCheckpoint } from '@/database/syncRepository';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';
import { createSyncRun } from './syncRun';
import { createSyncScheduler } from './syncScheduler';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isSyncing
 * @property {number | null} lastSyncedMs - When a pull and a push last both succeeded.
 * @property {number} pendingCount
 * @property {number} rejectedCount
 * @property {{ receivedCount: number, totalCount: number } | null} downloadProgress - Set during a
 *   pull of more than one page.
 * @property {boolean | null} hasCompletedFirstPull - Null until it is read from the database.
 * @property {Error | null} lastError - Why the latest run failed.
 */

/** @type {SyncStatus} */
const INITIAL_STATUS = {
	isSyncing: false,
	lastSyncedMs: null,
	pendingCount: 0,
	rejectedCount: 0,
	downloadProgress: null,
	hasCompletedFirstPull: null,
	lastError: null,
};

/**
 * Creates the engine that keeps one account's records in sync with the server. Before `start` and
 * after `stop` it does nothing. `syncNow` also retries rejected records; it never rejects, and
 * resolves when a run that began after the call has ended or the engine stops.
 *
 * @param {object} dependencies
 * @param {object} dependencies.database
 * @param {object} dependencies.trackingStore
 * @param {{ pushRecords: Function, pullRecords: Function }} dependencies.syncApi - Its errors have
 *   `code` and, if the server answered, `status`.
 * @param {() => Promise<void>} dependencies.syncProfile - Runs concurrently with the records.
 * @param {{ now: () => number }} dependencies.clock
 * @param {{ setTimeout: Function, clearTimeout: Function }} [dependencies.timers]
 * @param {() => number} [dependencies.random]
 * @returns {{ statusStore: import('zustand/vanilla').StoreApi<SyncStatus>, start: () => void,
 *   stop: () => void, requestSync: () => void, syncNow: () => Promise<void> }}
 */
export function createSyncEngine({
	database,
	trackingStore,
	syncApi,
	syncProfile,
	clock,
	timers = globalThis,
	random = Math.random,
}) {
	const statusStore = createStore(() => INITIAL_STATUS);
	let scheduler = null;
	let unsubscribe = null;
	let shouldRetryRejected = false;

	async function syncRecords(run) {
		const includeRejected = shouldRetryRejected;
		shouldRetryRejected = false;

		await run.refreshStatus();
		// The pull comes first so that the device holds a cursor before any record is acknowledged.
		// Without the cursor's epoch it could not detect that a restore lost that record.
		await pullChanges(run).finally(() => run.setStatus({ downloadProgress: null }));
		await pushQueue(run, { includeRejected });
		await run.commit((transaction) => updateCheckpoint(transaction, { lastSyncedMs: clock.now() }));
		await run.refreshStatus();
	}

	async function executeRun(signal) {
		const run = createSyncRun({ database, trackingStore, syncApi, statusStore }, signal);
		run.setStatus({ isSyncing: true });
		const outcomes = await Promise.allSettled([syncRecords(run), syncProfile()]);
		const errors = outcomes
			.filter(({ status }) => status === 'rejected')
			.map(({ reason }) => reason);
		run.setStatus({ isSyncing: false, lastError: errors[0] ?? null });
		return { shouldRetry: errors.length > 0 && errors.every((error) => error.status !== 401) };
	}

	function requestSync() {
		scheduler?.requestRun();
	}

	async function syncNow() {
		shouldRetryRejected = true;
		await scheduler?.requestRun();
	}

	function start() {
		if (scheduler) return;
		scheduler = createSyncScheduler({ executeRun, timers, random });
		unsubscribe = trackingStore.subscribe((origin) => {
			if (origin === 'local') scheduler.requestDebouncedRun();
		});
		syncNow();
	}

	function stop() {
		if (!scheduler) return;
		unsubscribe();
		scheduler.abort();
		scheduler = null;
		statusStore.setState({ isSyncing: false, downloadProgress: null });
	}

	return { statusStore, start, stop, requestSync, syncNow };
}
