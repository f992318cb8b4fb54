import { MAX_PUSH_BYTES, MAX_PUSH_RECORD_COUNT } from '@fernshade/core/schemas';
import { applyPushResults, listQueuedRecords } from '@/database/syncRepository';

const EMPTY_REQUEST_BYTES = JSON.stringify({ records: [] }).length;

/** Returns the longest prefix of `records`, at least one, whose request fits `MAX_PUSH_BYTES`. */
function limitBatchBytes(records) {
	const encoder = new TextEncoder();
	let byteCount = EMPTY_REQUEST_BYTES;
	const overflowIndex = records.findIndex((record) => {
		byteCount += encoder.encode(`${JSON.stringify(record)},`).length;
		return byteCount > MAX_PUSH_BYTES;
	});
	return overflowIndex === -1 ? records : records.slice(0, Math.max(overflowIndex, 1));
}

async function sendBatch(syncApi, records) {
	try {
		return (await syncApi.pushRecords(records)).results;
	} catch (error) {
		// A reverse proxy may have a lower body limit than the server.
		if (error.status !== 413) throw error;
		if (records.length === 1) {
			return [{ status: 'rejected', error: { code: 'too_large', message: error.message } }];
		}
		const middleIndex = Math.ceil(records.length / 2);
		return [
			...(await sendBatch(syncApi, records.slice(0, middleIndex))),
			...(await sendBatch(syncApi, records.slice(middleIndex))),
		];
	}
}

/**
 * Pushes each queued record once, in batches limited by record count and by bytes.
 *
 * @param {import('./syncRun').SyncRun} run
 * @param {{ includeRejected: boolean }} options - Whether rejected records are sent again.
 * @returns {Promise<void>}
 */
export async function pushQueue(run, { includeRejected }) {
	const readBatch = async (afterId) => {
		const options = { afterId, includeRejected, limit: MAX_PUSH_RECORD_COUNT };
		return limitBatchBytes(await run.read((reader) => listQueuedRecords(reader, options)));
	};

	let batch = await readBatch('');
	while (batch.length > 0) {
		await run.refreshStatus();
		const results = await sendBatch(run.syncApi, batch);
		await run.commit((transaction) => applyPushResults(transaction, batch, results));
		batch = await readBatch(batch.at(-1).id);
	}
}
