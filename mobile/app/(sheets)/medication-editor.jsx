import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import MedicationEditorScreen from '@/components/medications/MedicationEditorScreen';
import EditorLoader from '@/components/ui/EditorLoader';
import { loadMedicationEditor } from '@/database/medicationRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

export default function MedicationEditorRoute() {
	const { t } = useTranslation('medications');
	const query = useTrackingQuery(loadMedicationEditor, { medicationId: useLocalSearchParams().id });
	return (
		<EditorLoader
			query={query}
			title={t('medication')}
			missingTexts={t('editor.missing', { returnObjects: true })}
		>
			{(data) => <MedicationEditorScreen {...data} />}
		</EditorLoader>
	);
}
