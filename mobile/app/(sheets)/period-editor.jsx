import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CycleTrackingGate from '@/components/cycle/CycleTrackingGate';
import PeriodEditorScreen from '@/components/cycle/PeriodEditorScreen';
import EditorLoader from '@/components/ui/EditorLoader';
import { loadPeriodEditor } from '@/database/cycleRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

export default function PeriodEditorRoute() {
	const { t } = useTranslation('cycle');
	const query = useTrackingQuery(loadPeriodEditor, { periodId: useLocalSearchParams().id });
	return (
		<CycleTrackingGate>
			<EditorLoader
				query={query}
				title={t('editor.title')}
				missingTexts={t('missing', { returnObjects: true })}
			>
				{({ period, periods }) => (
					<PeriodEditorScreen period={period} periods={query.data?.periods ?? periods} />
				)}
			</EditorLoader>
		</CycleTrackingGate>
	);
}
