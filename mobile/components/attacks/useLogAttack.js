import { router } from 'expo-router';
import { startAttack } from '@/database/attackWrites';
import { useHaptics } from '@/hooks/useHaptics';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { quickLogStore } from '@/stores/quickLogStore';
import { hideToast } from '@/stores/toastStore';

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
