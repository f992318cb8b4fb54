/**
 * The query keys of server data. Invalidating `community` reloads all of it, as a block or a
 * moderation action requires. The items of every list under `posts` are posts.
 */
export const QUERY_KEYS = {
	community: ['community'],
	spaces: ['community', 'spaces'],
	posts: ['community', 'posts'],
	savedPosts: ['community', 'posts', 'saved'],
	blocks: ['community', 'blocks'],
	postingRights: ['community', 'postingRights'],
	notifications: ['community', 'notifications'],
	moderationReports: ['community', 'moderation', 'reports'],
	hiddenPosts: ['community', 'moderation', 'hidden'],
};

export const getFeedKey = (spaceId) => [...QUERY_KEYS.posts, 'feed', spaceId];

export const getThreadKey = (threadId) => [...QUERY_KEYS.posts, 'thread', threadId];
