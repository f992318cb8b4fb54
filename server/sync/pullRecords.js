import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HttpError } from '../http/HttpError.js';
import { formatCursor } from './cursor.js';
import { decryptRecord } from './recordCipher.js';
import { syncEpochs, trackingRecords } from './tables.js';

const MAX_PAGE_RECORD_COUNT = 1000;
// Bounds memory when records carry long notes. It exceeds the largest valid record many times over.
const MAX_PAGE_BYTES = 2_000_000;

function matchRecordsAfter(userId, revision) {
	return and(eq(trackingRecords.userId, userId), gt(trackingRecords.revision, revision));
}

function selectPage(database, userId, sinceRevision) {
	const { recordKey, payload, revision } = trackingRecords;
	const totalBytes = sql`sum(octet_length(${payload})) over (order by ${revision})`.as(
		'total_bytes',
	);
	const page = database
		.select({ recordKey, payload, revision, totalBytes })
		.from(trackingRecords)
		.where(matchRecordsAfter(userId, sinceRevision))
		.orderBy(revision)
		.limit(MAX_PAGE_RECORD_COUNT)
		.as('page');
	return database
		.select()
		.from(page)
		.where(lte(page.totalBytes, MAX_PAGE_BYTES))
		.orderBy(page.revision);
}

/**
 * Reads the next page of a member's records, in the order in which they were stored.
 *
 * @param {{ database: object, keyring: object }} services
 * @param {{ id: string, syncRevision: number }} user - Read during this request.
 * @param {{ epoch: string, revision: number } | null} since - Null starts from the beginning.
 * @returns {Promise<{ records: object[], cursor: string, hasMore: boolean, remainingCount: number }>}
 * @throws {HttpError} 409 `epoch_changed`.
 */
export async function pullRecords({ database, keyring }, user, since) {
	const [{ epoch }] = await database.select().from(syncEpochs);
	// A cursor ahead of the account also proves a restore, even before the epoch is rotated.
	if (since && (since.epoch !== epoch || since.revision > user.syncRevision)) {
		throw new HttpError(409, 'epoch_changed', 'since predates a restore; pull from the beginning');
	}

	const sinceRevision = since?.revision ?? 0;
	const isUpToDate = sinceRevision === user.syncRevision;
	const rows = isUpToDate ? [] : await selectPage(database, user.id, sinceRevision);
	const revision = rows.at(-1)?.revision ?? sinceRevision;
	const remainingCount =
		revision < user.syncRevision
			? await database.$count(trackingRecords, matchRecordsAfter(user.id, revision))
			: 0;

	return {
		records: rows.map((row) => decryptRecord(keyring, row)),
		cursor: formatCursor({ epoch, revision }),
		hasMore: remainingCount > 0,
		remainingCount,
	};
}
