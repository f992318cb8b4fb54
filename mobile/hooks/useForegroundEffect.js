import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/context/ServicesContext';

/**
 * Calls `onForeground(backgroundDurationMs)` each time the app returns from the background.
 *
 * @param {(backgroundDurationMs: number) => void} onForeground
 */
export function useForegroundEffect(onForeground) {
	const { clock } = useServices();
	const handleForeground = useEffectEvent(onForeground);
	useEffect(() => {
		let backgroundStartMs = null;
		return focusManager.subscribe((isFocused) => {
			if (isFocused && backgroundStartMs !== null)
				handleForeground(clock.now() - backgroundStartMs);
			backgroundStartMs = isFocused ? null : clock.now();
		});
	}, [clock]);
}
