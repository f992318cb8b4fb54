import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import MedicationSearch from '@/components/medications/MedicationSearch';
import Button from '@/components/ui/Button';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Sheet from '@/components/ui/Sheet';
import { loadMedicationOptions } from '@/database/medicationRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { startTapGuard } from '@/stores/tapGuardStore';
import { useLogDose } from './useLogDose';

/** Logs a dose with one tap on a medication, then closes. */
export default function DoseSheet({ onClose }) {
	const { t } = useTranslation('medications');
	const query = useTrackingQuery(loadMedicationOptions);
	const logDose = useLogDose();

	async function handleSelect(medication) {
		startTapGuard();
		Keyboard.dismiss();
		if (await logDose(medication)) onClose();
	}

	function openEditor() {
		onClose();
		router.navigate('/dose-editor');
	}

	// The sheet opens at its final height.
	if (query.isPending) return null;
	return (
		<Sheet
			title={t('dose.took')}
			onClose={onClose}
			footer={
				<Button variant="secondary" icon={Clock} label={t('dose.earlier')} onPress={openEditor} />
			}
		>
			<QueryBoundary query={query}>
				{(options) => (
					<MedicationSearch {...options} listTitle={t('dose.tapToLog')} onSelect={handleSelect} />
				)}
			</QueryBoundary>
		</Sheet>
	);
}
