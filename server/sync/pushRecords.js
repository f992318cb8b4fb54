import { formatIssues, parseRecord } from '@fernshade/core/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import { computeRecordKey, decryptRecord, encryptRecord } from './recordCipher.js';
import { trackingRecords } from './tables.js';
import { MAX_ACCOUNT_RECORD_COUNT, upsertRows } from './upsertRows.js';

const ACCOUNT_FULL_ERROR = {
	code: 'account_full',
	message: `The account holds the maximum of ${MAX_ACCOUNT_RECORD_COUNT} records`,
};

function selectLatestVersions(records) {
	const latestById = new Map();
	for (const record of records) {
		const latest = latestById.get(record.id);
		if (!latest || record.updatedAt > latest.updatedAt) latestById.set(record.id, record);
	}
	return [...latestById.values()];
}

async function applyRecords({ database, keyring }, userId, records) {
	if (records.length === 0) return new Set();
	const rows = records.map((record) => encryptRecord(keyring, userId, record));
	const writtenIndexes = await upsertRows(database, userId, rows);
	return new Set(writtenIndexes.map((index) => records[index]));
}

async function loadStoredRecords({ database, keyring }, userId, records) {
	if (records.length === 0) return new Map();
	const recordKeys = records.map(({ id }) => computeRecordKey(keyring, userId, id));
	const rows = await database
		.select({ recordKey: trackingRecords.recordKey, payload: trackingRecords.payload })
		.from(trackingRecords)
		.where(and(eq(trackingRecords.userId, userId), inArray(trackingRecords.recordKey, recordKeys)));
	return new Map(
		rows.map((row) => decryptRecord(keyring, row)).map((record) => [record.id, record]),
	);
}

/**
 * Stores a member's records atomically; the later `updatedAt` wins, and the stored version wins a
 * tie. An invalid record is rejected alone. Of several versions of one id, only the latest applies.
 *
 * @param {{ database: object, keyring: object }} services
 * @param {string} userId
 * @param {unknown[]} inputs
 * @returns {Promise<{ id: string | null, status: string, record?: object, error?: object }[]>} One
 *   result per input, in order.
 */
export async function pushRecords(services, userId, inputs) {
	const parseResults = inputs.map(parseRecord);
	const validRecords = parseResults.filter(({ success }) => success).map(({ data }) => data);
	const appliedRecords = await applyRecords(services, userId, selectLatestVersions(validRecords));
	const unappliedRecords = validRecords.filter((record) => !appliedRecords.has(record));
	const storedById = await loadStoredRecords(services, userId, unappliedRecords);

	return parseResults.map(({ success, data: record, error }, index) => {
		const id = typeof inputs[index]?.id === 'string' ? inputs[index].id : null;
		if (!success) {
			return {
				id,
				status: 'rejected',
				error: { code: 'invalid_record', message: formatIssues(error.issues) },
			};
		}
		if (appliedRecords.has(record)) return { id, status: 'applied' };
		const storedRecord = storedById.get(record.id);
		return storedRecord && storedRecord.updatedAt >= record.updatedAt
			? { id, status: 'stale', record: storedRecord }
			: { id, status: 'rejected', error: ACCOUNT_FULL_ERROR };
	});
}
