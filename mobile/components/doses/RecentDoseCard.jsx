import { compareEventTimes } from '@fernshade/core/time';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import QueryBoundary from '@/components/ui/QueryBoundary';
import { loadRecentDoses } from '@/database/doseRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import RatingOffer from './RatingOffer';

/** Home's last acute dose, unless the ongoing card shows it as `shownDose`, and the rating offer. */
export default function RecentDoseCard({ shownDose }) {
	const { t } = useTranslation('medications');
	const { formatElapsed, formatMedication } = useFormatters();
	const query = useTrackingQuery(loadRecentDoses);

	function renderCard({ lastDose, unratedDoses, now }) {
		const hasLastDose = lastDose !== null && lastDose.id !== shownDose?.id;
		if (!hasLastDose && unratedDoses.length === 0) return null;
		return (
			<ListGroup>
				{hasLastDose && (
					<ListRow
						icon={Pill}
						title={formatMedication(lastDose)}
						titleWeight="medium"
						description={t('dose.last', {
							elapsed: formatElapsed(compareEventTimes(now, lastDose.takenAt)),
						})}
						onPress={() => router.navigate(`/dose-editor?id=${lastDose.id}`)}
					/>
				)}
				{unratedDoses.length > 0 && (
					<RatingOffer doses={unratedDoses} lastDoseId={lastDose?.id} now={now} />
				)}
			</ListGroup>
		);
	}

	return !query.isPending && <QueryBoundary query={query}>{renderCard}</QueryBoundary>;
}
