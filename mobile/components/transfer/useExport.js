import { createCsvExportTask, createJsonExportTask } from '@fernshade/core/export';
import { getLocalDate } from '@fernshade/core/time';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAccountExport } from '@/api/account';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { loadWholeTrackingLog } from '@/database/trackingLogRepository';
import { useGetNow } from '@/hooks/useGetNow';
import { logFailure } from '@/lib/logFailure';
import { runInTimeSlices } from '@/lib/runInTimeSlices';
import { hideToast, showToast } from '@/stores/toastStore';

const FORMATS = {
	csv: { mimeType: 'text/csv', createTask: createCsvExportTask, includesAccount: false },
	json: { mimeType: 'application/json', createTask: createJsonExportTask, includesAccount: true },
};

/** The share of the progress bar that reading the database takes. */
const READING_SHARE = 0.6;

async function createExportFile({ apiClient, trackingStore }, { format, now, onProgress }) {
	const { mimeType, createTask, includesAccount } = FORMATS[format];
	// The log is exported whether or not the server answers.
	const accountRequest = Promise.allSettled(includesAccount ? [fetchAccountExport(apiClient)] : []);
	const trackingLog = await trackingStore.read((reader) =>
		loadWholeTrackingLog(reader, {
			onProgress: (fraction) => onProgress('readingLog', fraction * READING_SHARE),
		}),
	);
	if (includesAccount) onProgress('fetchingAccount', READING_SHARE);
	const [accountOutcome] = await accountRequest;
	const text = await runInTimeSlices(
		createTask(trackingLog, { now, account: accountOutcome?.value }),
		(fraction) => onProgress('writingFile', READING_SHARE + fraction * (1 - READING_SHARE)),
	);
	return {
		file: { fileName: `fernshade-log-${getLocalDate(now)}.${format}`, mimeType, text },
		isAccountMissing: accountOutcome?.status === 'rejected',
	};
}

/**
 * Exports the log to the share sheet. Leaving the screen cancels a running export.
 *
 * @returns {{ progress: { phase: string, fraction: number } | null, wasAccountMissing: boolean,
 *   startExport: (format: 'csv' | 'json') => Promise<void>, cancelExport: () => void }}
 */
export function useExport() {
	const { t } = useTranslation('transfer');
	const account = useAccount();
	const { files } = useServices();
	const getNow = useGetNow();
	const [progress, setProgress] = useState(null);
	const [wasAccountMissing, setWasAccountMissing] = useState(false);
	const controllerRef = useRef(null);
	useEffect(() => () => controllerRef.current?.abort(), []);

	function cancelExport() {
		controllerRef.current?.abort();
		setProgress(null);
	}

	async function startExport(format) {
		cancelExport();
		hideToast();
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;

		function onProgress(phase, fraction) {
			if (signal.aborted) throw new Error('The export was cancelled');
			setProgress({ phase, fraction });
		}

		try {
			onProgress('readingLog', 0);
			const options = { format, now: getNow(), onProgress };
			const { file, isAccountMissing } = await createExportFile(account, options);
			onProgress('sharing', 1);
			await files.shareFile(file);
			setWasAccountMissing(isAccountMissing);
			// The share sheet does not tell whether the file was saved, so success is not announced.
			if (isAccountMissing) showToast({ message: t('export.accountMissing') });
		} catch (error) {
			if (signal.aborted) return;
			logFailure('Export', error);
			showToast({ message: t('export.failed'), isError: true });
		}
		setProgress(null);
	}

	return { progress, wasAccountMissing, startExport, cancelExport };
}
