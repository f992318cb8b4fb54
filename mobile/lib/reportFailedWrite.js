import i18next from 'i18next';
import { showToast } from '@/stores/toastStore';

/**
 * Tells the member that a write to the device failed, and logs the cause.
 *
 * @param {Error} error
 */
export function reportFailedWrite(error) {
	// Drizzle's own message quotes the statement's parameters, which are health data.
	console.warn(`Device write failed: ${(error.cause ?? error).message}`);
	showToast({ message: i18next.t('errors.writeFailed'), isError: true });
}
