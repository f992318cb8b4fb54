import { useStore } from 'zustand';
import { useAccount } from '@/context/SessionContext';

/** Selects from the sync engine's status; see `SyncStatus`. */
export function useSyncStatus(selector) {
	return useStore(useAccount().syncEngine.statusStore, selector);
}
