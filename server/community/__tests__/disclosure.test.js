import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createModerationRouter } from '../../moderation/routes.js';
import { createNotificationRouter } from '../../notifications/routes.js';
import {
	createTestCommunity,
	getBody,
	startTestServer,
	waitForEvent,
} from '../../testing/index.js';
import { createCommunityRouter } from '../routes.js';

const server = await startTestServer();
after(() => server.close());

// Read from the routers, so that a new route is covered without a change here.
const ROUTES = [createCommunityRouter, createModerationRouter, createNotificationRouter]
	.flatMap((createRouter) => createRouter(server).stack)
	.map(({ route }) => ({ method: Object.keys(route.methods)[0].toUpperCase(), path: route.path }))
	.concat({ method: 'GET', path: '/me/export' });
const READ_ROUTES = ROUTES.filter(({ method }) => method === 'GET');
const WRITE_ROUTES = ROUTES.filter(({ method }) => method !== 'GET');

function createRequestBody({ method, path }, { id, spaceId }) {
	return {
		'POST /posts': { id, spaceId, body: 'Probe', anonymous: false },
		'PATCH /posts/:postId': { body: 'Probe' },
		'POST /posts/:postId/report': { reason: 'other' },
		'POST /moderation/posts/:postId/suspend': { days: 7 },
		'PUT /push-token': { token: 'device' },
	}[`${method} ${path}`];
}

/** Calls every route on `post`, and every read route again after each accepted write. */
async function collectResponses(viewer, post) {
	const responses = [];
	async function callRoute(route) {
		const path = route.path.replace(':spaceId', post.spaceId).replace(/:\w+/, post.id);
		const response = await viewer.request(route.method, path, createRequestBody(route, post));
		assert.ok(response.status < 500 && response.status !== 400, `${path}: ${response.status}`);
		responses.push([...response.headers], response.body);
		return response;
	}
	for (const route of WRITE_ROUTES) {
		const { status } = await callRoute(route);
		if (status < 300) await Promise.all(READ_ROUTES.map(callRoute));
	}
	return responses;
}

async function publishFollowedThread({ publishPost }, { author, followers, fields }) {
	const thread = await publishPost(author, fields);
	await Promise.all(followers.map((member) => member.post(`/posts/${thread.id}/follow`)));
	const sockets = await Promise.all(followers.map((member) => member.connectSocket()));

	async function publishReply(member, replyFields) {
		const pushes = sockets.map((socket) => waitForEvent(socket, 'push'));
		const reply = await publishPost(member, { ...replyFields, parentId: thread.id });
		await Promise.all(pushes);
		return { reply, events: sockets.flatMap((socket) => socket.receivedEvents) };
	}
	return { thread, publishReply };
}

describe('an anonymous post', () => {
	it("gives a reader and a moderator neither its author's id nor name", async () => {
		const community = await createTestCommunity(server);
		const { author, reader, moderator } = community;
		const followers = [reader, moderator];
		const fields = { anonymous: true, body: 'Anonymous text' };
		const { thread, publishReply } = await publishFollowedThread(community, {
			author,
			followers,
			fields,
		});
		const { reply, events } = await publishReply(author, fields);

		const output = [events];
		for (const viewer of followers) {
			for (const post of [reply, thread]) output.push(await collectResponses(viewer, post));
		}
		const text = JSON.stringify(output);
		assert.equal(events.length, 4);
		for (const key of ['"body":', '"excerpt":', '"threadExcerpt":', '"reportedBodies":[']) {
			assert.ok(text.includes(`${key}"Anonymous text"`), key);
		}
		for (const identifier of [author.user.id, author.user.displayName, author.email]) {
			assert.ok(!text.includes(identifier), identifier);
		}
	});

	it('has no badge, and looks the same whoever wrote it', async () => {
		const { author, reader, moderator, publishPost, feedPath } = await createTestCommunity(server);
		await publishPost(author, { anonymous: true });
		await publishPost(moderator, { anonymous: true });
		await publishPost(moderator);

		const { items } = await getBody(reader, feedPath);
		const [namedPost, ...anonymousPosts] = items.map(({ id, threadId, ...fields }) => fields);
		assert.equal(namedPost.author.isModerator, true);
		assert.deepEqual(anonymousPosts[0], anonymousPosts[1]);
		assert.deepEqual(anonymousPosts[0].author, {
			type: 'anonymous',
			displayName: 'Anonymous member',
			isModerator: false,
		});
	});

	it("changes nothing about its author's named posts or space when it leads to a suspension", async () => {
		const { moderator, addModerator, publishPost, feedPath } = await createTestCommunity(server);
		const author = await addModerator('Bo');
		await publishPost(author);
		const { id } = await publishPost(author, { anonymous: true });

		const expectedFeed = await getBody(moderator, feedPath);
		await moderator.post(`/moderation/posts/${id}/suspend`, { days: 30 });
		assert.notEqual((await getBody(author, '/me')).suspendedUntil, null);
		assert.deepEqual(await getBody(moderator, feedPath), expectedFeed);
	});

	it('does not change when its author deletes their account', async () => {
		const { author, moderator, publishPost, feedPath } = await createTestCommunity(server);
		const { id: parentId } = await publishPost(moderator);
		const { id } = await publishPost(author, { parentId, anonymous: true });
		await publishPost(author, { parentId, anonymous: true });
		await moderator.post(`/posts/${id}/report`, { reason: 'spam' });
		await moderator.post(`/posts/${id}/block`);
		await author.post(`/posts/${parentId}/report`, { reason: 'other' });
		const paths = [feedPath, `/posts/${id}`, '/blocks', '/notifications', '/moderation/reports'];
		const readViews = () => Promise.all(paths.map((path) => getBody(moderator, path)));

		const expectedViews = await readViews();
		await author.delete('/me', { confirmation: 'DELETE', shouldDeletePostBodies: false });
		assert.equal((await author.get('/me')).status, 401);
		assert.deepEqual(await readViews(), expectedViews);
		const response = await moderator.post(`/moderation/posts/${id}/suspend`, { days: 7 });
		assert.equal(response.status, 204);
	});
});

describe('the text of a hidden post', () => {
	it("leaves the server only for its space's moderators and its author's export", async () => {
		const community = await createTestCommunity(server);
		const { author, reader, moderator, publishPost, sendPost } = community;
		const followers = [reader, (await createTestCommunity(server)).moderator];
		const fields = { body: 'Hidden text' };
		const { thread, publishReply } = await publishFollowedThread(community, {
			author,
			followers,
			fields,
		});
		const { reply } = await publishReply(author, fields);
		await publishPost(moderator, { parentId: thread.id });
		for (const { id } of [reply, thread]) {
			await reader.post(`/posts/${id}/report`, { reason: 'harmful' });
			await moderator.post(`/moderation/posts/${id}/hide`);
		}

		const output = [
			await getBody(author, `/posts/${thread.id}`),
			await sendPost(author, { id: thread.id }),
		];
		for (const viewer of followers) {
			for (const post of [reply, thread]) output.push(await collectResponses(viewer, post));
		}
		assert.match(JSON.stringify(output), /"state":"hidden"/);
		assert.ok(!JSON.stringify(output).includes(fields.body));

		const hiddenItems = (await getBody(moderator, '/moderation/hidden')).items;
		const exportedPosts = (await getBody(author, '/me/export')).posts;
		assert.deepEqual(
			[...hiddenItems.map(({ post }) => post), ...exportedPosts].map(({ body }) => body),
			Array(4).fill(fields.body),
		);
	});
});
