import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { findOverdueAttack, loadSummaryDocument } from '@/database/summaryRepository';
import { useGetNow } from '@/hooks/useGetNow';
import { logFailure } from '@/lib/logFailure';
import { showToast } from '@/stores/toastStore';

/**
 * Prints or saves the summary from the current log. While an attack is open for over 72 hours,
 * `startJob` sets `prompt` instead, once per attack, and `prompt.resumeJob` continues.
 *
 * @param {object} params - Those of `loadSummaryDocument`, without `now`.
 * @returns {{ isBusy: boolean, prompt: { events: object, resumeJob: Function } | null,
 *   startJob: (method: 'printDocument' | 'savePdf') => Promise<void>, cancelJob: () => void }}
 */
export function useSummaryPrinter(params) {
	const { t } = useTranslation('summary');
	const { printer } = useServices();
	const { trackingStore } = useAccount();
	const getNow = useGetNow();
	const [prompt, setPrompt] = useState(null);
	const [isBusy, setIsBusy] = useState(false);
	// A second tap can arrive before `isBusy` has disabled the buttons.
	const isRunningRef = useRef(false);

	async function startJob(method, excludedIds = []) {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsBusy(true);
		setPrompt(null);
		try {
			const now = getNow();
			const events = await trackingStore.read((reader) =>
				findOverdueAttack(reader, { now, excludedIds }),
			);
			if (events) {
				setPrompt({
					events,
					resumeJob: () => startJob(method, [...excludedIds, events.attack.id]),
				});
				return;
			}
			await printer[method](
				await trackingStore.read((reader) => loadSummaryDocument(reader, { ...params, now })),
			);
		} catch (error) {
			logFailure(method, error);
			showToast({ message: t(`failures.${method}`), isError: true });
		} finally {
			isRunningRef.current = false;
			setIsBusy(false);
		}
	}

	return { isBusy, prompt, startJob, cancelJob: () => setPrompt(null) };
}
