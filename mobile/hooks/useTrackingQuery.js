import { MINUTE_MS, toEventTime } from '@fernshade/core/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { TRACKING_QUERY_KEY } from '@/lib/queryClient';

const loaderIds = new Map();

function getLoaderId(loader) {
	if (!loaderIds.has(loader)) loaderIds.set(loader, loaderIds.size);
	return loaderIds.get(loader);
}

/**
 * Reads from the device database while the screen is focused. The result is reloaded after every
 * write or sync, on foreground and at each new minute, so it follows the clock and midnight.
 *
 * @param {(reader: object, params: { now: string }) => Promise<any>} loader - A module-level
 *   function; its identity is the query key. It must not resolve to undefined.
 * @param {object} [params] - JSON values, passed to `loader` together with `now`.
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useTrackingQuery(loader, params = {}) {
	const { trackingStore } = useAccount();
	const { clock } = useServices();
	return useQuery({
		queryKey: [...TRACKING_QUERY_KEY, getLoaderId(loader), params],
		queryFn: () =>
			trackingStore.read((reader) => loader(reader, { ...params, now: toEventTime(clock.now()) })),
		enabled: useIsFocused(),
		gcTime: 0,
		networkMode: 'always',
		placeholderData: keepPreviousData,
		refetchInterval: () => MINUTE_MS - (clock.now() % MINUTE_MS),
		retry: false,
	});
}
