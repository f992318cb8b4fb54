import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import QueryBoundary from '@/components/ui/QueryBoundary';
import {
	dismissMedicationNotice,
	loadMedicationNotice,
} from '@/database/medicationNoticeRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import NoticeCard from './NoticeCard';

function NoticeActions() {
	const { t } = useTranslation('medications');
	const writeTracking = useTrackingWrite();
	return (
		<>
			<Button
				variant="link"
				size="small"
				label={t('notice.hide')}
				onPress={() => writeTracking(dismissMedicationNotice, { undoMessage: t('notice.hidden') })}
			/>
			<Button
				variant="link"
				size="small"
				label={t('notice.details')}
				trailingIcon={ChevronRight}
				onPress={() => router.navigate('/medication-use')}
			/>
		</>
	);
}

/** The notice on Home, while it is visible. */
export default function MedicationNotice() {
	const query = useTrackingQuery(loadMedicationNotice);
	return (
		!query.isPending && (
			<QueryBoundary query={query}>
				{({ isVisible, months }) =>
					isVisible && <NoticeCard months={months} footer={<NoticeActions />} />
				}
			</QueryBoundary>
		)
	);
}
