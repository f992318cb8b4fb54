/**
 * Computes the keyed hash that identifies an account in place of its email address.
 *
 * @param {{ computeHash: Function }} keyring
 * @param {string} email - Normalized by `emailSchema`.
 * @returns {string}
 */
export function computeAuthSubject(keyring, email) {
	return keyring.computeHash('auth-subject', email).toString('base64url');
}
