/**
 * Fetches one page of a keyset-paged list.
 *
 * @param {import('axios').AxiosInstance} client
 * @param {string} path
 * @param {string | null} cursor - Null for the first page.
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export const fetchListPage = (client, path, cursor) => client.get(path, { params: { cursor } });

export const fetchSpaces = (client, cursor) => fetchListPage(client, '/spaces', cursor);

export const fetchFeed = (client, spaceId, cursor) =>
	fetchListPage(client, `/spaces/${encodeURIComponent(spaceId)}/posts`, cursor);

/**
 * Fetches a thread as a list page whose items are its replies.
 *
 * @param {import('axios').AxiosInstance} client
 * @param {string} threadId
 * @param {string | null} cursor
 * @returns {Promise<{ items: object[], nextCursor: string | null, post: object, space: object,
 *   hasPostedAnonymously: boolean }>}
 */
export async function fetchThread(client, threadId, cursor) {
	const path = `/posts/${encodeURIComponent(threadId)}`;
	const { replies, ...thread } = await fetchListPage(client, path, cursor);
	return { ...thread, ...replies };
}

export const fetchSavedPosts = (client, cursor) => fetchListPage(client, '/saved', cursor);

export const fetchBlocks = (client, cursor) => fetchListPage(client, '/blocks', cursor);

export const createPost = (client, { id, spaceId, parentId, body, anonymous }) =>
	client.post('/posts', { id, spaceId, parentId, body, anonymous });

export const editPost = (client, postId, body) => client.patch(`/posts/${postId}`, { body });

export const deletePost = (client, postId) => client.delete(`/posts/${postId}`);

export const setPostFollowed = (client, postId, isFollowing) =>
	client.request({ method: isFollowing ? 'post' : 'delete', url: `/posts/${postId}/follow` });

export const setPostSaved = (client, postId, isSaved) =>
	client.request({ method: isSaved ? 'post' : 'delete', url: `/posts/${postId}/save` });

export const reportPost = (client, postId, reason) =>
	client.post(`/posts/${postId}/report`, { reason });

export const createBlock = (client, postId) => client.post(`/posts/${postId}/block`);

export const deleteBlock = (client, blockId) => client.delete(`/blocks/${blockId}`);
