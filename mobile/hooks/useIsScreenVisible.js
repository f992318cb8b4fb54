import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Tells whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
	const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
	return useIsFocused() && isForeground;
}
