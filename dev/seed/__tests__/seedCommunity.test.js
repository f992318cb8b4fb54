import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createEmptyDatabase, createTestClient, getBody } from '@fernshade/server/testing/index.js';
import { startDevServer } from '../../server/startDevServer.js';
import { seedCommunity } from '../seedCommunity.js';
import { seedMember } from '../seedMember.js';
import { TEST_LOGINS } from '../testLogins.js';

describe('seedCommunity', () => {
	let testDatabase;
	let server;

	async function signIn(options) {
		const { body: member } = await createTestClient(server.url).post('/dev/members', options);
		return { ...member, ...createTestClient(server.url, member) };
	}

	before(async () => {
		testDatabase = await createEmptyDatabase();
		server = await startDevServer({ databaseUrl: testDatabase.databaseUrl });
		for (const { email, profile } of TEST_LOGINS) {
			await seedMember(server.services, { email, profile });
		}
		await seedCommunity(server.services);
	});
	after(() => server.close().then(testDatabase.drop));

	it('fills every space, and the Inbox and saved posts of the one-year login', async () => {
		const member = await signIn({ email: 'year@fernshade.test' });
		const { items: spaces } = await getBody(member, '/spaces');
		assert.equal(spaces.length, 6);
		for (const space of spaces) {
			assert.deepEqual(space.moderatorNames, ['Rowan']);
			assert.ok(space.threadCount > 0, space.name);
		}
		assert.equal((await getBody(member, '/notifications')).unreadCount, 5);
		assert.equal((await getBody(member, '/saved')).items.length, 3);
	});

	it('leaves open reports and a hidden post for a new moderator', async () => {
		const moderator = await signIn({ isModerator: true });
		assert.deepEqual(moderator.user, await getBody(moderator, '/me'));
		assert.equal((await getBody(moderator, '/moderation/reports')).totalCount, 2);
		assert.equal((await getBody(moderator, '/moderation/hidden')).items.length, 1);
	});

	it('sends no push itself, while a later reply is both recorded and delivered', async () => {
		const member = await signIn({ email: 'year@fernshade.test' });
		const replier = await signIn({ email: 'jonas@fernshade.test' });
		const { posts } = await getBody(member, '/me/export');
		const { id: parentId, spaceId } = posts.find((post) => post.parentId === null);
		await replier.post('/posts', { spaceId, parentId, body: 'A fan', anonymous: false });

		for (const path of [`/dev/pushes?userId=${member.user.id}`, '/push-messages']) {
			const { items } = await getBody(member, path);
			assert.deepEqual(
				items.map(({ data }) => data.threadId),
				[parentId],
			);
		}
	});
});
