/**
 * Tells whether the server may hold much of the log that this device does not have yet.
 *
 * @param {import('@/sync/syncEngine').SyncStatus} syncStatus
 * @returns {boolean}
 */
export function isLogDownloading({ hasCompletedFirstPull, downloadProgress }) {
	return hasCompletedFirstPull === false || downloadProgress !== null;
}
