import { compareEventTimes } from '@fernshade/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { dismissFollowUp } from '@/database/doseWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

export default function FollowUpCard({ attack }) {
	const { t } = useTranslation('attacks');
	const { formatDuration } = useFormatters();
	const writeTracking = useTrackingWrite();
	const dismiss = () => writeTracking((writer) => dismissFollowUp(writer, attack));

	function openFollowUp() {
		router.navigate(`/follow-up?id=${attack.id}`);
		dismiss();
	}

	return (
		<Card
			contentClassName="gap-1"
			footer={
				<>
					<Button
						variant="link"
						size="small"
						tone="muted"
						label={t('followUp.dismiss')}
						onPress={dismiss}
					/>
					<Button
						variant="link"
						size="small"
						label={t('followUp.open')}
						trailingIcon={ChevronRight}
						onPress={openFollowUp}
					/>
				</>
			}
		>
			<Text variant="heading">
				{t('followUp.cardTitle', {
					duration: formatDuration(compareEventTimes(attack.endAt, attack.startAt)),
				})}
			</Text>
			<Text variant="secondary" tone="muted">
				{t('followUp.cardDescription')}
			</Text>
		</Card>
	);
}
