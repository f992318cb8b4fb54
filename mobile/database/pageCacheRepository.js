import { getValue, setValue } from './keyValueRepository';

const INDEX_KEY = 'pageCacheIndex';
const MAX_PAGE_COUNT = 2;
const MAX_LIST_COUNT = 100;
const MAX_TOTAL_JSON_LENGTH = 2_000_000;

const getStorageKey = (queryKey) => `pageCache:${JSON.stringify(queryKey)}`;

/**
 * Reads the stored pages of a server list.
 *
 * @param {object} reader
 * @param {unknown[]} queryKey
 * @returns {Promise<{ pages: object[], pageParams: unknown[] } | null>}
 */
export function getCachedPages(reader, queryKey) {
	return getValue(reader, getStorageKey(queryKey));
}

/**
 * Stores the first pages of a server list, and evicts the least recently stored lists that exceed
 * the cache's count or size limit.
 *
 * @param {object} transaction
 * @param {unknown[]} queryKey
 * @param {{ pages: object[], pageParams: unknown[] }} data
 * @returns {Promise<void>}
 */
export async function setCachedPages(transaction, queryKey, { pages, pageParams }) {
	const key = getStorageKey(queryKey);
	const value = {
		pages: pages.slice(0, MAX_PAGE_COUNT),
		pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
	};
	await setValue(transaction, key, value);

	let totalLength = JSON.stringify(value).length;
	const retainedEntries = [{ key, length: totalLength }];
	for (const entry of (await getValue(transaction, INDEX_KEY)) ?? []) {
		if (entry.key === key) continue;
		totalLength += entry.length;
		if (totalLength <= MAX_TOTAL_JSON_LENGTH && retainedEntries.length < MAX_LIST_COUNT)
			retainedEntries.push(entry);
		else await setValue(transaction, entry.key, null);
	}
	await setValue(transaction, INDEX_KEY, retainedEntries);
}
