/**
 * Gets the route that opens a thread at one of its posts.
 *
 * @param {string} threadId
 * @param {string} postId - A reply, or `threadId` for the first post.
 * @returns {string}
 */
export function getThreadHref(threadId, postId) {
	return postId === threadId ? `/threads/${threadId}` : `/threads/${threadId}?replyId=${postId}`;
}
