import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { insertPost } from '../community/createPost.js';
import { spaces } from '../community/tables.js';
import { grantModerator } from '../moderation/moderatorQueries.js';

/**
 * Creates a space of its own for one test, with a moderator, two members and request functions.
 *
 * @param {object} server - From `startTestServer`.
 * @returns {Promise<object>}
 */
export async function createTestCommunity(server) {
	const [space] = await server.database
		.insert(spaces)
		.values({ name: `Space ${randomUUID()}`, description: '' })
		.returning();
	const spaceId = space.id;
	const defaultFields = { spaceId, body: 'Some text', anonymous: false };

	const addMember = (displayName, profile) =>
		server.signIn({ profile: { displayName, guidelinesAccepted: true, ...profile } });

	async function addModerator(displayName) {
		const member = await addMember(displayName);
		await grantModerator(server.database, { userId: member.user.id, spaceIds: [spaceId] });
		return member;
	}

	const sendPost = (member, fields) => member.post('/posts', { ...defaultFields, ...fields });

	async function publishPost(member, fields) {
		const { status, body } = await sendPost(member, fields);
		assert.equal(status, 201, JSON.stringify(body));
		return body;
	}

	/** Stores posts without the rate limit, and returns their ids in order. */
	async function insertPosts(member, { count, parentId = null }) {
		const ids = Array.from({ length: count }, () => randomUUID());
		const createdAt = new Date(server.clock.now());
		const values = { ...defaultFields, parentId, authorId: member.user.id, createdAt };
		await server.database.transaction(async (transaction) => {
			for (const id of ids) await insertPost(transaction, { ...values, id });
		});
		return ids;
	}

	return {
		space,
		feedPath: `/spaces/${spaceId}/posts`,
		moderator: await addModerator('Mara'),
		author: await addMember('Aurelio'),
		reader: await addMember('Rosalind'),
		addMember,
		addModerator,
		sendPost,
		publishPost,
		insertPosts,
	};
}

/**
 * Gets the body of a GET request that must succeed.
 *
 * @param {object} client
 * @param {string} path
 * @returns {Promise<object>}
 */
export async function getBody(client, path) {
	const { status, body } = await client.get(path);
	assert.equal(status, 200, `GET ${path}: ${JSON.stringify(body)}`);
	return body;
}

/**
 * Gets the items of every page of a list.
 *
 * @param {object} client
 * @param {string} path
 * @param {string} [cursor]
 * @returns {Promise<object[]>}
 */
export async function getAllItems(client, path, cursor = '') {
	const { items, nextCursor } = await getBody(client, `${path}?cursor=${cursor}`);
	return nextCursor ? [...items, ...(await getAllItems(client, path, nextCursor))] : items;
}

/**
 * Gets the item ids of every page of a list.
 *
 * @param {object} client
 * @param {string} path
 * @returns {Promise<string[]>}
 */
export async function getItemIds(client, path) {
	return (await getAllItems(client, path)).map(({ id }) => id);
}

/**
 * Asserts a response's status and error code.
 *
 * @param {{ status: number, body: object }} response
 * @param {number} expectedStatus
 * @param {string} expectedCode
 */
export function assertErrorResponse({ status, body }, expectedStatus, expectedCode) {
	assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}
