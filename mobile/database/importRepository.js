import { splitIntoBatches } from '@fernshade/core/collections';
import {
	listFileRecords,
	planImport,
	SETTING_TYPES,
	summarizeImport,
} from '@fernshade/core/import';
import { toEpochMs } from '@fernshade/core/time';
import { and, inArray, isNotNull } from 'drizzle-orm';
import { listUnendedAttacks } from './attackRepository';
import { deferEndPrompt } from './homeRepository';
import { getStoredRecords, selectRecords } from './recordRepository';
import { SQL_BATCH_SIZE, upsertAndEnqueueRecords } from './recordRows';
import { createNewVersion } from './recordWriter';
import { records } from './tables';

/**
 * @typedef {ReturnType<typeof summarizeImport> & { skippedRows: object[], endPrompts: object[] }}
 *   ImportReport
 */

const listIds = (recordList) => recordList.map(({ id }) => id);

const createImportReport = ({ entries, ...plan }) => ({ ...summarizeImport(entries), ...plan });

async function loadImportPlan(reader, parsedImport, options) {
	const stored = {
		recordsById: await getStoredRecords(reader, listIds(listFileRecords(parsedImport))),
		settingRecords: await selectRecords(
			reader,
			and(inArray(records.type, SETTING_TYPES), isNotNull(records.startMs)),
		),
		ongoingAttackIds: listIds(await listUnendedAttacks(reader)),
	};
	return planImport(parsedImport, stored, options);
}

// A record keeps the file's `updatedAt`, so it loses to a later edit that has not synced yet. Only
// a record that must supersede a tombstone or an equal version becomes a new write.
function getImportedVersion({ record, storedRecord }, now) {
	const isNewWrite = storedRecord?.deleted || storedRecord?.updatedAt === record.updatedAt;
	return isNewWrite ? createNewVersion(record, storedRecord, toEpochMs(now)) : record;
}

async function revertChanges({ transaction, now }, changes) {
	const currentRecords = await getStoredRecords(
		transaction,
		changes.map(({ record }) => record.id),
	);
	const revertedRecords = changes.map(({ record: { type, id }, storedRecord }) =>
		createNewVersion(
			storedRecord ?? { type, id, deleted: true },
			currentRecords.get(id),
			toEpochMs(now),
		),
	);
	await upsertAndEnqueueRecords(transaction, revertedRecords);
}

/**
 * Reports what `writeImport` would do, without writing.
 *
 * @param {object} reader
 * @param {{ trackingLog: object, skippedRows: object[] }} parsedImport - From `parseImportText`.
 * @param {{ now: string, endAnswers?: object }} options - Those of `planImport`.
 * @returns {Promise<ImportReport>}
 */
export async function previewImport(reader, parsedImport, options) {
	return createImportReport(await loadImportPlan(reader, parsedImport, options));
}

/**
 * Writes the records that are missing, deleted or older on the device, and queues them for sync.
 * The plan is made inside the transaction, so changes since the preview are respected. Undoing the
 * write returns each of these records to its earlier state.
 *
 * @param {import('./recordWriter').RecordWriter} writer
 * @param {{ trackingLog: object, skippedRows: object[] }} parsedImport - From `parseImportText`.
 * @param {{ endAnswers?: object, onProgress?: (progress: number) => void }} [options] - Progress
 *   is from 0 to 1.
 * @returns {Promise<ImportReport>}
 */
export async function writeImport(writer, parsedImport, { endAnswers, onProgress } = {}) {
	const { transaction, now } = writer;
	const plan = await loadImportPlan(transaction, parsedImport, { now, endAnswers });
	const changes = plan.entries.filter(({ effect }) => effect !== 'unchanged');
	const versions = changes.map((change) => getImportedVersion(change, now));
	const batches = splitIntoBatches(versions, SQL_BATCH_SIZE);
	for (const [index, batch] of batches.entries()) {
		await upsertAndEnqueueRecords(transaction, batch);
		onProgress?.((index + 1) / batches.length);
	}
	const continuedPrompt = plan.endPrompts.find(
		({ attack }) => endAnswers?.[attack.id]?.action === 'continue',
	);
	if (continuedPrompt) await deferEndPrompt(writer, continuedPrompt.attack.id);
	writer.undoSteps.unshift((undoWriter) => revertChanges(undoWriter, changes));
	return createImportReport(plan);
}
