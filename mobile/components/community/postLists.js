import { fetchFeed, fetchThread } from '@/api/community';
import { getFeedKey, getThreadKey } from '@/api/queryKeys';

/**
 * Gets the `usePagedQuery` options of a space's threads.
 *
 * @param {string} spaceId
 * @returns {{ queryKey: unknown[], fetchPage: Function }}
 */
export const getFeedOptions = (spaceId) => ({
	queryKey: getFeedKey(spaceId),
	fetchPage: (apiClient, cursor) => fetchFeed(apiClient, spaceId, cursor),
});

/**
 * Gets the `usePagedQuery` options of a thread's replies.
 *
 * @param {string} threadId
 * @returns {{ queryKey: unknown[], fetchPage: Function }}
 */
export const getThreadOptions = (threadId) => ({
	queryKey: getThreadKey(threadId),
	fetchPage: (apiClient, cursor) => fetchThread(apiClient, threadId, cursor),
});
