const CREATED_AT = '2026-03-01T09:00:00.000Z';
const AUTHOR = { type: 'member', displayName: 'Mara', isModerator: true };
const SPACE = {
	id: 'space',
	name: 'Sleep',
	description: 'Nights and naps.',
	moderatorNames: ['Mara'],
	isReadOnly: false,
	threadCount: 1,
};
const THREAD = {
	id: 'thread',
	threadId: 'thread',
	parentId: null,
	spaceId: SPACE.id,
	spaceName: SPACE.name,
	state: 'visible',
	body: 'Do naps help you?',
	createdAt: CREATED_AT,
	author: AUTHOR,
	replyCount: 1,
};
const REPLY = { ...THREAD, id: 'reply', parentId: THREAD.id, body: 'Short ones.', replyCount: 0 };
const BLOCK = { id: 'block', type: 'member', createdAt: CREATED_AT, displayName: 'Jo', post: null };
const NOTIFICATION = {
	id: REPLY.id,
	postId: THREAD.id,
	replyId: REPLY.id,
	read: false,
	createdAt: CREATED_AT,
	spaceName: SPACE.name,
	author: AUTHOR,
	excerpt: REPLY.body,
	threadExcerpt: THREAD.body,
};
const QUEUE_ITEM = {
	post: REPLY,
	thread: THREAD,
	spaceName: SPACE.name,
	actions: ['hide', 'dismiss', 'suspend'],
	reasons: [{ reason: 'spam', count: 1 }],
	reportCount: 1,
	reportedBodies: [REPLY.body],
	firstReportedAt: CREATED_AT,
};

const createPage = (item, fields) => ({ items: [item], nextCursor: null, ...fields });

/** The `routes` of `renderApp` for one space, `space`, with one thread, `thread`. */
export const COMMUNITY_ROUTES = {
	'GET /blocks': () => ({ body: createPage(BLOCK) }),
	'GET /moderation/reports': () => ({ body: createPage(QUEUE_ITEM, { totalCount: 1 }) }),
	'GET /notifications': () => ({ body: createPage(NOTIFICATION, { unreadCount: 1 }) }),
	'GET /posts/thread': () => ({ body: { post: THREAD, replies: createPage(REPLY), space: SPACE } }),
	'GET /saved': () => ({ body: createPage(THREAD) }),
	'GET /spaces': () => ({ body: createPage(SPACE) }),
	'GET /spaces/space/posts': () => ({ body: createPage(THREAD, { space: SPACE }) }),
};
