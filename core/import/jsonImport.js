import { LOG_FORMAT, LOG_VERSION } from '../export/jsonExport.js';
import { createTrackingLog, LOG_KEYS } from '../records/index.js';
import { ImportError } from './ImportError.js';
import { parseUniqueRows } from './parseUniqueRows.js';
import { validateRecord } from './validateRecord.js';

function parseDocument(text) {
	try {
		return JSON.parse(text);
	} catch (error) {
		const code = text.includes(LOG_FORMAT) ? 'damaged_file' : 'unknown_format';
		throw new ImportError(code, `text is not valid JSON: ${error.message}`);
	}
}

function checkHeader({ format, version }) {
	if (format !== LOG_FORMAT) {
		throw new ImportError('unknown_format', `format is not "${LOG_FORMAT}"`);
	}
	if (!Number.isInteger(version) || version < 1) {
		throw new ImportError('damaged_file', 'version is not a positive integer');
	}
	if (version > LOG_VERSION) {
		throw new ImportError('newer_version', `version ${version} is newer than ${LOG_VERSION}`);
	}
}

function listRows(document) {
	return Object.entries(LOG_KEYS).flatMap(([recordType, logKey]) => {
		const items = document[logKey] ?? [];
		if (!Array.isArray(items)) throw new ImportError('damaged_file', `${logKey} is not an array`);
		return items.map((item, index) => ({
			value: { ...(typeof item === 'object' && item), type: recordType },
			location: { recordType, rowNumber: index + 1 },
		}));
	});
}

function parseRow(value) {
	const record = validateRecord(value);
	if (record.deleted) throw new ImportError('deleted_record', `Record ${record.id} is deleted`);
	return [record];
}

/**
 * Parses a JSON export. Records keep their `id` and `updatedAt`; derived fields and `account` are
 * ignored, and a deleted record is skipped, so an import never deletes.
 *
 * @param {string} text - Starts with `{`.
 * @returns {import('../progress/index.js').IncrementalTask<object>} Returns a `ParsedImport`.
 */
export function* parseJsonExport(text) {
	const document = parseDocument(text);
	checkHeader(document);
	if (text.includes('\uFFFD')) {
		throw new ImportError('unsupported_encoding', 'text contains U+FFFD; expected UTF-8');
	}
	const { validRows, skippedRows } = yield* parseUniqueRows(listRows(document), parseRow);
	const trackingLog = createTrackingLog(validRows.flatMap(({ records }) => records));
	return { source: 'fernshade', trackingLog, skippedRows };
}
