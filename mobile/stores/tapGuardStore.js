import { create } from 'zustand';

// A press may wait for a write before it navigates.
const MAX_PRESS_AGE_MS = 1000;

let lastPress = null;

/** The page position that `TapGuard` covers, or null. Each start stores a new object. */
export const useTapGuardStore = create(() => ({ position: null }));

/**
 * Records the position of a press. One by keyboard or screen reader has none.
 *
 * @param {import('react-native').GestureResponderEvent} [event]
 */
export function recordPress(event) {
	const { pageX, pageY } = event?.nativeEvent ?? {};
	lastPress = pageX || pageY ? { pageX, pageY, timestamp: performance.now() } : null;
}

/** Exempts the current press, so that the route change that it causes starts no guard. */
export function clearLastPress() {
	lastPress = null;
}

/**
 * Absorbs further taps around the last press, if that is recent. Routes, sheets and the dialog are
 * guarded already: call it when a press moves another control of the same screen to its position.
 */
export function startTapGuard() {
	if (lastPress && performance.now() - lastPress.timestamp <= MAX_PRESS_AGE_MS)
		useTapGuardStore.setState({ position: { x: lastPress.pageX, y: lastPress.pageY } });
}

/** Lets taps through again. */
export function stopTapGuard() {
	useTapGuardStore.setState({ position: null });
}
