import { toEventTime } from '@fernshade/core/time';
import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Returns `getNow()`, which reads the current event time, for defaults and validation. */
export function useGetNow() {
	const { clock } = useServices();
	return useCallback(() => toEventTime(clock.now()), [clock]);
}
