import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Tells whether the device has a network connection. The server may still be unreachable. */
export function useIsOnline() {
	return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
