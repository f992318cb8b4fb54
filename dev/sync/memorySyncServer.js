import { randomUUID } from 'node:crypto';
import {
	MAX_PUSH_BYTES,
	MAX_PUSH_RECORD_COUNT,
	formatIssues,
	parseRecord,
	pushRequestSchema,
} from '@fernshade/core/schemas';

const CURSOR_PATTERN = /^(?<epoch>[\da-f-]{36}):(?<revision>\d+)$/;

function createErrorResponse(status, code, message) {
	return { status, body: { error: { code, message } } };
}

/**
 * Creates a stand-in for `POST /sync/push` and `GET /sync/pull` that keeps its records in memory.
 * `createBackup` returns a function that restores the backup and rotates the epoch.
 *
 * @param {{ pageSize?: number, maxRecordCount?: number }} [limits] - Per pull and per account.
 * @returns {{ createAccount: () => string, createBackup: () => () => void,
 *   request: (method: string, path: string, options: { token?: string, body?: unknown }) =>
 *   Promise<{ status: number, body: object }> }} `createAccount` returns a session token.
 */
export function createMemorySyncServer({ pageSize = 1000, maxRecordCount = 500_000 } = {}) {
	let epoch = randomUUID();
	const accountsByToken = new Map();

	function storeRecord(account, input) {
		const { data: record, error } = parseRecord(input);
		if (error) {
			const rejection = { code: 'invalid_record', message: formatIssues(error.issues) };
			return { id: input?.id ?? null, status: 'rejected', error: rejection };
		}

		const { id } = record;
		const stored = account.rows.get(id)?.record;
		if (stored && stored.updatedAt >= record.updatedAt) {
			return { id, status: 'stale', record: stored };
		}
		if (!stored && account.rows.size >= maxRecordCount) {
			const message = `An account holds at most ${maxRecordCount} records`;
			return { id, status: 'rejected', error: { code: 'account_full', message } };
		}
		account.revision += 1;
		account.rows.set(id, { record, revision: account.revision });
		return { id, status: 'applied' };
	}

	function handlePush(account, body) {
		if (!pushRequestSchema.safeParse(body).success) {
			return createErrorResponse(400, 'invalid_request', 'records must be an array');
		}
		const byteCount = Buffer.byteLength(JSON.stringify(body));
		if (body.records.length > MAX_PUSH_RECORD_COUNT || byteCount > MAX_PUSH_BYTES) {
			return createErrorResponse(413, 'payload_too_large', 'The push exceeds its size limit');
		}
		const results = body.records.map((input) => storeRecord(account, input));
		return { status: 200, body: { results } };
	}

	function handlePull(account, since) {
		const cursor = CURSOR_PATTERN.exec(since || `${epoch}:0`)?.groups;
		if (!cursor) return createErrorResponse(400, 'invalid_request', 'since is not a cursor');
		if (cursor.epoch !== epoch) {
			return createErrorResponse(409, 'epoch_changed', 'since belongs to an earlier epoch');
		}

		const rows = [...account.rows.values()]
			.filter((row) => row.revision > Number(cursor.revision))
			.sort((first, second) => first.revision - second.revision);
		const page = rows.slice(0, pageSize);
		const body = {
			records: page.map((row) => row.record),
			cursor: `${epoch}:${page.at(-1)?.revision ?? cursor.revision}`,
			hasMore: rows.length > page.length,
			remainingCount: rows.length - page.length,
		};
		return { status: 200, body };
	}

	async function request(method, path, { token, body }) {
		const account = accountsByToken.get(token);
		if (!account) return createErrorResponse(401, 'unauthorized', 'The token is not valid');

		const [pathname, query] = path.split('?');
		if (method === 'POST' && pathname === '/sync/push') return handlePush(account, body);
		if (method === 'GET' && pathname === '/sync/pull') {
			return handlePull(account, new URLSearchParams(query).get('since'));
		}
		return createErrorResponse(404, 'not_found', 'No such route');
	}

	function createAccount() {
		const token = randomUUID();
		accountsByToken.set(token, { revision: 0, rows: new Map() });
		return token;
	}

	function createBackup() {
		const backup = structuredClone(accountsByToken);
		return () => {
			accountsByToken.clear();
			for (const [token, account] of structuredClone(backup)) accountsByToken.set(token, account);
			epoch = randomUUID();
		};
	}

	return { request, createAccount, createBackup };
}
