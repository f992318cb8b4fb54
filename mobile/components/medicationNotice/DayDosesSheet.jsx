import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { getUseKey } from '@/components/medications/medicationLabels';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Sheet from '@/components/ui/Sheet';
import { listDosesOnDate } from '@/database/doseRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/** The doses behind one day of the count, to correct or complete. */
export default function DayDosesSheet({ date, onClose }) {
	const { t } = useTranslation('medications');
	const { formatDate, formatMedication, formatTime } = useFormatters();
	const query = useTrackingQuery(listDosesOnDate, { date });
	if (query.isPending) return null;
	return (
		<Sheet
			title={formatDate(date, 'long')}
			onClose={onClose}
			footer={
				<Button
					variant="accent"
					icon={Plus}
					label={t('dose.add')}
					onPress={() => router.navigate(`/dose-editor?date=${date}`)}
				/>
			}
		>
			<QueryBoundary query={query}>
				{(doses) => (
					<ListGroup>
						{doses.length === 0 && <ListRow title={t('detail.noDoses')} tone="muted" />}
						{doses.map((dose) => (
							<ListRow
								key={dose.id}
								title={formatMedication(dose)}
								titleWeight="medium"
								description={t(`use.${getUseKey(dose.isAcute)}`)}
								value={formatTime(dose.takenAt)}
								onPress={() => router.navigate(`/dose-editor?id=${dose.id}`)}
							/>
						))}
					</ListGroup>
				)}
			</QueryBoundary>
		</Sheet>
	);
}
