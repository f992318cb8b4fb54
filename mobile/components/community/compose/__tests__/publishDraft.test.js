import { publishDraft } from '../publishDraft';

const DRAFT = { id: 'first', spaceId: 'space', body: 'New text', anonymous: true };

const buildPost = ({ id, body, anonymous, state = 'visible' }) => ({
	id,
	body,
	state,
	author: { type: anonymous ? 'anonymous' : 'member' },
});

/** Publishes `DRAFT` to a server that already holds its id with `storedFields`. */
async function retryDraft(storedFields, resolution) {
	const postsById = { first: buildPost({ ...DRAFT, ...storedFields }) };
	const updatePost = async (path, changes) => Object.assign(postsById[path.split('/')[2]], changes);
	const apiClient = {
		post: async (_path, draft) => (postsById[draft.id] ??= buildPost(draft)),
		patch: updatePost,
		delete: (path) => updatePost(path, { state: 'deleted', body: null }),
	};
	const resolveConflict = jest.fn(async () => resolution);
	const post = await publishDraft(apiClient, DRAFT, {
		resolveConflict,
		renewDraftId: async () => 'second',
	});
	return {
		postId: post?.id,
		questionCount: resolveConflict.mock.calls.length,
		visiblePosts: Object.values(postsById)
			.filter(({ state }) => state === 'visible')
			.map(({ author, body }) => `${author.type}: ${body}`),
	};
}

describe('publishDraft', () => {
	it('returns the stored post for an unchanged retry', async () => {
		expect(await retryDraft({})).toEqual({
			postId: 'first',
			questionCount: 0,
			visiblePosts: ['anonymous: New text'],
		});
	});

	it.each([
		['replace', 'first', ['anonymous: New text']],
		['add', 'second', ['anonymous: Old text', 'anonymous: New text']],
		[null, undefined, ['anonymous: Old text']],
	])('applies the resolution %s to changed text', async (resolution, postId, visiblePosts) => {
		expect(await retryDraft({ body: 'Old text' }, resolution)).toEqual({
			postId,
			questionCount: 1,
			visiblePosts,
		});
	});

	it('removes the named post when an anonymous draft replaces it', async () => {
		expect(await retryDraft({ anonymous: false }, 'replace')).toEqual({
			postId: 'second',
			questionCount: 1,
			visiblePosts: ['anonymous: New text'],
		});
	});

	it('posts under a new id when the member has deleted the earlier post', async () => {
		expect(await retryDraft({ state: 'deleted', body: null })).toEqual({
			postId: 'second',
			questionCount: 0,
			visiblePosts: ['anonymous: New text'],
		});
	});
});
