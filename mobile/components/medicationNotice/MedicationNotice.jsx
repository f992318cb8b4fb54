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
import { startTapGuard } from '@/stores/tapGuardStore';
import NoticeCard from './NoticeCard';

/** The notice on Home, while it is visible. */
export default function MedicationNotice() {
	const { t } = useTranslation('medications');
	const writeTracking = useTrackingWrite();
	const query = useTrackingQuery(loadMedicationNotice);
	if (query.isPending) return null;

	function hideNotice() {
		startTapGuard();
		writeTracking(dismissMedicationNotice, { undoMessage: t('notice.hidden') });
	}

	const actions = (
		<>
			<Button variant="link" size="small" label={t('notice.hide')} onPress={hideNotice} />
			<Button
				variant="link"
				size="small"
				label={t('notice.details')}
				trailingIcon={ChevronRight}
				onPress={() => router.navigate('/medication-use')}
			/>
		</>
	);
	return (
		<QueryBoundary query={query}>
			{({ isVisible, months }) => isVisible && <NoticeCard months={months} footer={actions} />}
		</QueryBoundary>
	);
}
