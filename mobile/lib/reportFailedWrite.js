import i18next from 'i18next';
import { showToast } from '@/stores/toastStore';
import { logFailure } from './logFailure';

/**
 * Tells the member that a write to the device failed, and logs the cause.
 *
 * @param {Error} error
 */
export function reportFailedWrite(error) {
	logFailure('Device write', error);
	showToast({ message: i18next.t('errors.writeFailed'), isError: true });
}
