import { processIncrementally, runToCompletion } from '../progress/index.js';
import { createTrackingLog, LOG_KEYS } from '../records/index.js';
import { listExportRecords } from './exportRecords.js';

export const LOG_FORMAT = 'fernshade-log';
export const LOG_VERSION = 1;

const formatArray = (lines) => (lines.length === 0 ? '[]' : `[\n\t\t${lines.join(',\n\t\t')}\n\t]`);

/**
 * Creates the incremental form of `serializeLogJson`.
 *
 * @param {Record<string, object[]>} trackingLog
 * @param {{ now: string, account?: object }} options
 * @returns {import('../progress/index.js').IncrementalTask<string>}
 */
export function* createJsonExportTask(trackingLog, { now, account }) {
	const linesByLogKey = createTrackingLog();
	yield* processIncrementally(listExportRecords(trackingLog, { now }), ({ type, ...record }) => {
		linesByLogKey[LOG_KEYS[type]].push(JSON.stringify(record));
	});

	const header = { format: LOG_FORMAT, version: LOG_VERSION, exportedAt: now, account };
	const members = [
		JSON.stringify(header, null, '\t').slice('{\n'.length, -'\n}'.length),
		...Object.entries(linesByLogKey).map(([key, lines]) => `\t"${key}": ${formatArray(lines)}`),
	];
	// With U+FFFD escaped, an unescaped one shows that the file was saved in another encoding.
	return `{\n${members.join(',\n')}\n}\n`.replace(/\uFFFD/g, '\\ufffd');
}

/**
 * Serializes the live records of a log as a versioned JSON document, one record per line.
 *
 * @param {Record<string, object[]>} trackingLog
 * @param {{ now: string, account?: object }} options - `account` is included as it is.
 * @returns {string}
 */
export function serializeLogJson(trackingLog, options) {
	return runToCompletion(createJsonExportTask(trackingLog, options));
}
