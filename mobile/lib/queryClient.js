import { QueryClient } from '@tanstack/react-query';

/** The key prefix of every query that reads tracking records. */
export const TRACKING_QUERY_KEY = ['tracking'];

const MAX_RETRY_COUNT = 1;

/**
 * Creates a query cache that does not retry a request which the server refused.
 *
 * @returns {QueryClient}
 */
export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			queries: {
				retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !(error.status < 500),
			},
			// An offline mutation fails with a message; by default it would wait silently.
			mutations: { networkMode: 'always' },
		},
	});
}

/**
 * Reloads the tracking queries after a change to the device database.
 *
 * @param {QueryClient} queryClient
 * @returns {Promise<void>}
 */
export function invalidateTrackingQueries(queryClient) {
	return queryClient.invalidateQueries({ queryKey: TRACKING_QUERY_KEY });
}
