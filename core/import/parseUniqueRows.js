import { processIncrementally } from '../progress/index.js';
import { ImportError } from './ImportError.js';

/**
 * Parses the rows of a file, by the rule that all formats share: an invalid or repeated row is
 * skipped and reported.
 *
 * @template T
 * @param {{ value: T, location: { rowNumber: number, recordType?: string } }[]} rows
 * @param {(value: T) => object[]} parseRow - Returns the row's main record, then its children.
 *   Throws an `ImportError` to skip the row.
 * @returns {import('../progress/index.js').IncrementalTask<{ skippedRows: object[],
 *   validRows: { rowNumber: number, records: object[] }[] }>}
 */
export function* parseUniqueRows(rows, parseRow) {
	const validRowsById = new Map();
	const skippedRows = [];

	yield* processIncrementally(rows, ({ value, location }) => {
		try {
			const records = parseRow(value);
			const [{ id }] = records;
			if (validRowsById.has(id)) {
				const firstRowNumber = validRowsById.get(id).rowNumber;
				throw new ImportError('duplicate_row', `id ${id} occurs twice`, { firstRowNumber });
			}
			validRowsById.set(id, { rowNumber: location.rowNumber, records });
		} catch (error) {
			if (!(error instanceof ImportError)) throw error;
			skippedRows.push({ ...location, reason: error.code, ...error.details });
		}
	});
	return { validRows: [...validRowsById.values()], skippedRows };
}
