import i18next from 'i18next';
import { describeError } from '@/lib/describeError';

/**
 * Says in the member's words why requesting or entering a code failed.
 *
 * @param {Error & { code?: string, details?: { retryAfterSeconds?: number } }} error
 * @returns {string}
 */
export function describeSignInError(error) {
	if (error.code === 'invalid_code') return i18next.t('auth:code.invalid');
	if (error.code === 'undeliverable_email') return i18next.t('auth:email.undeliverable');
	const retryAfterSeconds = error.details?.retryAfterSeconds;
	if (!retryAfterSeconds) return describeError(error);
	return i18next.t('auth:rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
}
