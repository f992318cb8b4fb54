/**
 * Works like `Promise.all`, but rejects only once every promise has settled, so that no task
 * outlives a failure.
 *
 * @param {Promise<any>[]} promises
 * @returns {Promise<any[]>}
 */
export async function waitForAll(promises) {
	await Promise.allSettled(promises);
	return Promise.all(promises);
}
