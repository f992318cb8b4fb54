import { createAccountDeletedError } from '../auth/authErrors.js';

export const MAX_ACCOUNT_RECORD_COUNT = 500_000;

// One statement is one transaction and one round trip, so the lock on the user's row is never held
// across the network. That lock makes a user's revisions commit in order, which pull relies on.
// FOR UPDATE, ON CONFLICT and UPDATE all act on the latest committed row, not on the snapshot.
const UPSERT_STATEMENT = `
	with account as (
		select sync_revision, record_count from users where id = $1 for no key update
	),
	incoming as (
		select input.*, stored.record_key is null as is_new
		from rows from (
			json_to_recordset($2) as (record_key bytea, updated_at timestamptz, byte_offset int, byte_count int)
		) with ordinality as input
		left join lateral (
			select record_key from tracking_records
			where record_key = input.record_key limit 1
		) as stored on true
	),
	numbered as (
		select *, count(*) filter (where is_new) over (order by ordinality) as new_count from incoming
	),
	written as (
		insert into tracking_records (user_id, record_key, revision, updated_at, payload)
		select $1, record_key, sync_revision + ordinality, updated_at,
			substr($3::bytea, byte_offset + 1, byte_count)
		from numbered, account
		where not is_new or record_count + new_count <= ${MAX_ACCOUNT_RECORD_COUNT}
		on conflict (record_key, user_id) do update
		set revision = excluded.revision, updated_at = excluded.updated_at, payload = excluded.payload
		where excluded.updated_at > tracking_records.updated_at
		returning revision, xmax = 0 as is_inserted
	),
	counted as (
		update users
		set sync_revision = (select max(revision) from written),
			record_count = record_count + (select count(*) from written where is_inserted)
		where id = $1 and exists (select from written)
	)
	select array(select (revision - sync_revision - 1)::int from written) as indexes from account`;

/**
 * Writes each row that is new or has a later `updatedAt` than the stored one. New rows past the
 * account's limit are skipped.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @param {string} userId
 * @param {{ recordKey: Buffer, updatedAt: string, payload: Buffer }[]} rows - With distinct keys.
 * @returns {Promise<number[]>} The indexes in `rows` that were written.
 * @throws {HttpError} 401 `account_deleted` if the user was deleted concurrently.
 */
export async function upsertRows(database, userId, rows) {
	const input = [];
	let byteOffset = 0;
	for (const { recordKey, updatedAt, payload } of rows) {
		input.push({
			record_key: `\\x${recordKey.toString('hex')}`,
			updated_at: updatedAt,
			byte_offset: byteOffset,
			byte_count: payload.length,
		});
		byteOffset += payload.length;
	}
	const result = await database.$client.query({
		name: 'upsert_tracking_records',
		text: UPSERT_STATEMENT,
		// Unlike array parameters, JSON lets PostgreSQL reuse one plan for every row count.
		// The payloads travel beside it as one binary value, which keeps them off the JavaScript heap.
		values: [userId, JSON.stringify(input), Buffer.concat(rows.map(({ payload }) => payload))],
	});
	if (result.rowCount === 0) throw createAccountDeletedError();
	return result.rows[0].indexes;
}
