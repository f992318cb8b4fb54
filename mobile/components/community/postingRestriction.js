/**
 * Gets the reason why a feed or thread accepts no new post.
 *
 * @param {{ space: object, post?: object }} page - The first page of the feed or thread.
 * @returns {'space_read_only' | 'thread_closed' | null} The server's error code.
 */
export function getPostingRestriction({ space, post }) {
	if (space.isReadOnly) return 'space_read_only';
	return post?.state === 'hidden' || post?.state === 'deleted' ? 'thread_closed' : null;
}
