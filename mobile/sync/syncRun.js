import { countQueueEntries, getCheckpoint } from '@/database/syncRepository';

/**
 * @typedef {object} SyncRun
 * @property {{ pushRecords: Function, pullRecords: Function }} syncApi
 * @property {(callback: (reader: object) => Promise<any>) => Promise<any>} read
 * @property {(callback: (transaction: object) => Promise<number | void>) => Promise<void>} commit -
 *   Notifies the tracking store when the callback returns a positive count of changed rows.
 * @property {(changes: object) => void} setStatus
 * @property {() => Promise<void>} refreshStatus - Reloads the status fields that SQLite holds.
 */

/**
 * Gives one sync run its access to the server, the database and the status. Once `signal` aborts,
 * the run can send, read and change nothing, so a late response never reaches a closed account.
 *
 * @param {{ database: object, trackingStore: object, syncApi: object, statusStore: object }} dependencies
 * @param {AbortSignal} signal
 * @returns {SyncRun}
 */
export function createSyncRun({ database, trackingStore, syncApi, statusStore }, signal) {
	const addAbortCheck = (operation) => async (argument) => {
		if (signal.aborted) throw new Error('The sync run was aborted');
		return operation(argument);
	};

	const read = addAbortCheck((callback) => database.read(callback));

	const commit = addAbortCheck(async (callback) => {
		const changedRowCount = await database.transaction(callback);
		if (changedRowCount > 0) trackingStore.notify('remote');
	});

	function setStatus(changes) {
		if (!signal.aborted) statusStore.setState(changes);
	}

	function refreshStatus() {
		return read(async (reader) => {
			const { hasCompletedFirstPull, lastSyncedMs } = await getCheckpoint(reader);
			setStatus({ hasCompletedFirstPull, lastSyncedMs, ...(await countQueueEntries(reader)) });
		});
	}

	return {
		syncApi: {
			pushRecords: addAbortCheck((records) => syncApi.pushRecords(records)),
			pullRecords: addAbortCheck((cursor) => syncApi.pullRecords(cursor)),
		},
		read,
		commit,
		setStatus,
		refreshStatus,
	};
}
