import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { confirmDiscard } from '@/stores/overlayStore';

/**
 * Asks before a screen with unsaved input closes, by its button, a gesture or Android's Back.
 *
 * @param {boolean} hasUnsavedInput
 * @param {() => Promise<boolean>} [trySave] - Tried first; the question is asked only if it fails.
 * @returns {() => void} Closes the screen without asking; call it after saving or deleting.
 */
export function useDiscardGuard(hasUnsavedInput, trySave) {
	const navigation = useNavigation();
	const isCloseAllowedRef = useRef(false);

	usePreventRemove(hasUnsavedInput, async ({ data }) => {
		const shouldClose =
			isCloseAllowedRef.current || (await trySave?.()) || (await confirmDiscard());
		if (shouldClose) navigation.dispatch(data.action);
	});

	return () => {
		if (isCloseAllowedRef.current) return;
		isCloseAllowedRef.current = true;
		goBack();
	};
}
