import { createImportTask, ImportError, MAX_IMPORT_BYTES } from '@fernshade/core/import';
import { getDeviceOffsetMinutes } from '@fernshade/core/time';
import { useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { previewImport, writeImport } from '@/database/importRepository';
import { useGetNow } from '@/hooks/useGetNow';
import { logFailure } from '@/lib/logFailure';
import { reportFailedWrite } from '@/lib/reportFailedWrite';
import { runInTimeSlices } from '@/lib/runInTimeSlices';
import { hideToast } from '@/stores/toastStore';
import { isLogDownloading } from './isLogDownloading';

/**
 * @typedef {{ file: object, dateOrder?: string, parsedImport: object, endAnswers: object,
 *   report: object }} ImportDraft
 *
 * @typedef {{ name: 'start' }
 *   | { name: 'failure', fileName?: string, error: Error }
 *   | { name: 'dateOrder', file: object, example: object }
 *   | { name: 'attackEnd', promptIndex: number } & ImportDraft
 *   | { name: 'preview' } & ImportDraft
 *   | { name: 'result', report: object, undo: Function | null }} ImportStep
 */

/**
 * Runs an import from picking a file to its result. An action is ignored while another runs.
 *
 * @returns {{ step: ImportStep, progress: { phase: string, fraction: number } | null,
 *   pickFile: Function, setDateOrder: Function, answerEndPrompt: Function,
 *   confirmImport: Function, undoImport: Function }} `setDateOrder()` without an order asks again.
 *   `undoImport` resolves to true on success.
 */
export function useImport() {
	const { files } = useServices();
	const { syncEngine, trackingStore } = useAccount();
	const getNow = useGetNow();
	const [step, setStep] = useState({ name: 'start' });
	const [progress, setProgress] = useState(null);
	const isRunningRef = useRef(false);

	async function runAction(action, onError) {
		if (isRunningRef.current) return false;
		isRunningRef.current = true;
		hideToast();
		try {
			await action();
			return true;
		} catch (error) {
			onError(error);
			return false;
		} finally {
			isRunningRef.current = false;
			setProgress(null);
		}
	}

	/** Asks about the first unended attack without an answer; without one, shows the preview. */
	async function reviewDraft(draft) {
		const { parsedImport, endAnswers } = draft;
		setProgress({ phase: 'comparing', fraction: 1 });
		const report = await trackingStore.read((reader) =>
			previewImport(reader, parsedImport, { now: getNow(), endAnswers }),
		);
		const promptIndex = report.endPrompts.findIndex(({ attack }) => !endAnswers[attack.id]);
		setStep({ ...draft, name: promptIndex < 0 ? 'preview' : 'attackEnd', report, promptIndex });
	}

	async function previewFile(file, dateOrder) {
		const options = { now: getNow(), getUtcOffsetMinutes: getDeviceOffsetMinutes, dateOrder };
		const parsedImport = await runInTimeSlices(createImportTask(file.text, options), (fraction) =>
			setProgress({ phase: 'readingFile', fraction }),
		);
		await reviewDraft({ file, dateOrder, parsedImport, endAnswers: {} });
	}

	function showReadError(error, file) {
		if (!(error instanceof ImportError)) {
			logFailure('Import', error);
		}
		setStep(
			error.code === 'ambiguous_date_order'
				? { name: 'dateOrder', file, example: error.details }
				: { name: 'failure', fileName: file?.fileName, error },
		);
	}

	function pickFile() {
		let file = null;
		return runAction(
			async () => {
				file = await files.pickTextFile({ maxBytes: MAX_IMPORT_BYTES });
				if (file) await previewFile(file);
			},
			(error) => showReadError(error, file),
		);
	}

	const setDateOrder = (dateOrder) =>
		runAction(
			() => previewFile(step.file, dateOrder),
			(error) => showReadError(error, step.file),
		);

	const answerEndPrompt = (attackId, answer) =>
		runAction(
			() => reviewDraft({ ...step, endAnswers: { ...step.endAnswers, [attackId]: answer } }),
			(error) => showReadError(error, step.file),
		);

	const confirmImport = () =>
		runAction(async () => {
			const onProgress = (fraction) => setProgress({ phase: 'importing', fraction });
			onProgress(0);
			// An undo would delete records that were only missing because they had not downloaded yet.
			const canUndo = !isLogDownloading(syncEngine.statusStore.getState());
			const { result, undo } = await trackingStore.write((writer) =>
				writeImport(writer, step.parsedImport, { endAnswers: step.endAnswers, onProgress }),
			);
			setStep({ name: 'result', report: result, undo: canUndo ? undo : null });
		}, reportFailedWrite);

	const undoImport = () =>
		runAction(async () => {
			setProgress({ phase: 'undoing', fraction: 0 });
			await step.undo();
			setStep({ name: 'start' });
		}, reportFailedWrite);

	return { step, progress, pickFile, setDateOrder, answerEndPrompt, confirmImport, undoImport };
}
