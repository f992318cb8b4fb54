import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { spaces } from '../community/tables.js';
import { grantModerator } from '../moderation/moderatorQueries.js';

/**
 * Creates a space of its own for one test, with a moderator, two members and request helpers.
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

	const addMember = (displayName, profile) =>
		server.signIn({ profile: { displayName, guidelinesAccepted: true, ...profile } });

	async function addModerator(displayName) {
		const member = await addMember(displayName);
		await grantModerator(server.database, { userId: member.user.id, spaceIds: [spaceId] });
		return member;
	}

	const sendPost = (member, fields) =>
		member.post('/posts', { spaceId, body: 'Some text', anonymous: false, ...fields });

	async function publishPost(member, fields) {
		const { status, body } = await sendPost(member, fields);
		assert.equal(status, 201, JSON.stringify(body));
		return body;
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
 * Gets the item ids on the first page of a list.
 *
 * @param {object} client
 * @param {string} path
 * @returns {Promise<string[]>}
 */
export async function getItemIds(client, path) {
	return (await getBody(client, path)).items.map(({ id }) => id);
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
