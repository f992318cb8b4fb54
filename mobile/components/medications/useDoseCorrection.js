import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/SessionContext';
import { planDoseCorrection } from '@/database/medicationRepository';
import { showDialog } from '@/stores/overlayStore';
import { describeDrugClass, getUseKey } from './medicationLabels';

/**
 * Returns `offerCorrection(fields)`, which asks whether an edit also applies to past doses.
 *
 * @param {object | null} medication - The entry being edited.
 * @returns {(fields: object) => Promise<object | null>} Resolves to the argument of
 *   `saveMedication`, or to null when the member keeps editing.
 */
export function useDoseCorrection(medication) {
	const { t } = useTranslation('medications');
	const { trackingStore } = useAccount();

	return async (fields) => {
		const edit = { medication, fields };
		const correction = await trackingStore.read((reader) => planDoseCorrection(reader, edit));
		const count = correction.doseIds.length;
		if (count === 0) return edit;

		const effects = {
			name: t('correction.name', { name: fields.name }),
			isAcute: t(`correction.${getUseKey(fields.isAcute)}`, { count }),
			drugClass: t('correction.drugClass', { drugClass: describeDrugClass(fields.drugClass) }),
		};
		return showDialog({
			title: t('correction.title', { count }),
			description: Object.keys(correction.changes)
				.map((field) => effects[field])
				.join(' '),
			actions: [
				{ label: t('correction.accept', { count }), value: { ...edit, correction } },
				{ label: t('correction.decline'), value: edit },
			],
			cancelLabel: t('discard.cancel'),
		});
	};
}
