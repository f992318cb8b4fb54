import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import {
	createTestCommunity,
	findTablesContaining,
	getBody,
	getItemIds,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

async function deleteAccount(member, shouldDeletePostBodies) {
	const { status } = await member.delete('/me', { confirmation: 'DELETE', shouldDeletePostBodies });
	assert.equal(status, 204);
}

async function isStoredInDatabase(text) {
	return (await findTablesContaining(server.database, text)).length > 0;
}

/** Gives `member` a record of every community type. */
async function createMemberRecords() {
	const community = await createTestCommunity(server);
	const { reader, author, addModerator, publishPost } = community;
	const member = await addModerator(randomUUID().slice(0, 30));
	const namedPost = await publishPost(member, { body: randomUUID() });
	const anonymousPost = await publishPost(member, { body: randomUUID(), anonymous: true });
	const reply = await publishPost(author, { parentId: namedPost.id });
	await member.post(`/posts/${reply.id}/save`);
	await member.post(`/posts/${reply.id}/block`);
	await member.post(`/posts/${reply.id}/report`, { reason: 'spam' });
	await member.post(`/moderation/posts/${reply.id}/suspend`, { days: 7 });
	await member.put('/push-token', { token: member.user.id });
	await reader.post(`/posts/${namedPost.id}/block`);
	await reader.post(`/posts/${anonymousPost.id}/report`, { reason: 'other' });
	return { ...community, member, namedPost, anonymousPost, reply };
}

describe('exportCommunityRecords', () => {
	it("holds each of the member's own records", async () => {
		const { space, member, namedPost, anonymousPost, reply } = await createMemberRecords();
		const {
			exportedAt: createdAt,
			profile,
			follows,
			...rest
		} = await getBody(member, '/me/export');
		const postId = reply.id;

		assert.deepEqual(
			new Set(follows),
			new Set([{ postId: namedPost.id }, { postId: anonymousPost.id }]),
		);
		assert.deepEqual(profile.moderatorSpaceIds, [space.id]);
		assert.deepEqual(rest, {
			posts: [namedPost, anonymousPost].map(({ id, body }) => ({
				id,
				spaceId: space.id,
				spaceName: space.name,
				parentId: null,
				body,
				anonymous: id === anonymousPost.id,
				state: 'visible',
				createdAt,
				editedAt: null,
			})),
			savedPosts: [{ postId }],
			blocks: [{ postId: null, displayName: 'Aurelio', createdAt }],
			reports: [{ postId, reason: 'spam', createdAt }],
			notifications: [{ postId: namedPost.id, replyId: postId, read: false, createdAt }],
			moderationActions: [{ postId, action: 'suspend', suspensionDays: 7, createdAt }],
		});
	});
});

describe('eraseCommunityRecords', () => {
	it('keeps the posts without their author, and relabels only named ones', async () => {
		const { member, moderator, namedPost, anonymousPost, feedPath } = await createMemberRecords();
		assert.equal(await isStoredInDatabase(member.user.id), true);
		await deleteAccount(member, false);

		const { items } = await getBody(moderator, feedPath);
		assert.deepEqual(
			items.map(({ body, author }) => [body, author.type, author.displayName]),
			[
				[anonymousPost.body, 'anonymous', 'Anonymous member'],
				[namedPost.body, 'deleted', 'Deleted member'],
			],
		);
		assert.equal(await isStoredInDatabase(member.user.id), false);
		assert.equal(await isStoredInDatabase(member.user.displayName), false);
	});

	it('keeps the named posts hidden from a member who blocked their author', async () => {
		const { member, reader, anonymousPost, feedPath } = await createMemberRecords();
		await deleteAccount(member, false);
		assert.deepEqual(await getItemIds(reader, feedPath), [anonymousPost.id]);
	});

	it("with shouldDeletePostBodies, erases every copy of the text and keeps others' replies", async () => {
		const { member, moderator, namedPost, anonymousPost, reply } = await createMemberRecords();
		await deleteAccount(member, true);

		for (const text of [member.user.id, namedPost.body, anonymousPost.body]) {
			assert.equal(await isStoredInDatabase(text), false);
		}
		const { replies, space } = await getBody(moderator, `/posts/${namedPost.id}`);
		assert.deepEqual([replies.items[0].body, space.threadCount], [reply.body, 1]);
		assert.equal((await getBody(moderator, '/moderation/reports')).totalCount, 0);
	});

	it("does not conflict with simultaneous replies to the member's thread", async () => {
		const { addMember, publishPost, reader } = await createTestCommunity(server);
		for (let iteration = 0; iteration < 6; iteration += 1) {
			const member = await addMember('Bo');
			const { id: parentId } = await publishPost(member);
			const replies = Array.from({ length: 4 }, () => publishPost(reader, { parentId }));
			await Promise.all([...replies, deleteAccount(member, false)]);
			assert.equal((await getBody(reader, `/posts/${parentId}`)).post.replyCount, 4);
		}
	});
});
