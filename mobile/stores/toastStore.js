import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 8000;

export const useToastStore = create(() => ({ toast: null }));

/**
 * Shows a message above the footer of the focused screen or sheet, replacing the previous one.
 *
 * @param {{ message: string, isError?: boolean, action?: { label: string, onPress: Function } }} toast
 */
export function showToast(toast) {
	useToastStore.setState({
		toast: { ...toast, expiresAtMs: performance.now() + TOAST_DURATION_MS },
	});
	AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Removes the current toast. */
export function hideToast() {
	useToastStore.setState({ toast: null });
}
