import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { PAGE_SIZE } from '../../http/pagination.js';
import {
	assertErrorResponse,
	createTestCommunity,
	getBody,
	getItemIds,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

/** Gets a socket's events once every earlier emit has arrived. */
async function drainEvents(member, socket) {
	const sentinel = waitForEvent(socket, 'sentinel');
	server.realtime.emitToUser(member.user.id, 'sentinel', {});
	await sentinel;
	return socket.receivedEvents.slice(0, -1);
}

describe('a reply', () => {
	it("notifies every follower, the thread's anonymous author included, and not its own author", async () => {
		const { space, author, reader, moderator, publishPost } = await createTestCommunity(server);
		const thread = await publishPost(author, { anonymous: true, body: 'A question' });
		await moderator.post(`/posts/${thread.id}/follow`);
		const event = waitForEvent(await author.connectSocket(), 'reply');
		const reply = await publishPost(reader, { parentId: thread.id, body: 'An\nanswer' });

		const expected = {
			id: reply.id,
			postId: thread.id,
			replyId: reply.id,
			read: false,
			createdAt: reply.createdAt,
			spaceName: space.name,
			author: reply.author,
			excerpt: 'An answer',
			threadExcerpt: 'A question',
		};
		assert.deepEqual(await event, expected);
		for (const follower of [author, moderator]) {
			const inbox = await getBody(follower, '/notifications');
			assert.deepEqual(inbox, { items: [expected], nextCursor: null, unreadCount: 1 });
			assert.equal((await getItemIds(follower, '/push-messages')).length, 1);
		}
		assert.deepEqual(await getItemIds(reader, '/notifications'), []);
		assert.deepEqual(await getItemIds(reader, '/push-messages'), []);
	});

	it('notifies an earlier replier, and not an author who has unfollowed', async () => {
		const { author, reader, moderator, publishPost } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(author);
		await author.delete(`/posts/${parentId}/follow`);
		await publishPost(reader, { parentId });
		const reply = await publishPost(moderator, { parentId });

		assert.deepEqual(await getItemIds(reader, '/notifications'), [reply.id]);
		assert.deepEqual(await getItemIds(author, '/notifications'), []);
	});

	it("omits the thread's excerpt from the event of a follower who blocked it", async () => {
		const { author, reader, moderator, publishPost } = await createTestCommunity(server);
		const thread = await publishPost(author);
		await reader.post(`/posts/${thread.id}/follow`);
		await reader.post(`/posts/${thread.id}/block`);
		const sockets = [await author.connectSocket(), await reader.connectSocket()];
		const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'reply')));
		await publishPost(moderator, { parentId: thread.id });

		const excerpts = (await events).map(({ threadExcerpt }) => threadExcerpt);
		assert.deepEqual(excerpts, [thread.body, null]);
	});

	it("does not reach a socket that asks to join another member's room", async () => {
		const { author, reader, moderator, publishPost } = await createTestCommunity(server);
		const socket = await reader.connectSocket();
		for (const event of ['join', 'subscribe']) socket.emit(event, `user:${author.user.id}`);
		const push = waitForEvent(await author.connectSocket(), 'push');
		await publishPost(moderator, { parentId: (await publishPost(author)).id });
		await push;

		assert.deepEqual(await drainEvents(reader, socket), []);
	});

	it('is published with its Inbox item when the push gateway fails', async (context) => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		context.mock.method(server.pushGateway, 'send', () => Promise.reject(new Error('Failure')));
		const reply = await publishPost(reader, { parentId: (await publishPost(author)).id });

		assert.deepEqual(await getItemIds(author, '/notifications'), [reply.id]);
		assert.match(server.logLines.join(''), /Sending push messages failed/);
	});
});

describe('GET /notifications', () => {
	it('pages newest first, without hidden and deleted replies', async () => {
		const { author, reader, moderator, publishPost, insertPosts } =
			await createTestCommunity(server);
		const { id: parentId } = await publishPost(author);
		const count = PAGE_SIZE + 3;
		const [hiddenId, deletedId, ...ids] = await insertPosts(reader, { count, parentId });
		await moderator.post(`/moderation/posts/${hiddenId}/hide`);
		await reader.delete(`/posts/${deletedId}`);

		assert.deepEqual(await getItemIds(author, '/notifications'), ids.reverse());
		assert.equal((await getBody(author, '/notifications')).unreadCount, ids.length);
	});
});

describe('POST /notifications/read', () => {
	it("marks the member's own items by id, by thread or all", async () => {
		const { author, reader, moderator, insertPosts } = await createTestCommunity(server);
		const threadIds = await insertPosts(author, { count: 2 });
		await moderator.post(`/posts/${threadIds[0]}/follow`);
		const [replyId] = await insertPosts(reader, { count: 3, parentId: threadIds[0] });
		await insertPosts(reader, { count: 2, parentId: threadIds[1] });
		const markRead = (selection) => author.post('/notifications/read', selection);

		assertErrorResponse(await markRead({ id: replyId }), 400, 'invalid_request');
		for (const [selection, unreadCount] of [
			[{ ids: [] }, 5],
			[{ ids: [replyId] }, 4],
			[{ threadId: threadIds[0] }, 2],
			[undefined, 0],
		]) {
			assert.deepEqual((await markRead(selection)).body, { unreadCount });
		}
		assert.equal((await getBody(moderator, '/notifications')).unreadCount, 3);
	});
});
