import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/context/SessionContext';
import { reportFailedWrite } from '@/lib/reportFailedWrite';

/** Returns the member's profile and settings. */
export function useProfile() {
	return useStore(useAccount().profileStore, (state) => state.profile);
}

/** Returns `updateProfile(changes)`, which applies at once, works offline and shows a failure. */
export function useUpdateProfile() {
	const { profileStore } = useAccount();
	return useCallback(
		(changes) => profileStore.getState().updateProfile(changes).catch(reportFailedWrite),
		[profileStore],
	);
}
