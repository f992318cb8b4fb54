import { createPost, deletePost, editPost } from '@/api/community';

/**
 * Publishes a draft at most once. If an earlier attempt reached the server unnoticed and the draft
 * has changed since, the member decides what happens to the earlier post.
 *
 * @param {object} apiClient
 * @param {{ id: string, spaceId: string, parentId?: string, body: string, anonymous: boolean }} draft
 * @param {object} callbacks
 * @param {(storedPost: object) => Promise<'replace' | 'add' | null>} callbacks.resolveConflict
 * @param {() => Promise<string>} callbacks.renewDraftId - Stores a new id with the draft.
 * @returns {Promise<object | null>} The post, or null if the member cancelled.
 */
export async function publishDraft(apiClient, draft, { resolveConflict, renewDraftId }) {
	const storedPost = await createPost(apiClient, draft);
	const hasSameAuthor = (storedPost.author.type === 'anonymous') === draft.anonymous;
	if (hasSameAuthor && storedPost.body === draft.body) return storedPost;

	const resolution = storedPost.state === 'deleted' ? 'add' : await resolveConflict(storedPost);
	if (resolution === null) return null;
	if (resolution === 'replace' && hasSameAuthor)
		return editPost(apiClient, storedPost.id, draft.body);
	// An edit cannot change `anonymous`.
	if (resolution === 'replace') await deletePost(apiClient, storedPost.id);
	return createPost(apiClient, { ...draft, id: await renewDraftId() });
}
