import { REPORT_REASONS } from '@fernshade/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportPost } from '@/api/community';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import RadioRow from '@/components/ui/RadioRow';
import Sheet from '@/components/ui/Sheet';
import { useAccount } from '@/context/SessionContext';
import { showToast } from '@/stores/toastStore';
import CrisisCard from './CrisisCard';
import { updateCachedPost } from './postCache';
import { useCommunityMutation } from './useCommunityMutation';

export default function ReportSheet({ post, onClose }) {
	const { t } = useTranslation('community');
	const { queryClient } = useAccount();
	const [selectedReason, setSelectedReason] = useState(null);
	const sendReport = (apiClient, reason) => reportPost(apiClient, post.id, reason);
	const reporting = useCommunityMutation(sendReport, {
		onSuccess() {
			updateCachedPost(queryClient, post.id, { isReported: true });
			showToast({ message: t('report.done') });
		},
	});

	const submitButton = (
		<Button
			label={t('report.submit')}
			disabled={selectedReason === null}
			isBusy={reporting.isPending}
			onPress={() => reporting.mutate(selectedReason, { onSuccess: onClose })}
		/>
	);
	return (
		<Sheet title={t('report.title')} onClose={onClose} footer={submitButton}>
			<View role="radiogroup" aria-label={t('report.question')}>
				<ListGroup title={t('report.question')} footnote={t('report.privacy')}>
					{REPORT_REASONS.map((reason) => (
						<RadioRow
							key={reason}
							title={t(`report.reasons.${reason}`)}
							isSelected={reason === selectedReason}
							onPress={() => setSelectedReason(reason)}
						/>
					))}
				</ListGroup>
			</View>
			<CrisisCard />
		</Sheet>
	);
}
