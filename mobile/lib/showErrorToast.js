import { showToast } from '@/stores/toastStore';
import { describeError } from './describeError';

/**
 * Tells the member, in a toast, why an action failed.
 *
 * @param {Error & { code?: string, status?: number }} error
 */
export function showErrorToast(error) {
	showToast({ message: describeError(error), isError: true });
}
