import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@fernshade/core/time';
import {
	createTestCommunity,
	getAllItems,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { deleteExpiredPushRows } from '../pushQueries.js';
import { pushMessages, pushThrottles, pushTokens } from '../tables.js';

const server = await startTestServer();
after(() => server.close());

const collectMessages = (member) => getAllItems(member, '/push-messages');
const collectMessageCount = async (member) => (await collectMessages(member)).length;

async function createThread() {
	const community = await createTestCommunity(server);
	const { id: threadId } = await community.publishPost(community.author);
	const publishReply = (parentId = threadId) =>
		community.publishPost(community.reader, { parentId });
	return { ...community, threadId, publishReply };
}

describe('deliverNotifications', () => {
	it('sends a message that opens the thread and names nothing of it', async () => {
		const { author, threadId, publishReply } = await createThread();
		const event = waitForEvent(await author.connectSocket(), 'push');
		const reply = await publishReply();

		const message = await event;
		assert.deepEqual(message, {
			id: message.id,
			title: 'New reply',
			body: 'Someone replied in a conversation you follow.',
			data: { threadId, notificationId: reply.id },
			createdAt: reply.createdAt,
		});
		assert.deepEqual(await collectMessages(author), [message]);
	});

	it('sends one message an hour, even if the member follows again', async () => {
		const { author, threadId, publishReply } = await createThread();
		for (const [elapsedMs, expectedCount] of [
			[0, 1],
			[HOUR_MS - 1, 0],
			[1, 1],
		]) {
			server.clock.advanceTime(elapsedMs);
			await deleteExpiredPushRows(server);
			await publishReply();
			assert.equal(await collectMessageCount(author), expectedCount);
			await author.delete(`/posts/${threadId}/follow`);
			await author.post(`/posts/${threadId}/follow`);
		}
	});

	it('throttles each recipient and thread separately', async () => {
		const { author, moderator, threadId, publishPost, publishReply } = await createThread();
		await publishReply();
		await moderator.post(`/posts/${threadId}/follow`);
		await publishReply();
		await publishReply((await publishPost(author)).id);

		assert.equal(await collectMessageCount(moderator), 1);
		assert.equal(await collectMessageCount(author), 2);
	});

	it('only fills the Inbox while replyNotify is off', async () => {
		const { author, publishReply } = await createThread();
		for (const replyNotify of [false, true]) {
			await author.patch('/me', { replyNotify });
			await publishReply();
			assert.equal(await collectMessageCount(author), Number(replyNotify));
		}
		assert.equal((await getAllItems(author, '/notifications')).length, 2);
	});
});

describe('collectPushMessages', () => {
	it('gives a message once to each session that began before it', async () => {
		const { author, publishReply } = await createThread();
		const earlierSession = await server.signIn({ email: author.email });
		await publishReply();
		server.clock.advanceTime(1);
		const laterSession = await server.signIn({ email: author.email });

		const counts = await Promise.all([author, author, author].map(collectMessageCount));
		assert.deepEqual(counts.sort(), [0, 0, 1]);
		assert.equal(await collectMessageCount(earlierSession), 1);
		assert.equal(await collectMessageCount(laterSession), 0);
	});

	it('skips a message whose Inbox item is read', async () => {
		const { author, publishReply } = await createThread();
		await publishReply();
		await author.post('/notifications/read');
		assert.equal(await collectMessageCount(author), 0);
	});

	it('skips a message that is a day old, which is then deleted', async () => {
		const { author, publishReply } = await createThread();
		const otherSession = await server.signIn({ email: author.email });
		await publishReply();

		server.clock.advanceTime(DAY_MS - 1);
		await deleteExpiredPushRows(server);
		assert.equal(await collectMessageCount(author), 1);
		server.clock.advanceTime(1);
		assert.equal(await collectMessageCount(otherSession), 0);
		await deleteExpiredPushRows(server);
		assert.equal(await server.database.$count(pushMessages), 0);
		assert.equal(await server.database.$count(pushThrottles), 0);
	});
});

describe('PushGateway', () => {
	it('gives each recipient of simultaneous sends their own message', async () => {
		const members = [await server.signIn(), await server.signIn(), await server.signIn()];
		const titles = ['First', 'Second', 'First'];
		await Promise.all(
			members.map(({ user }, index) => server.pushGateway.send(user.id, titles[index], 'Text')),
		);

		const messages = (await Promise.all(members.map(collectMessages))).flat();
		const receivedTitles = messages.map(({ title }) => title);
		assert.deepEqual(receivedTitles, titles);
	});

	it("keeps a session's latest token until sign-out", async () => {
		const member = await server.signIn();
		const getTokens = () => server.database.select({ token: pushTokens.token }).from(pushTokens);
		for (const token of ['first', 'second']) await member.put('/push-token', { token });

		assert.deepEqual(await getTokens(), [{ token: 'second' }]);
		await member.delete('/auth/session');
		assert.deepEqual(await getTokens(), []);
	});
});
