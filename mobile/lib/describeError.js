import i18next from 'i18next';

/**
 * Says in the member's words why an action failed. Callers handle their own error codes first.
 *
 * @param {Error & { code?: string, status?: number }} error
 * @returns {string}
 */
export function describeError(error) {
	if (error.code === 'unreachable') return i18next.t('errors.unreachable');
	if (error.status === 429) return i18next.t('errors.rateLimited');
	if (error.status >= 500) return i18next.t('errors.unavailable');
	return i18next.t('errors.unexpected');
}
