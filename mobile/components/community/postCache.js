import { getFeedKey, getThreadKey, QUERY_KEYS } from '@/api/queryKeys';

const POST_LISTS_FILTER = { queryKey: QUERY_KEYS.posts };

const listPosts = (data) =>
	data?.pages.flatMap(({ post, items }) => (post ? [post, ...items] : items)) ?? [];

/**
 * Gets the loaded items of a paged list without requesting it.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {unknown[]} queryKey
 * @returns {object[]} Empty if the list is not loaded.
 */
export function getCachedItems(queryClient, queryKey) {
	return queryClient.getQueryData(queryKey)?.pages.flatMap(({ items }) => items) ?? [];
}

/**
 * Finds a post in the loaded feeds, threads and saved posts.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} postId
 * @returns {object | undefined} The post with its `spaceName`.
 */
export function findCachedPost(queryClient, postId) {
	for (const [, data] of queryClient.getQueriesData(POST_LISTS_FILTER)) {
		const post = listPosts(data).find(({ id }) => id === postId);
		if (post) return { spaceName: data.pages[0].space?.name, ...post };
	}
	return undefined;
}

/**
 * Changes every loaded copy of a post. A list that was stale stays stale.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} postId
 * @param {object} changes
 */
export function updateCachedPost(queryClient, postId, changes) {
	const updatePost = (post) => (post.id === postId ? { ...post, ...changes } : post);
	const updatePage = (page) => ({
		...page,
		...(page.post && { post: updatePost(page.post) }),
		items: page.items.map(updatePost),
	});
	for (const { queryKey, state } of queryClient.getQueryCache().findAll(POST_LISTS_FILTER)) {
		if (!listPosts(state.data).some(({ id }) => id === postId)) continue;
		queryClient.setQueryData(
			queryKey,
			{ ...state.data, pages: state.data.pages.map(updatePage) },
			{ updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt },
		);
	}
}

function addThread([firstPage, ...laterPages], thread) {
	const space = { ...firstPage.space, threadCount: firstPage.space.threadCount + 1 };
	return [{ ...firstPage, space, items: [thread, ...firstPage.items] }, ...laterPages];
}

function addReply(pages, reply) {
	return pages.map((page) => ({
		...page,
		post: { ...page.post, isFollowing: true, replyCount: page.post.replyCount + 1 },
		hasPostedAnonymously: page.hasPostedAnonymously || reply.author.type === 'anonymous',
		items: page.nextCursor === null ? [...page.items, reply] : page.items,
	}));
}

/**
 * Puts the member's new or edited post in its loaded list. A reply is appended only if the thread's
 * last page is loaded.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {object} post
 */
export function upsertCachedPost(queryClient, post) {
	const queryKey = post.parentId ? getThreadKey(post.parentId) : getFeedKey(post.spaceId);
	const data = queryClient.getQueryData(queryKey);
	if (!data || listPosts(data).some(({ id }) => id === post.id)) {
		updateCachedPost(queryClient, post.id, post);
		return;
	}
	const addPost = post.parentId ? addReply : addThread;
	queryClient.setQueryData(queryKey, { ...data, pages: addPost(data.pages, post) });
}
