import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { PAGE_SIZE } from '../../http/pagination.js';
import {
	assertErrorResponse,
	createTestCommunity,
	getAllItems,
	getBody,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

const reportPost = (member, id, reason = 'spam') => member.post(`/posts/${id}/report`, { reason });
const getQueue = (moderator) => getAllItems(moderator, '/moderation/reports');

describe('POST /posts/:id/report', () => {
	it("counts a member's repeat once, with the latest reason, and shows it to them alone", async () => {
		const { author, reader, moderator, publishPost } = await createTestCommunity(server);
		const { id } = await publishPost(author);
		await Promise.all([reportPost(reader, id), reportPost(reader, id)]);
		await reportPost(reader, id, 'other');

		assert.deepEqual((await getQueue(moderator))[0].reasons, [{ reason: 'other', count: 1 }]);
		assert.equal((await getBody(reader, `/posts/${id}`)).post.isReported, true);
		assert.equal((await getBody(author, `/posts/${id}`)).post.isReported, false);
	});

	it('refuses an unknown reason and a deleted post', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const { id } = await publishPost(author);
		assertErrorResponse(await reportPost(reader, id, 'rude'), 400, 'invalid_request');
		await author.delete(`/posts/${id}`);
		assertErrorResponse(await reportPost(reader, id), 409, 'post_unavailable');
	});

	it('allows 30 reports an hour', async () => {
		const { author, reader, insertPosts } = await createTestCommunity(server);
		const [lastId, ...ids] = await insertPosts(author, { count: 31 });
		for (const id of ids) assert.equal((await reportPost(reader, id)).status, 204);
		assertErrorResponse(await reportPost(reader, lastId), 429, 'rate_limited');
	});
});

describe('GET /moderation/reports', () => {
	it('has one item per post, with reasons and thread context and without reporters', async () => {
		const { space, author, moderator, addMember, publishPost } = await createTestCommunity(server);
		const thread = await publishPost(moderator, { body: 'A question' });
		const reply = await publishPost(author, { parentId: thread.id });
		for (const reason of ['spam', 'harmful', 'spam']) {
			await reportPost(await addMember('Reporter'), reply.id, reason);
		}
		await moderator.post(`/posts/${reply.id}/block`);

		assert.deepEqual(await getBody(moderator, '/moderation/reports'), {
			items: [
				{
					post: { ...reply, isAuthor: false },
					thread: { ...thread, replyCount: 1 },
					spaceName: space.name,
					actions: ['hide', 'dismiss', 'suspend'],
					reasons: [
						{ reason: 'harmful', count: 1 },
						{ reason: 'spam', count: 2 },
					],
					reportCount: 3,
					reportedBodies: [reply.body],
					firstReportedAt: reply.createdAt,
				},
			],
			nextCursor: null,
			totalCount: 1,
		});
	});

	it('pages harmful posts first, then by their first report', async () => {
		const { author, reader, moderator, insertPosts } = await createTestCommunity(server);
		const ids = (await insertPosts(author, { count: PAGE_SIZE + 1 })).reverse();
		const harmfulId = ids.pop();
		for (const id of ids) await reportPost(reader, id);
		await reportPost(moderator, harmfulId, 'harmful');

		const queuedIds = (await getQueue(moderator)).map(({ post }) => post.id);
		assert.deepEqual(queuedIds, [harmfulId, ...ids]);
	});

	it('keeps each reported text after edits and deletion, and still leads to a suspension', async () => {
		const { author, reader, moderator, publishPost, sendPost } = await createTestCommunity(server);
		const { id } = await publishPost(author, { anonymous: true });
		for (const body of ['First text', 'Second text']) {
			await author.patch(`/posts/${id}`, { body });
			assert.equal((await getBody(reader, `/posts/${id}`)).post.isReported, false);
			await reportPost(reader, id);
		}
		await author.delete(`/posts/${id}`);

		const [{ post, reportedBodies, actions }] = await getQueue(moderator);
		assert.deepEqual(reportedBodies, ['First text', 'Second text']);
		assert.deepEqual([post.state, actions], ['deleted', ['dismiss', 'suspend']]);
		await moderator.post(`/moderation/posts/${id}/suspend`, { days: 7, shouldHidePost: true });
		assertErrorResponse(await sendPost(author), 403, 'suspended');
	});

	it("is limited to the moderator's own spaces, as is the list of hidden posts", async () => {
		const { author, reader, moderator, insertPosts } = await createTestCommunity(server);
		const { moderator: otherModerator } = await createTestCommunity(server);
		const [reportedId, hiddenId] = await insertPosts(author, { count: 2 });
		await reportPost(reader, reportedId);
		await moderator.post(`/moderation/posts/${hiddenId}/hide`);

		for (const path of ['/moderation/reports', '/moderation/hidden']) {
			assert.equal((await getAllItems(moderator, path)).length, 1);
			assert.deepEqual(await getAllItems(otherModerator, path), []);
			assertErrorResponse(await reader.get(path), 403, 'not_moderator');
		}
		assert.equal((await getBody(otherModerator, '/moderation/reports')).totalCount, 0);
	});
});

describe('GET /moderation/hidden', () => {
	it('pages last hidden first', async () => {
		const { author, moderator, insertPosts } = await createTestCommunity(server);
		const ids = await insertPosts(author, { count: PAGE_SIZE + 1 });
		for (const id of ids.toReversed()) await moderator.post(`/moderation/posts/${id}/hide`);

		const items = await getAllItems(moderator, '/moderation/hidden');
		const hiddenIds = items.map(({ post }) => post.id);
		assert.deepEqual(hiddenIds, ids);
	});
});
