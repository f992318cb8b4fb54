import { parseRecord } from '@fernshade/core/schemas';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { startAttack } from '@/database/attackWrites';
import { useHaptics } from '@/hooks/useHaptics';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { quickLogStore } from '@/stores/quickLogStore';
import { hideToast } from '@/stores/toastStore';

const PRELOAD_DELAY_MS = 100;

/** Evaluates the two large modules that the first tap needs: Metro loads a module at its first use. */
const preloadModules = () => [parseRecord, GestureDetector];

/**
 * Prepares the first Log attack tap, once start-up no longer competes with it.
 *
 * @param {boolean} isHomeShown
 */
export function useLogAttackPreload(isHomeShown) {
	useEffect(() => {
		if (!isHomeShown) return undefined;
		const timeoutId = setTimeout(preloadModules, PRELOAD_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, [isHomeShown]);
}

/**
 * Returns the action of every Log attack button: it commits an attack, then opens Quick Log. With an
 * attack in progress it opens that one.
 *
 * @param {(href: string) => void} [navigate] - A sheet passes `router.replace`.
 * @returns {() => Promise<void>}
 */
export function useLogAttack(navigate = router.navigate) {
	const writeTracking = useTrackingWrite();
	const playConfirmation = useHaptics();

	return async () => {
		const { isSaved, result } = await writeTracking(startAttack);
		if (!isSaved) return;
		const { attack, isNew } = result;
		if (isNew) {
			hideToast();
			playConfirmation();
			quickLogStore.setState({ startedAttack: attack });
			navigate('/quick-log');
		} else if (quickLogStore.getState().startedAttack?.id !== attack.id) {
			navigate(`/attacks/${attack.id}`);
		}
	};
}
