import {
	getCheckpoint,
	mergeServerRecords,
	parseServerRecords,
	resetSyncState,
	updateCheckpoint,
} from '@/database/syncRepository';
import { waitForAll } from '@/lib/waitForAll';

// A commit rewrites most of the id index whatever its size, so slow storage needs fewer commits.
// The limit bounds how long a member's own write waits behind one.
const MAX_BATCH_RECORD_COUNT = 4000;

function commitBatch(run, { records, cursor, hasMore }) {
	return run.commit(async (transaction) => {
		const changedRowCount = await mergeServerRecords(transaction, records);
		await updateCheckpoint(
			transaction,
			hasMore ? { cursor } : { cursor, hasCompletedFirstPull: true },
		);
		return changedRowCount;
	});
}

async function pullPages(run) {
	let { cursor } = await run.read(getCheckpoint);
	let receivedCount = 0;
	let isCommitting = false;

	/** Downloads one page, and further pages for as long as the previous batch is committing. */
	async function downloadBatch() {
		const records = [];
		let page;
		do {
			page = await run.syncApi.pullRecords(cursor);
			records.push(...parseServerRecords(page.records));
			cursor = page.cursor;
			receivedCount += page.records.length;
			const totalCount = receivedCount + page.remainingCount;
			if (page.hasMore) run.setStatus({ downloadProgress: { receivedCount, totalCount } });
		} while (page.hasMore && isCommitting && records.length < MAX_BATCH_RECORD_COUNT);
		return { ...page, records };
	}

	let batch = await downloadBatch();
	while (batch.hasMore) {
		isCommitting = true;
		const commit = commitBatch(run, batch).finally(() => (isCommitting = false));
		[, batch] = await waitForAll([commit, downloadBatch()]);
	}
	await commitBatch(run, batch);
}

/**
 * Pulls every change after the stored cursor; each page commits together with its cursor. When the
 * server's epoch has changed, it queues every local record and pulls from the beginning.
 *
 * @param {import('./syncRun').SyncRun} run
 * @returns {Promise<void>}
 */
export async function pullChanges(run) {
	try {
		await pullPages(run);
	} catch (error) {
		if (error.code !== 'epoch_changed') throw error;
		await run.commit(resetSyncState);
		await pullPages(run);
	}
}
