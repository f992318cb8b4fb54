import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Pressable from '@/components/ui/Pressable';
import { useOverlayStore } from '@/stores/overlayStore';
import { startTapGuard, stopTapGuard, useTapGuardStore } from '@/stores/tapGuardStore';

const TAP_INTERVAL_MS = 350;
const AREA_SIZE = 112;

const getAreaStyle = ({ x, y }) => ({
	left: x - AREA_SIZE / 2,
	top: y - AREA_SIZE / 2,
	width: AREA_SIZE,
	height: AREA_SIZE,
});

/**
 * Covers the area around a press that changed the route, a sheet or the dialog, until no tap has
 * followed for `TAP_INTERVAL_MS`. The rest of a double tap therefore presses no new control. A dialog
 * is covered whole, because no answer that fast is deliberate.
 */
export default function TapGuard() {
	const pathname = usePathname();
	const position = useTapGuardStore((state) => state.position);
	const hasDialog = useOverlayStore((state) => state.dialog !== null);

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
			// In a browser the root may be offset in the page, and a dialog disables pointer events.
			className="absolute web:pointer-events-auto web:fixed"
			style={hasDialog ? StyleSheet.absoluteFill : getAreaStyle(position)}
		/>
	);
}
