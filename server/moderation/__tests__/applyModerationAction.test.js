import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS } from '@fernshade/core/time';
import {
	assertErrorResponse,
	createTestCommunity,
	getAllItems,
	getBody,
	startTestServer,
} from '../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

const getTimeAfterDays = (days) => new Date(server.clock.now() + days * DAY_MS).toISOString();

async function createReportedPost(authorRole = 'author') {
	const community = await createTestCommunity(server);
	const { reader, moderator, publishPost } = community;
	const postPath = `/posts/${(await publishPost(community[authorRole])).id}`;
	await reader.post(`${postPath}/report`, { reason: 'spam' });
	return {
		...community,
		postPath,
		sendAction: (member, action, body) => member.post(`/moderation${postPath}/${action}`, body),
		getPost: async () => (await getBody(reader, postPath)).post,
		getQueue: () => getAllItems(moderator, '/moderation/reports'),
	};
}

describe('applyModerationAction', () => {
	for (const [action, body, expectedState] of [
		['hide', {}, 'hidden'],
		['dismiss', {}, 'visible'],
		['suspend', { days: 7 }, 'visible'],
		['suspend', { days: 7, shouldHidePost: true }, 'hidden'],
	]) {
		it(`resolves all reports with ${action} ${JSON.stringify(body)}`, async () => {
			const { moderator, postPath, sendAction, getPost, getQueue } = await createReportedPost();
			await moderator.post(`${postPath}/report`, { reason: 'other' });

			assert.equal((await sendAction(moderator, action, body)).status, 204);
			assert.equal((await getPost()).state, expectedState);
			assert.deepEqual(await getQueue(), []);
		});
	}

	it('restores a hidden post, unless its author has deleted it', async () => {
		const { author, moderator, postPath, sendAction, getPost } = await createReportedPost();
		await sendAction(moderator, 'hide');
		await sendAction(moderator, 'restore');
		assert.equal((await getPost()).body, 'Some text');
		assert.deepEqual(await getAllItems(moderator, '/moderation/hidden'), []);

		await sendAction(moderator, 'hide');
		await author.delete(postPath);
		assert.equal((await sendAction(moderator, 'restore')).status, 204);
		assert.equal((await getPost()).state, 'deleted');
	});

	it('accepts and records simultaneous decisions of two moderators', async () => {
		const { moderator, addModerator, sendAction, getPost } = await createReportedPost();
		const decisions = [
			[moderator, 'hide'],
			[await addModerator('Bo'), 'dismiss'],
		];
		await Promise.all(
			decisions.map(async ([member, action]) => {
				assert.equal((await sendAction(member, action)).status, 204);
				const { moderationActions } = await getBody(member, '/me/export');
				assert.deepEqual([moderationActions.length, moderationActions[0].action], [1, action]);
			}),
		);
		assert.equal((await getPost()).state, 'hidden');
	});

	it('refuses members and moderators of other spaces', async () => {
		const { reader, sendAction, getQueue } = await createReportedPost();
		for (const member of [reader, (await createTestCommunity(server)).moderator]) {
			for (const action of ['hide', 'restore', 'dismiss', 'suspend']) {
				assertErrorResponse(await sendAction(member, action, { days: 7 }), 403, 'not_moderator');
			}
		}
		assert.equal((await getQueue()).length, 1);
	});

	it('keeps the later end of two suspensions, and accepts only 7 or 30 days', async () => {
		const { author, moderator, sendAction } = await createReportedPost();
		for (const days of [7, 30, 7]) await sendAction(moderator, 'suspend', { days });
		const response = await sendAction(moderator, 'suspend', { days: 31 });

		assertErrorResponse(response, 400, 'invalid_request');
		assert.equal((await getBody(author, '/me')).suspendedUntil, getTimeAfterDays(30));
	});

	it('lets a suspended member read and delete, and post again from the end', async () => {
		const { author, moderator, postPath, sendAction, sendPost } = await createReportedPost();
		await sendAction(moderator, 'suspend', { days: 7 });
		const expectedEnd = getTimeAfterDays(7);
		server.clock.advanceTime(7 * DAY_MS - 1);

		for (const response of [await sendPost(author), await author.patch(postPath, { body: 'a' })]) {
			assertErrorResponse(response, 403, 'suspended');
			assert.equal(response.body.error.suspendedUntil, expectedEnd);
		}
		assert.equal((await author.get(postPath)).status, 200);
		assert.equal((await author.delete(postPath)).status, 204);
		server.clock.advanceTime(1);
		assert.equal((await sendPost(author)).status, 201);
	});

	it("leaves the approval of a moderator's own post to another moderator", async () => {
		const { moderator, addModerator, sendAction, getQueue } = await createReportedPost('moderator');
		const otherModerator = await addModerator('Bo');

		assert.deepEqual((await getQueue())[0].actions, ['hide', 'suspend']);
		assertErrorResponse(await sendAction(moderator, 'dismiss'), 403, 'own_post');
		await sendAction(otherModerator, 'hide');
		assertErrorResponse(await sendAction(moderator, 'restore'), 403, 'own_post');
		assert.equal((await sendAction(otherModerator, 'restore')).status, 204);
	});

	it('lets a sole moderator dismiss a report of their own post', async () => {
		const { moderator, sendAction, getQueue } = await createReportedPost('moderator');
		await sendAction(moderator, 'dismiss');
		assert.deepEqual(await getQueue(), []);
	});
});
