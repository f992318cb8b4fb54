import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPushQueue } from '../createPushQueue.js';

async function echoRecords(userId, records) {
	if (records.includes('failing')) throw new Error('Write failed');
	return records.map((record) => `${userId}${record}`);
}

describe('createPushQueue', () => {
	it("combines one user's waiting pushes and gives each its own results", async ({ mock }) => {
		const writeRecords = mock.fn(echoRecords);
		const enqueuePush = createPushQueue(writeRecords);
		const results = await Promise.all([
			enqueuePush('a', [1]),
			enqueuePush('a', [2, 3]),
			enqueuePush('b', [4]),
			enqueuePush('a', []),
			enqueuePush('a', [5]),
		]);
		assert.deepEqual(results, [['a1'], ['a2', 'a3'], ['b4'], [], ['a5']]);
		assert.deepEqual(
			writeRecords.mock.calls.map((call) => call.arguments[1]),
			[[1], [4], [2, 3, 5]],
		);
	});

	it('combines at most 500 records, and never splits a push', async ({ mock }) => {
		const writeRecords = mock.fn(echoRecords);
		const enqueuePush = createPushQueue(writeRecords);
		await Promise.all(
			[1, 300, 200, 1, 500].map((length) => enqueuePush('a', Array.from({ length }))),
		);
		assert.deepEqual(
			writeRecords.mock.calls.map((call) => call.arguments[1].length),
			[1, 500, 1, 500],
		);
	});

	it('reports a failed write and continues with the next', async () => {
		const enqueuePush = createPushQueue(echoRecords);
		const [failedPush, nextPush] = [enqueuePush('a', ['failing']), enqueuePush('a', [1])];
		await assert.rejects(failedPush, /Write failed/);
		assert.deepEqual(await nextPush, ['a1']);
	});
});
