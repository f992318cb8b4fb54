import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { PAGE_SIZE } from '../../http/pagination.js';
import {
	assertErrorResponse,
	createTestCommunity,
	getAllItems,
	getBody,
	getItemIds,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

const getIds = (items) => items.map(({ id }) => id);

describe('GET /spaces', () => {
	it('names the moderators and counts threads without replies', async () => {
		const { space, moderator, author, addModerator, publishPost } =
			await createTestCommunity(server);
		await addModerator('Bo');
		await publishPost(author, { parentId: (await publishPost(author)).id });

		assert.deepEqual((await getAllItems(moderator, '/spaces')).at(-1), {
			id: space.id,
			name: space.name,
			description: '',
			moderatorNames: ['Bo', 'Mara'],
			isModerator: true,
			isReadOnly: false,
			threadCount: 1,
		});
	});
});

describe('GET /spaces/:id/posts', () => {
	it('pages newest first, without a gap or repeat when a thread arrives meanwhile', async () => {
		const { author, reader, insertPosts, publishPost, feedPath } =
			await createTestCommunity(server);
		const ids = await insertPosts(author, { count: 2 * PAGE_SIZE });

		const firstPage = await getBody(reader, `${feedPath}?cursor=`);
		await publishPost(author);
		const lastPage = await getBody(reader, `${feedPath}?cursor=${firstPage.nextCursor}`);
		assert.deepEqual(getIds([...firstPage.items, ...lastPage.items]), ids.reverse());
		assert.equal(lastPage.nextCursor, null);
	});

	it('refuses a malformed cursor', async () => {
		const { reader, feedPath } = await createTestCommunity(server);
		for (const cursor of ['x', '-1', '1.2', '9'.repeat(20), '%00', '1&cursor=2']) {
			assertErrorResponse(await reader.get(`${feedPath}?cursor=${cursor}`), 400, 'invalid_request');
		}
	});
});

describe('GET /posts/:id', () => {
	it("pages the replies oldest first, also from a reply's id", async () => {
		const { author, reader, insertPosts, publishPost } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(author);
		const ids = await insertPosts(reader, { count: PAGE_SIZE + 1, parentId });

		const { post, replies } = await getBody(reader, `/posts/${ids[3]}`);
		const lastPage = await getBody(reader, `/posts/${parentId}?cursor=${replies.nextCursor}`);
		assert.deepEqual([post.id, post.replyCount], [parentId, ids.length]);
		assert.deepEqual(getIds([...replies.items, ...lastPage.replies.items]), ids);
	});

	it('tells each viewer whether they have posted anonymously in it', async () => {
		const { author, reader, moderator, publishPost } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(author, { anonymous: true });
		await publishPost(reader, { parentId, anonymous: true });
		await publishPost(moderator, { parentId });
		await publishPost(moderator, { anonymous: true });

		for (const viewer of [author, reader, moderator]) {
			const { hasPostedAnonymously } = await getBody(viewer, `/posts/${parentId}`);
			assert.equal(hasPostedAnonymously, viewer !== moderator);
		}
	});

	it('answers 400 for a malformed id and 404 for an unknown one', async () => {
		const member = await server.signIn();
		assertErrorResponse(await member.get('/posts/1'), 400, 'invalid_request');
		assertErrorResponse(await member.get(`/posts/${randomUUID()}`), 404, 'not_found');
	});
});

describe('/posts/:id/follow', () => {
	it('follows and unfollows the thread idempotently, also from a reply', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const thread = await publishPost(author);
		const reply = await publishPost(author, { parentId: thread.id });

		for (const method of ['POST', 'POST', 'DELETE', 'DELETE']) {
			assert.equal((await reader.request(method, `/posts/${reply.id}/follow`)).status, 204);
			const { post } = await getBody(reader, `/posts/${thread.id}`);
			assert.equal(post.isFollowing, method === 'POST');
		}
	});
});

describe('GET /saved', () => {
	it('leads from a saved reply to its thread, for its owner only', async () => {
		const { space, author, reader, publishPost } = await createTestCommunity(server);
		const thread = await publishPost(author);
		const reply = await publishPost(author, { parentId: thread.id });
		await reader.post(`/posts/${reply.id}/save`);

		const [item] = (await getBody(reader, '/saved')).items;
		assert.deepEqual([item.threadId, item.spaceName, item.isSaved], [thread.id, space.name, true]);
		assert.deepEqual(await getItemIds(author, '/saved'), []);
	});

	it('pages last saved first, without repeats, unsaved and deleted posts', async () => {
		const { author, reader, insertPosts } = await createTestCommunity(server);
		const ids = await insertPosts(author, { count: PAGE_SIZE + 3 });
		for (const id of [...ids.toReversed(), ids[5]]) await reader.post(`/posts/${id}/save`);
		await reader.delete(`/posts/${ids[0]}/save`);
		await author.delete(`/posts/${ids[1]}`);

		assert.deepEqual(await getItemIds(reader, '/saved'), ids.slice(2));
	});
});
