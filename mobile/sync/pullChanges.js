import {
	getCheckpoint,
	mergeServerRecords,
	resetSyncState,
	updateCheckpoint,
} from '@/database/syncRepository';

function commitPage(run, { records, cursor, hasMore }) {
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
	const { cursor } = await run.read(getCheckpoint);
	let page = await run.syncApi.pullRecords(cursor);
	let receivedCount = 0;

	while (page.hasMore) {
		receivedCount += page.records.length;
		run.setStatus({
			downloadProgress: { receivedCount, totalCount: receivedCount + page.remainingCount },
		});
		// The next page downloads while this one is written.
		[, page] = await Promise.all([commitPage(run, page), run.syncApi.pullRecords(page.cursor)]);
	}
	await commitPage(run, page);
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
