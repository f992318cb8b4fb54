import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
	createTestClient,
	createTestCommunity,
	getAllItems,
	getItemIds,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { startServerProcess } from '../../testing/startServerProcess.js';
import { startSmtpServer } from '../../testing/startSmtpServer.js';

// The processes use the system clock, by which the sessions of a test clock would have expired.
const setupServer = await startTestServer({ clock: { now: Date.now } });
const smtpServer = await startSmtpServer();
const variables = { DATABASE_URL: setupServer.databaseUrl, SMTP_URL: smtpServer.smtpUrl };
const processes = await Promise.all([startServerProcess(variables), startServerProcess(variables)]);

after(async () => {
	for (const { child } of processes) child.kill();
	await Promise.all(processes.map(({ exit }) => exit));
	await Promise.all([setupServer.close(), smtpServer.close()]);
});

const createClients = (member) => processes.map(({ url }) => createTestClient(url, member));

describe('two server processes on one database', () => {
	it('deliver a reply that one receives to a socket on the other', async () => {
		const { author, reader, publishPost } = await createTestCommunity(setupServer);
		const thread = await publishPost(author);
		const socket = await createClients(author)[0].connectSocket();
		const events = Promise.all([waitForEvent(socket, 'reply'), waitForEvent(socket, 'push')]);
		const reply = await publishPost(createClients(reader)[1], { parentId: thread.id });

		const [notification, message] = await events;
		assert.equal(notification.replyId, reply.id);
		assert.deepEqual([notification], await getAllItems(author, '/notifications'));
		assert.deepEqual([message], await getAllItems(author, '/push-messages'));
	});

	it('send one push for simultaneous replies, and one Inbox item for each', async () => {
		const { author, addMember, publishPost } = await createTestCommunity(setupServer);
		const { id: parentId } = await publishPost(author);
		const repliers = await Promise.all(Array.from({ length: 8 }, () => addMember('Bo')));
		const replies = await Promise.all(
			repliers.map((member, index) => publishPost(createClients(member)[index % 2], { parentId })),
		);

		const notifiedIds = await getItemIds(author, '/notifications');
		assert.deepEqual(notifiedIds.sort(), replies.map(({ id }) => id).sort());
		assert.equal((await getAllItems(author, '/push-messages')).length, 1);
	});
});
