import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createTestCommunity,
	getBody,
	getItemIds,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

const blockPost = async (member, { id }) => (await member.post(`/posts/${id}/block`)).body;

describe('POST /posts/:id/block', () => {
	it("from a named post, hides the member's named posts and never their anonymous ones", async () => {
		const { author, reader, moderator, publishPost, feedPath } = await createTestCommunity(server);
		const anonymousPost = await publishPost(author, { anonymous: true });
		const namedPosts = [await publishPost(author), await publishPost(author)];
		await reader.post(`/posts/${namedPosts[1].id}/save`);
		const block = await blockPost(reader, namedPosts[0]);

		assert.deepEqual([block.type, block.displayName, block.post], ['member', 'Aurelio', null]);
		assert.deepEqual(await blockPost(reader, namedPosts[1]), block);
		assert.deepEqual(await getItemIds(reader, feedPath), [anonymousPost.id]);
		assert.deepEqual(await getItemIds(reader, '/saved'), []);
		assert.equal((await getItemIds(moderator, feedPath)).length, 3);
	});

	it('hides named replies with their earlier and later notifications', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(reader);
		await blockPost(reader, await publishPost(author, { parentId }));
		await publishPost(author, { parentId });
		const anonymousReply = await publishPost(author, { parentId, anonymous: true });

		const { replies } = await getBody(reader, `/posts/${parentId}`);
		assert.deepEqual(
			replies.items.map(({ state, body }) => `${state} ${body}`),
			['blocked null', 'blocked null', 'visible Some text'],
		);
		assert.deepEqual(await getItemIds(reader, '/notifications'), [anonymousReply.id]);
		assert.equal((await getBody(reader, '/notifications')).unreadCount, 1);
		assert.deepEqual(await getItemIds(reader, '/push-messages'), []);
	});

	it('from an anonymous post, hides that post alone', async () => {
		const { space, author, reader, publishPost, feedPath } = await createTestCommunity(server);
		const { id, createdAt } = await publishPost(author, { anonymous: true });
		const anonymousPost = await publishPost(author, { anonymous: true });
		const namedPost = await publishPost(author);
		const block = await blockPost(reader, { id });

		assert.deepEqual(block, {
			id: block.id,
			type: 'post',
			createdAt,
			displayName: 'Anonymous member',
			post: { id, threadId: id, createdAt, spaceName: space.name, excerpt: 'Some text' },
		});
		assert.deepEqual(await getItemIds(reader, feedPath), [namedPost.id, anonymousPost.id]);
	});

	it("keeps separate blocks for one author's anonymous and named posts", async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const blocks = [];
		for (const anonymous of [true, false, true]) {
			blocks.unshift(await blockPost(reader, await publishPost(author, { anonymous })));
		}
		assert.deepEqual((await getBody(reader, '/blocks')).items, blocks);
	});

	it('does not reveal the name that a deleted post withholds', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const post = await publishPost(author);
		await author.delete(`/posts/${post.id}`);

		const block = await blockPost(reader, post);
		assert.deepEqual([block.type, block.displayName], ['post', null]);
	});

	it("refuses the member's own post", async () => {
		const { author, publishPost } = await createTestCommunity(server);
		const { id } = await publishPost(author);
		assertErrorResponse(await author.post(`/posts/${id}/block`), 400, 'own_post');
	});
});

describe('DELETE /blocks/:id', () => {
	it('removes a block for its owner only', async () => {
		const { author, reader, publishPost, feedPath } = await createTestCommunity(server);
		const post = await publishPost(author);
		const path = `/blocks/${(await blockPost(reader, post)).id}`;

		await author.delete(path);
		assert.deepEqual(await getItemIds(reader, feedPath), []);
		assert.equal((await reader.delete(path)).status, 204);
		assert.deepEqual(await getItemIds(reader, feedPath), [post.id]);
	});
});
