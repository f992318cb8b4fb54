import { HttpError } from '../http/HttpError.js';

/**
 * Checks that a member may publish new or edited text in a space.
 *
 * @param {{ user: object, space: object, anonymous: boolean, now: Date }} parameters
 * @throws {HttpError} 403 with the code of the first unmet rule.
 */
export function assertCanPublish({ user, space, anonymous, now }) {
	if (user.suspendedUntil > now) {
		const suspendedUntil = user.suspendedUntil.toISOString();
		throw new HttpError(403, 'suspended', `Posting is suspended until ${suspendedUntil}`, {
			details: { suspendedUntil },
		});
	}
	if (space.isReadOnly) {
		throw new HttpError(403, 'space_read_only', `Space ${space.id} has no moderator`);
	}
	if (!user.guidelinesAccepted) {
		throw new HttpError(403, 'guidelines_required', 'Posting requires guidelinesAccepted: true');
	}
	if (!anonymous && user.displayName === null) {
		throw new HttpError(403, 'display_name_required', 'A named post requires a displayName');
	}
}

/**
 * Checks that a post is neither hidden nor deleted.
 *
 * @param {{ id: string, state: string }} post - A stored row.
 * @param {string} [errorCode]
 * @throws {HttpError} 409 with `errorCode`.
 */
export function assertPostVisible(post, errorCode = 'post_unavailable') {
	if (post.state !== 'visible') {
		throw new HttpError(409, errorCode, `Post ${post.id} is ${post.state}`);
	}
}
