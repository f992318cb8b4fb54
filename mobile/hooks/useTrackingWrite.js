import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/SessionContext';
import { reportFailedWrite } from '@/lib/reportFailedWrite';
import { showToast } from '@/stores/toastStore';
import { useHaptics } from './useHaptics';

/**
 * Returns `writeTracking(operation, { undoMessage })`, which runs `operation(writer)` in one
 * transaction. It shows a failure instead of rejecting, and offers Undo when given a message.
 *
 * @returns {(operation: Function, options?: { undoMessage?: string }) =>
 *   Promise<{ isSaved: boolean, result?: any }>}
 */
export function useTrackingWrite() {
	const { trackingStore } = useAccount();
	const playConfirmation = useHaptics();
	const { t } = useTranslation();

	return useCallback(
		async (operation, { undoMessage } = {}) => {
			try {
				const { result, undo } = await trackingStore.write(operation);
				if (undoMessage && undo) {
					playConfirmation();
					const action = { label: t('undo'), onPress: () => undo().catch(reportFailedWrite) };
					showToast({ message: undoMessage, action });
				}
				return { isSaved: true, result };
			} catch (error) {
				reportFailedWrite(error);
				return { isSaved: false };
			}
		},
		[trackingStore, playConfirmation, t],
	);
}
