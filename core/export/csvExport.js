import Papa from 'papaparse';
import { processIncrementally, runToCompletion } from '../progress/index.js';
import { getPeakPainByAttackId } from '../statistics/index.js';
import { createCsvRow, CSV_HEADERS } from './csvColumns.js';
import { listExportRecords } from './exportRecords.js';

// Papa Parse's default pattern misses text of several lines, and leading spaces.
const UNPARSE_CONFIG = { escapeFormulae: /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/ };

const formatLine = (cells) => `${Papa.unparse([cells], UNPARSE_CONFIG)}\r\n`;

/**
 * Creates the incremental form of `serializeLogCsv`.
 *
 * @param {Record<string, object[]>} trackingLog
 * @param {{ now: string }} options
 * @returns {import('../progress/index.js').IncrementalTask<string>}
 */
export function* createCsvExportTask(trackingLog, { now }) {
	const peakPainByAttackId = getPeakPainByAttackId(trackingLog);
	const lines = [Papa.BYTE_ORDER_MARK, formatLine(Object.values(CSV_HEADERS))];
	yield* processIncrementally(listExportRecords(trackingLog, { now }), (record) => {
		lines.push(formatLine(createCsvRow(record, peakPainByAttackId)));
	});
	return lines.join('');
}

/**
 * Serializes the live records of a log as one CSV table for spreadsheets, one row per record. Text
 * that a spreadsheet would evaluate as a formula gets a leading apostrophe.
 *
 * @param {Record<string, object[]>} trackingLog
 * @param {{ now: string }} options
 * @returns {string} Starts with a byte-order mark.
 */
export function serializeLogCsv(trackingLog, options) {
	return runToCompletion(createCsvExportTask(trackingLog, options));
}
