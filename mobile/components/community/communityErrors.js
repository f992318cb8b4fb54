import i18next from 'i18next';
import { describeError } from '@/lib/describeError';
import { showToast } from '@/stores/toastStore';

/**
 * Says in the member's words why a community request failed.
 *
 * @param {Error & { code?: string }} error
 * @returns {string}
 */
export function describeCommunityError(error) {
	return i18next.t(`community:refusals.${error.code}`, { defaultValue: describeError(error) });
}

/**
 * Shows a failed community request in a toast.
 *
 * @param {Error & { code?: string }} error
 */
export function showCommunityError(error) {
	showToast({ message: describeCommunityError(error), isError: true });
}
