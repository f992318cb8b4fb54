import { getCachedPages, setCachedPages } from '@/database/pageCacheRepository';
import { logFailure } from './logFailure';

/** Query data that the device database already holds. An unchanged response keeps its identity. */
const persistedData = new WeakSet();

// The list still loads from the server, so the member has nothing to act on.
function logCacheError(error) {
	logFailure('Page cache', error);
}

/**
 * Writes each change to a query with `meta.isPersisted` to the device database.
 *
 * @param {{ queryClient: object, database: object }} account
 * @returns {() => void} The unsubscriber.
 */
export function persistPagedQueries({ queryClient, database }) {
	return queryClient.getQueryCache().subscribe(({ action, query }) => {
		const { data } = query.state;
		if (action?.type !== 'success' || !query.meta?.isPersisted || persistedData.has(data)) return;
		persistedData.add(data);
		database
			.transaction((transaction) => setCachedPages(transaction, query.queryKey, data))
			.catch(logCacheError);
	});
}

/**
 * Gives a query without data its stored pages, as stale data. A response that arrives first wins.
 *
 * @param {{ queryClient: object, database: object }} account
 * @param {unknown[]} queryKey
 * @returns {Promise<boolean>} Whether pages were restored.
 */
export async function restorePagedQuery({ queryClient, database }, queryKey) {
	const data = await database
		.read((reader) => getCachedPages(reader, queryKey))
		.catch(logCacheError);
	if (!data || queryClient.getQueryData(queryKey)) return false;
	persistedData.add(data);
	queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
	return true;
}
