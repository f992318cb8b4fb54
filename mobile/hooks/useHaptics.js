import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

/** Returns a function that confirms an action with a soft haptic, except in Migraine Mode. */
export function useHaptics() {
	const { haptics } = useServices();
	const { isMigraineMode } = useTheme();
	return useCallback(() => {
		if (!isMigraineMode) haptics.playConfirmation();
	}, [haptics, isMigraineMode]);
}
