import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import Pressable from '@/components/ui/Pressable';
import { useOverlayStore } from '@/stores/overlayStore';
import { startTapGuard, stopTapGuard, useTapGuardStore } from '@/stores/tapGuardStore';

const TAP_INTERVAL_MS = 350;
const GUARD_SIZE = 112;

/**
 * Covers the area around a press that changed the route, a sheet or the dialog, until no tap has
 * followed for `TAP_INTERVAL_MS`. The rest of a double tap therefore presses no new control.
 */
export default function TapGuard() {
	const pathname = usePathname();
	const position = useTapGuardStore((state) => state.position);

	useLayoutEffect(() => startTapGuard(), [pathname]);
	useEffect(() => useOverlayStore.subscribe(startTapGuard), []);
	useEffect(() => {
		if (!position) return undefined;
		const timeoutId = setTimeout(stopTapGuard, TAP_INTERVAL_MS);
		return () => clearTimeout(timeoutId);
	}, [position]);

	if (!position) return null;
	return (
		<Pressable
			aria-hidden
			tabIndex={-1}
			testID="tap-guard"
			onPress={startTapGuard}
			// In a browser the app's root need not start at the page's origin.
			className="absolute web:fixed"
			style={{
				left: position.x - GUARD_SIZE / 2,
				top: position.y - GUARD_SIZE / 2,
				width: GUARD_SIZE,
				height: GUARD_SIZE,
			}}
		/>
	);
}
