import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { HOUR_MS } from '@fernshade/core/time';
import { MetarFileError } from './MetarFileError.js';
import { parseMetarCsv } from './parseMetarCsv.js';
import { getRetentionTimes, RETENTION_MONTH_COUNT } from './retention.js';
import { storeReadings } from './storeReadings.js';

export const MAX_FILE_BYTES = 32_000_000;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
// Stations issue a report some minutes ahead of its nominal time.
const FUTURE_TOLERANCE_MS = HOUR_MS;

const createSizeError = () =>
	new MetarFileError('file_too_large', `The content exceeds ${MAX_FILE_BYTES} bytes`);

async function readText(byteStream) {
	const chunks = [];
	let byteCount = 0;
	for await (const chunk of byteStream) {
		byteCount += chunk.length;
		if (byteCount > MAX_FILE_BYTES) throw createSizeError();
		chunks.push(chunk);
	}
	const bytes = Buffer.concat(chunks);
	if (!bytes.subarray(0, 2).equals(GZIP_SIGNATURE)) return bytes.toString();
	try {
		return (await promisify(gunzip)(bytes, { maxOutputLength: MAX_FILE_BYTES })).toString();
	} catch (cause) {
		if (cause.code === 'ERR_BUFFER_TOO_LARGE') throw createSizeError();
		throw new MetarFileError('invalid_gzip', `Invalid gzip data: ${cause.message}`, { cause });
	}
}

function checkObservationTime(row, nowMs) {
	const { lineNumber, reading } = row;
	const skipRow = (reason) => ({ lineNumber, reason, value: reading.observedAt.toISOString() });
	if (reading?.observedAt > nowMs + FUTURE_TOLERANCE_MS) return skipRow('observed in the future');
	if (reading?.observedAt < getRetentionTimes(nowMs).expiryTime)
		return skipRow(`older than ${RETENTION_MONTH_COUNT} months`);
	return row;
}

function groupSkippedRows(rows) {
	const groupsByReason = new Map();
	for (const row of rows.filter(({ reason }) => reason)) {
		const group = groupsByReason.get(row.reason) ?? { ...row, rowCount: 0 };
		group.rowCount += 1;
		groupsByReason.set(row.reason, group);
	}
	return [...groupsByReason.values()];
}

/**
 * Loads a METAR cache CSV, plain or gzip-compressed.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @param {AsyncIterable<Uint8Array>} byteStream
 * @returns {Promise<{ loadedCount: number, skippedCount: number,
 *   skippedGroups: { reason: string, rowCount: number, lineNumber?: number, value?: string }[] }>}
 *   A group's `lineNumber` and `value` are those of its first row.
 * @throws {MetarFileError} If the content is too large, corrupt or of another format.
 */
export async function importMetarFile(services, byteStream) {
	const text = await readText(byteStream);
	const nowMs = services.clock.now();
	const rows = parseMetarCsv(text).map((row) => checkObservationTime(row, nowMs));
	const readings = rows.flatMap(({ reading }) => reading ?? []);
	const loadedCount = await storeReadings(services, readings);

	const skippedGroups = groupSkippedRows(rows);
	if (loadedCount < readings.length) {
		skippedGroups.push({
			reason: 'already stored or thinned',
			rowCount: readings.length - loadedCount,
		});
	}
	return { loadedCount, skippedCount: rows.length - loadedCount, skippedGroups };
}
