/**
 * Creates the engine's `syncApi` for one session on the in-memory or the PostgreSQL server.
 *
 * @param {{ request: Function }} server
 * @param {string} token
 * @returns {{ pushRecords: Function, pullRecords: Function }}
 */
export function createTestSyncApi(server, token) {
	async function sendRequest(method, path, body) {
		const response = await server.request(method, path, { token, body });
		if (response.status === 200) return response.body;
		throw createApiError(response.status, response.body.error.code);
	}

	return {
		pushRecords: (records) => sendRequest('POST', '/sync/push', { records }),
		pullRecords: (cursor) => sendRequest('GET', `/sync/pull?since=${encodeURIComponent(cursor)}`),
	};
}

/**
 * Creates an error as `syncApi` rejects with it.
 *
 * @param {number} [status] - Undefined when the server was not reached.
 * @param {string} [code]
 * @returns {Error}
 */
export function createApiError(status, code) {
	return Object.assign(new Error(`Request failed: status ${status}, code ${code}`), {
		status,
		code,
	});
}

/**
 * Pulls every record that a server holds for an account.
 *
 * @param {{ pullRecords: Function }} syncApi
 * @returns {Promise<object[]>} Ordered by id, tombstones included.
 */
export async function listServerRecords(syncApi) {
	const records = [];
	let page = { cursor: '', hasMore: true };
	while (page.hasMore) {
		page = await syncApi.pullRecords(page.cursor);
		records.push(...page.records);
	}
	return records.sort((first, second) => (first.id < second.id ? -1 : 1));
}
