import { useStore } from 'zustand';
import { useAccount } from '@/context/SessionContext';
import { reportFailedWrite } from '@/lib/reportFailedWrite';

/**
 * Returns the state of `createPermissionStore`, with actions that show a failure.
 *
 * @returns {{ status: string | null, isOfferDismissed: boolean, requestPermission: Function,
 *   dismissOffer: Function }}
 */
export function useNotificationPermission() {
	const { status, isOfferDismissed, requestPermission, dismissOffer } = useStore(
		useAccount().notifier.permissionStore,
	);
	return {
		status,
		isOfferDismissed,
		requestPermission: () => requestPermission().catch(reportFailedWrite),
		dismissOffer: () => dismissOffer().catch(reportFailedWrite),
	};
}
