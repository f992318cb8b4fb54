import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { useNotificationPermission } from './useNotificationPermission';

/** `replyNotify` starts on, so no switch leads to the system prompt. This card does, until answered. */
export default function PermissionOfferCard({ className }) {
	const { t } = useTranslation('inbox');
	const { replyNotify } = useProfile();
	const { status, isOfferDismissed, requestPermission, dismissOffer } = useNotificationPermission();
	if (!replyNotify || status !== 'undetermined' || isOfferDismissed) return null;

	const footer = (
		<>
			<Button
				variant="link"
				size="small"
				tone="muted"
				label={t('offer.dismiss')}
				onPress={dismissOffer}
			/>
			<Button variant="link" size="small" label={t('offer.accept')} onPress={requestPermission} />
		</>
	);
	return (
		<Card title={t('offer.title')} footer={footer} className={className}>
			<Text variant="secondary" tone="muted">
				{t('offer.description')}
			</Text>
		</Card>
	);
}
