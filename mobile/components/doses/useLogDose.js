import { useTranslation } from 'react-i18next';
import { getUseKey } from '@/components/medications/medicationLabels';
import { logDose } from '@/database/doseWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { showDialog } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';

/**
 * Returns a function that logs a dose now, with Undo. It first asks how the member takes a
 * medication whose `isAcute` is null.
 *
 * @returns {(medication: object) => Promise<boolean>} Resolves to whether the dose is in the log.
 */
export function useLogDose() {
	const { t } = useTranslation('medications');
	const { formatMedication } = useFormatters();
	const writeTracking = useTrackingWrite();

	const askIsAcute = (name) =>
		showDialog({
			title: t('use.questionTitle', { name }),
			description: t('use.questionDescription'),
			actions: [true, false].map((value) => ({ value, label: t(`use.${getUseKey(value)}Answer`) })),
		});

	return async (medication) => {
		const name = formatMedication(medication);
		const isAcute = medication.isAcute ?? (await askIsAcute(medication.name));
		if (isAcute === null) return false;

		const { isSaved, result } = await writeTracking(
			(writer) => logDose(writer, { ...medication, isAcute }),
			{ undoMessage: t('dose.logged', { name }) },
		);
		if (isSaved && !result.isNew) showToast({ message: t('dose.repeated', { name }) });
		return isSaved;
	};
}
