import { useTranslation } from 'react-i18next';
import { deleteAttack } from '@/database/attackWrites';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { showDialog } from '@/stores/overlayStore';

/** Returns `confirmAndDelete({ attack, doses })`, which resolves to whether the attack was deleted. */
export function useDeleteAttack() {
	const { t } = useTranslation('attacks');
	const writeTracking = useTrackingWrite();

	return async ({ attack, doses }) => {
		const count = doses.length;
		const createAction = (labelKey, shouldKeepDoses) => ({
			label: t(labelKey, { count }),
			value: { shouldKeepDoses },
			variant: 'destructive',
		});
		const options = await showDialog({
			title: t('deletion.title'),
			description: t('deletion.description', { count }),
			actions:
				count > 0
					? [createAction('deletion.keepDoses', true), createAction('deletion.withDoses', false)]
					: [createAction('delete', true)],
		});
		if (!options) return false;
		const { isSaved } = await writeTracking((writer) => deleteAttack(writer, attack, options), {
			undoMessage: t('deletion.done'),
		});
		return isSaved;
	};
}
