import { ACCOUNT_DELETION_INFORMATION } from '@fernshade/core/legal';
import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LegalSectionCard from '@/components/legal/LegalSectionCard';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import DeletionSheet from './DeletionSheet';

export default function DeleteAccountScreen() {
	const { t } = useTranslation('account');
	const isOnline = useIsOnline();
	const [shouldDeletePostBodies, setShouldDeletePostBodies] = useState(false);
	const [isConfirming, setIsConfirming] = useState(false);

	return (
		<Screen
			title={t('deletion.action')}
			footer={
				<Button
					variant="destructive"
					size="large"
					label={t('deletion.continue')}
					disabled={!isOnline}
					onPress={() => setIsConfirming(true)}
				/>
			}
		>
			{!isOnline && (
				<Banner
					icon={WifiOff}
					title={t('sync.states.offline.title')}
					description={t('deletion.offline')}
				/>
			)}
			<Text tone="muted" className="pb-1.5">
				{ACCOUNT_DELETION_INFORMATION.summary}
			</Text>
			<ListGroup>
				<ListRow icon={Share} title={t('exportFirst')} onPress={() => router.navigate('/export')} />
				<SwitchRow
					icon={Eraser}
					title={t('deletion.erasePosts')}
					value={shouldDeletePostBodies}
					onChange={setShouldDeletePostBodies}
				/>
			</ListGroup>
			{ACCOUNT_DELETION_INFORMATION.sections.map((section) => (
				<LegalSectionCard key={section.heading} section={section} />
			))}
			{isConfirming && (
				<DeletionSheet
					shouldDeletePostBodies={shouldDeletePostBodies}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Screen>
	);
}
