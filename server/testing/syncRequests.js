import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getBody } from './community.js';

/**
 * Creates a valid tracking record with a random id.
 *
 * @param {object} [fields]
 * @returns {object}
 */
export function createTestRecord(fields) {
	return {
		type: 'earlySign',
		id: randomUUID(),
		updatedAt: '2026-03-01T10:00:00.000Z',
		deleted: false,
		at: '2026-03-01T11:00:00.000+01:00',
		signs: ['yawning'],
		note: '',
		...fields,
	};
}

/**
 * Creates `recordCount` valid tracking records that differ only in their ids.
 *
 * @param {number} recordCount
 * @param {object} [fields]
 * @returns {object[]}
 */
export function createTestRecords(recordCount, fields) {
	return Array.from({ length: recordCount }, () => createTestRecord(fields));
}

/**
 * Sends a push that must be answered with 200.
 *
 * @param {object} client
 * @param {unknown[]} records
 * @returns {Promise<object[]>} The results.
 */
export async function sendPush(client, records) {
	const { status, body } = await client.post('/sync/push', { records });
	assert.equal(status, 200, JSON.stringify(body));
	return body.results;
}

/**
 * Pulls every page after `since`.
 *
 * @param {object} client
 * @param {string} [since]
 * @returns {Promise<{ records: object[], cursor: string }>}
 */
export async function pullAllPages(client, since = '') {
	const { records, cursor, hasMore } = await getBody(client, `/sync/pull?since=${since}`);
	if (!hasMore) return { records, cursor };
	const rest = await pullAllPages(client, cursor);
	return { records: [...records, ...rest.records], cursor: rest.cursor };
}
