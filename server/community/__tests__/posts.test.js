import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { HOUR_MS } from '@fernshade/core/time';
import {
	assertErrorResponse,
	createTestCommunity,
	getBody,
	getItemIds,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

describe('POST /posts', () => {
	it('publishes a named thread that its author follows', async () => {
		const { space, author, publishPost } = await createTestCommunity(server);
		const id = randomUUID();
		assert.deepEqual(await publishPost(author, { id, body: ' Hello\n' }), {
			id,
			spaceId: space.id,
			parentId: null,
			threadId: id,
			state: 'visible',
			body: 'Hello',
			createdAt: new Date(server.clock.now()).toISOString(),
			editedAt: null,
			author: { type: 'member', displayName: 'Aurelio', isModerator: false },
			replyCount: 0,
			isAuthor: true,
			isFollowing: true,
			isSaved: false,
			isReported: false,
		});
	});

	it('stores markup, SQL and 5,000 emoji as typed', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		for (const body of ["<b onclick='x'>a</b> &amp; '); drop table posts; --", '🌿'.repeat(5000)]) {
			const { id } = await publishPost(author, { body });
			assert.equal((await getBody(reader, `/posts/${id}`)).post.body, body);
		}
	});

	it('names the invalid field and stores nothing', async () => {
		const { author, sendPost, feedPath } = await createTestCommunity(server);
		for (const [fields, expectedMessage] of [
			[{ body: '' }, /^body: required/],
			[{ body: ' \n\t' }, /^body: required/],
			[{ body: 'a'.repeat(5001) }, /^body: too_long \(maximum 5000\)/],
			[{ body: 'a\0b' }, /^body: invalid_character/],
			[{ anonymous: undefined }, /^anonymous: /],
			[{ parentId: '1' }, /^parentId: /],
		]) {
			const response = await sendPost(author, fields);
			assertErrorResponse(response, 400, 'invalid_request');
			assert.match(response.body.error.message, expectedMessage);
		}
		assert.deepEqual(await getItemIds(author, feedPath), []);
	});

	it('requires accepted guidelines, and a display name for a named post', async () => {
		const { addMember, sendPost } = await createTestCommunity(server);
		const member = await addMember(null, { guidelinesAccepted: false });
		assertErrorResponse(await sendPost(member), 403, 'guidelines_required');
		await member.patch('/me', { guidelinesAccepted: true });
		assertErrorResponse(await sendPost(member), 403, 'display_name_required');
		assert.equal((await sendPost(member, { anonymous: true })).status, 201);
	});

	it('shows "Member" on the named posts and blocks of a member who removed their name', async () => {
		const { author, reader, publishPost, sendPost } = await createTestCommunity(server);
		const { id } = await publishPost(author);
		assert.equal((await author.patch('/me', { displayName: null })).body.displayName, null);
		assert.deepEqual((await getBody(reader, `/posts/${id}`)).post.author, {
			type: 'member',
			displayName: 'Member',
			isModerator: false,
		});
		assert.equal((await reader.post(`/posts/${id}/block`)).body.displayName, 'Member');
		assertErrorResponse(await sendPost(author), 403, 'display_name_required');
	});

	it('refuses a space without a moderator', async () => {
		const { author, sendPost } = await createTestCommunity(server);
		const [space] = (await getBody(author, '/spaces')).items;
		assert.deepEqual([space.isReadOnly, space.moderatorNames], [true, []]);
		assertErrorResponse(await sendPost(author, { spaceId: space.id }), 403, 'space_read_only');
	});

	it('creates one reply and one Inbox item for simultaneous retries', async () => {
		const { author, reader, publishPost, sendPost } = await createTestCommunity(server);
		const thread = await publishPost(author);
		const fields = { id: randomUUID(), parentId: thread.id };
		const responses = await Promise.all([1, 2, 3].map(() => sendPost(reader, fields)));

		assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
		assert.equal((await getBody(author, `/posts/${thread.id}`)).post.replyCount, 1);
		assert.deepEqual(await getItemIds(author, '/notifications'), [fields.id]);
		assertErrorResponse(await sendPost(author, fields), 409, 'id_conflict');
	});

	it('attaches a reply to a reply to their thread, within its space only', async () => {
		const { author, publishPost, sendPost } = await createTestCommunity(server);
		const otherCommunity = await createTestCommunity(server);
		const thread = await publishPost(author);
		const reply = await publishPost(author, { parentId: thread.id });

		assert.equal((await publishPost(author, { parentId: reply.id })).parentId, thread.id);
		const response = await otherCommunity.sendPost(author, { parentId: thread.id });
		assertErrorResponse(response, 400, 'invalid_request');
		assertErrorResponse(await sendPost(author, { parentId: randomUUID() }), 404, 'not_found');
		assertErrorResponse(await sendPost(author, { spaceId: randomUUID() }), 404, 'not_found');
	});

	it('allows 30 posts an hour, and still answers a retry', async () => {
		const { author, publishPost, sendPost } = await createTestCommunity(server);
		const posts = await Promise.all(Array.from({ length: 30 }, () => publishPost(author)));

		const response = await sendPost(author);
		assertErrorResponse(response, 429, 'rate_limited');
		assert.equal(response.headers.get('retry-after'), '3600');
		assert.equal((await sendPost(author, { id: posts[0].id })).status, 200);
		server.clock.advanceTime(HOUR_MS);
		assert.equal((await sendPost(author)).status, 201);
	});
});

describe('PATCH /posts/:id', () => {
	it('marks changed text as edited', async () => {
		const { author, publishPost } = await createTestCommunity(server);
		const post = await publishPost(author);
		const path = `/posts/${post.id}`;

		assert.deepEqual((await author.patch(path, { body: post.body })).body, post);
		const expected = { ...post, body: 'New text', editedAt: post.createdAt };
		assert.deepEqual((await author.patch(path, { body: 'New text' })).body, expected);
	});

	it('refuses other members, a change of anonymous, and a hidden post', async () => {
		const { author, moderator, publishPost } = await createTestCommunity(server);
		const path = `/posts/${(await publishPost(author, { anonymous: true })).id}`;
		const body = 'New text';

		assertErrorResponse(await moderator.patch(path, { body }), 403, 'not_author');
		const response = await author.patch(path, { body, anonymous: false });
		assertErrorResponse(response, 400, 'invalid_request');
		await moderator.post(`/moderation${path}/hide`);
		assertErrorResponse(await author.patch(path, { body }), 409, 'post_unavailable');
	});
});

describe('DELETE /posts/:id', () => {
	it("removes a thread without replies from the feed and its count, at its author's request", async () => {
		const { author, moderator, publishPost, feedPath } = await createTestCommunity(server);
		const path = `/posts/${(await publishPost(author)).id}`;

		assertErrorResponse(await moderator.delete(path), 403, 'not_author');
		assert.equal((await author.delete(path)).status, 204);
		assert.equal((await author.delete(path)).status, 204);
		const { items, space } = await getBody(author, feedPath);
		assert.deepEqual([items, space.threadCount], [[], 0]);
	});

	it('closes a thread with replies and keeps them', async () => {
		const { author, reader, publishPost, sendPost, feedPath } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(author);
		const reply = await publishPost(reader, { parentId });
		await author.delete(`/posts/${parentId}`);

		const { post, replies, space } = await getBody(reader, `/posts/${parentId}`);
		assert.deepEqual([post.state, post.body, post.author.displayName], ['deleted', null, null]);
		assert.deepEqual([replies.items, space.threadCount], [[reply], 1]);
		assert.deepEqual(await getItemIds(reader, feedPath), [parentId]);
		assertErrorResponse(await sendPost(reader, { parentId }), 409, 'thread_closed');
	});
});
