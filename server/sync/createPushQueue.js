import { MAX_PUSH_RECORD_COUNT } from '@fernshade/core/schemas';

function takeBatch(queue) {
	let recordCount = 0;
	const overflowIndex = queue.findIndex(({ records }, index) => {
		recordCount += records.length;
		return index > 0 && recordCount > MAX_PUSH_RECORD_COUNT;
	});
	return queue.splice(0, overflowIndex === -1 ? queue.length : overflowIndex);
}

/**
 * Wraps `writeRecords` so that each user has one write in flight, and the pushes that arrive
 * meanwhile commit together. Otherwise each would hold a connection while waiting for the row lock.
 *
 * @param {(userId: string, records: unknown[]) => Promise<object[]>} writeRecords - Returns one
 *   result per record.
 * @returns {(userId: string, records: unknown[]) => Promise<object[]>} Resolves after the commit.
 */
export function createPushQueue(writeRecords) {
	const queuesByUserId = new Map();

	async function drainQueue(userId, queue) {
		queuesByUserId.set(userId, queue);
		while (queue.length > 0) {
			const batch = takeBatch(queue);
			const batchRecords = batch.flatMap(({ records }) => records);
			try {
				const results = await writeRecords(userId, batchRecords);
				for (const { records, resolve } of batch) resolve(results.splice(0, records.length));
			} catch (error) {
				for (const { reject } of batch) reject(error);
			}
		}
		queuesByUserId.delete(userId);
	}

	return (userId, records) =>
		new Promise((resolve, reject) => {
			const entry = { records, resolve, reject };
			if (queuesByUserId.has(userId)) queuesByUserId.get(userId).push(entry);
			else drainQueue(userId, [entry]);
		});
}
