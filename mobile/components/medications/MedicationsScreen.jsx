import { getMonth } from '@fernshade/core/time';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { listMedications } from '@/database/medicationRepository';
import { loadStatistics } from '@/database/statisticsRepository';
import { useGetNow } from '@/hooks/useGetNow';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import MedicationGroups from './MedicationGroups';

export default function MedicationsScreen() {
	const { t } = useTranslation('medications');
	const month = getMonth(useGetNow()());
	const statistics = useTrackingQuery(loadStatistics, { startMonth: month, endMonth: month }).data;
	const query = useTrackingQuery(listMedications);

	return (
		<Screen
			title={t('list.title')}
			footer={
				<Button
					icon={Plus}
					label={t('list.add')}
					onPress={() => router.navigate('/medication-editor')}
				/>
			}
		>
			<QueryBoundary query={query}>
				{(medications) => (
					<>
						<ListGroup>
							<ListRow
								icon={ChartColumn}
								title={t('detail.title')}
								titleWeight="medium"
								description={
									statistics && t('list.thisMonth', { count: statistics.acuteMedicationDayCount })
								}
								onPress={() => router.navigate('/medication-use')}
							/>
						</ListGroup>
						<MedicationGroups medications={medications} />
					</>
				)}
			</QueryBoundary>
		</Screen>
	);
}
