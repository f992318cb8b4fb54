import { processIncrementally } from '../progress/index.js';
import { createTrackingLog } from '../schemas/index.js';
import { ImportError } from './ImportError.js';
import { omitAttacks, selectStaleAttacks } from './unendedAttacks.js';

/**
 * Parses the rows of a file into a tracking log, by the rules that all formats share: an invalid
 * row, a repeated row and an old unended attack are skipped and reported.
 *
 * @template T
 * @param {{ value: T, location: { rowNumber: number, recordType?: string } }[]} rows
 * @param {(value: T) => object[]} parseRow - Returns the row's main record, then its children.
 *   Throws an `ImportError` to skip the row.
 * @param {{ source: string, now: string }} options
 * @returns {import('../progress/index.js').IncrementalTask<object>} Returns a `ParsedImport`.
 */
export function* collectRecords(rows, parseRow, { source, now }) {
	const recordGroups = [];
	const locationsById = new Map();
	const skippedRows = [];

	yield* processIncrementally(rows, ({ value, location }) => {
		try {
			const rowRecords = parseRow(value);
			const [{ id }] = rowRecords;
			if (locationsById.has(id)) {
				const firstRowNumber = locationsById.get(id).rowNumber;
				throw new ImportError('duplicate_row', `id ${id} occurs twice`, { firstRowNumber });
			}
			locationsById.set(id, location);
			recordGroups.push(rowRecords);
		} catch (error) {
			if (!(error instanceof ImportError)) throw error;
			skippedRows.push({ ...location, reason: error.code, ...error.details });
		}
	});

	const records = recordGroups.flat();
	const staleAttacks = selectStaleAttacks(records, now);
	for (const { id, startAt } of staleAttacks) {
		skippedRows.push({ ...locationsById.get(id), reason: 'unended_attack', startAt });
	}
	skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
	return {
		source,
		trackingLog: createTrackingLog(omitAttacks(records, staleAttacks)),
		skippedRows,
	};
}
