import { formatIssues, parseRecord } from '../schemas/index.js';
import { ImportError } from './ImportError.js';

/**
 * Validates an imported record with the schema that the device and the server apply.
 *
 * @param {object} input - With its `type`.
 * @returns {object} The record, without unknown keys.
 * @throws {ImportError} `text_too_long` or `invalid_record`, naming the field.
 */
export function validateRecord(input) {
	const { data: record, error } = parseRecord(input);
	if (record) return record;
	const [{ path, params }] = error.issues;
	const message = formatIssues(error.issues);
	throw params?.code === 'too_long'
		? new ImportError('text_too_long', message, { field: path[0], maximum: params.maximum })
		: new ImportError('invalid_record', message, { field: path[0] });
}
