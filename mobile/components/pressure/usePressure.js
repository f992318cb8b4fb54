import { HOUR_MS, MINUTE_MS } from '@fernshade/core/time';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { refreshPressure } from './refreshPressure';
import { useLocationAccess } from './useLocationAccess';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_REPORT_AGE_MS = 3 * HOUR_MS;

/**
 * Keeps the pressure current while the app is in the foreground. Offline, the last report is shown
 * for three hours.
 *
 * @returns {import('./refreshPressure').PressureState | { status: 'loading' }}
 */
export function usePressure() {
	const account = useAccount();
	const { clock, location } = useServices();
	const { isEnabled } = useLocationAccess();
	const {
		data: state,
		isError,
		isFetching,
	} = useQuery({
		queryKey: ['pressure'],
		queryFn: () =>
			refreshPressure(account, { clock, location, isOnline: onlineManager.isOnline() }),
		enabled: isEnabled,
		networkMode: 'always',
		refetchInterval: CHECK_INTERVAL_MS,
		refetchOnReconnect: true,
		retry: false,
	});

	if (!isEnabled) return { status: 'locationOff' };
	if (isError) return { status: 'failed' };
	if (!state) return { status: 'loading' };
	if (clock.now() - state.requestedAtMs >= MAX_REPORT_AGE_MS)
		return { status: isFetching ? 'loading' : 'offline' };
	return state;
}
