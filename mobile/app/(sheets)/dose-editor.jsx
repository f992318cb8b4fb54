import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DoseEditorScreen from '@/components/doses/DoseEditorScreen';
import EditorLoader from '@/components/ui/EditorLoader';
import { loadDoseEditor } from '@/database/doseRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

export default function DoseEditorRoute() {
	const { t } = useTranslation('medications');
	const { id, attackId, date } = useLocalSearchParams();
	const query = useTrackingQuery(loadDoseEditor, { doseId: id, attackId });
	return (
		<EditorLoader
			query={query}
			title={t('medication')}
			missingTexts={t('dose.missing', { returnObjects: true })}
		>
			{(data) => <DoseEditorScreen {...data} date={date} />}
		</EditorLoader>
	);
}
