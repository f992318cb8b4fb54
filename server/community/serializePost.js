const ANONYMOUS_AUTHOR = { type: 'anonymous', displayName: 'Anonymous member', isModerator: false };
const DELETED_AUTHOR = { type: 'deleted', displayName: 'Deleted member', isModerator: false };
const WITHHELD_AUTHOR = { type: 'member', displayName: null, isModerator: false };

function serializeAuthor({ anonymous, authorName, isAuthorModerator }, isReadable) {
	if (anonymous) return ANONYMOUS_AUTHOR;
	if (authorName === null) return DELETED_AUTHOR;
	if (!isReadable) return WITHHELD_AUTHOR;
	return { type: 'member', displayName: authorName, isModerator: isAuthorModerator };
}

/**
 * Gets the id of the thread that a post starts or replies to.
 *
 * @param {{ id: string, parentId: string | null }} post
 * @returns {string}
 */
export function getThreadId(post) {
	return post.parentId ?? post.id;
}

/**
 * Decides what a viewer gets of a post's text and author. Every route and event goes through it.
 *
 * @param {object} row - Selected with `getPostContentFields`.
 * @param {{ isModerationView?: boolean }} [options] - The moderation view includes hidden text and
 *   ignores the viewer's blocks.
 * @returns {{ id: string, threadId: string, createdAt: string, state: string,
 *   body: string | null, author: object }}
 */
export function serializePostContent(row, { isModerationView = false } = {}) {
	const isBlocked = row.state === 'visible' && row.isBlocked && !isModerationView;
	const state = isBlocked ? 'blocked' : row.state;
	const isReadable = state === 'visible' || isModerationView;
	return {
		id: row.id,
		threadId: getThreadId(row),
		createdAt: row.createdAt.toISOString(),
		state,
		body: isReadable ? row.body : null,
		author: serializeAuthor(row, isReadable),
	};
}

/**
 * Serializes a post with the viewer's relation to it.
 *
 * @param {object} row - Selected with `getPostFields`.
 * @param {{ isModerationView?: boolean }} [options] - See `serializePostContent`.
 * @returns {object} The API's `Post`.
 */
export function serializePost(row, options) {
	return {
		...serializePostContent(row, options),
		spaceId: row.spaceId,
		parentId: row.parentId,
		editedAt: row.editedAt,
		replyCount: row.replyCount,
		isAuthor: row.isAuthor,
		isFollowing: row.isFollowing,
		isSaved: row.isSaved,
		isReported: row.isReported,
	};
}
