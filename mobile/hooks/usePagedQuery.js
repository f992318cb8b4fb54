import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useAccount } from '@/context/SessionContext';
import { restorePagedQuery } from '@/lib/queryPersistence';
import { useIsOnline } from './useIsOnline';

const STALE_TIME_MS = 30_000;
const UNREACHABLE_RETRY_INTERVAL_MS = 10_000;

const isUnreachable = (error) => error?.code === 'unreachable';

/**
 * Loads a keyset-paged server list while the screen is focused. Its first pages persist in the
 * account's database and show until the server answers, also after an offline restart.
 *
 * @param {object} options - Further keys are passed to `useInfiniteQuery`.
 * @param {unknown[]} options.queryKey - From `api/queryKeys`.
 * @param {(apiClient: object, cursor: string | null) =>
 *   Promise<{ items: object[], nextCursor: string | null }>} options.fetchPage
 * @returns {{ query: object, items?: object[], firstPage?: object, isOffline: boolean,
 *   isRestoring: boolean }} `isOffline` is also true while the server is unreachable.
 */
export function usePagedQuery({ queryKey, fetchPage, ...queryOptions }) {
	const account = useAccount();
	const isOnline = useIsOnline();
	const query = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => fetchPage(account.apiClient, pageParam),
		initialPageParam: null,
		getNextPageParam: (lastPage) => lastPage.nextCursor,
		enabled: useIsFocused(),
		meta: { isPersisted: true },
		staleTime: STALE_TIME_MS,
		refetchOnMount: 'always',
		refetchOnReconnect: 'always',
		refetchOnWindowFocus: 'always',
		refetchInterval: ({ state }) =>
			isUnreachable(state.fetchFailureReason) && UNREACHABLE_RETRY_INTERVAL_MS,
		...queryOptions,
	});
	const pages = query.data?.pages;
	const restoration = useQuery({
		queryKey: ['restoration', queryKey],
		queryFn: () => restorePagedQuery(account, queryKey),
		enabled: !pages,
		gcTime: 0,
		networkMode: 'always',
	});

	return {
		query,
		items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
		firstPage: pages?.[0],
		isOffline: !isOnline || isUnreachable(query.failureReason ?? query.error),
		isRestoring: !pages && restoration.isPending,
	};
}
