import { SUPPORT_INFORMATION } from '@fernshade/core/legal';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/stores/toastStore';
import LegalScreen from './LegalScreen';

export default function SupportScreen() {
	const { t } = useTranslation('settings');
	const { supportEmail } = useProfile();

	function openMailApp() {
		Linking.openURL(`mailto:${supportEmail}`).catch(() =>
			showToast({ message: t('support.noMailApp', { supportEmail }), isError: true }),
		);
	}

	return (
		<LegalScreen legalDocument={SUPPORT_INFORMATION}>
			<ListGroup>
				<ListRow
					icon={Mail}
					title={t('support.write')}
					description={supportEmail}
					onPress={openMailApp}
				/>
			</ListGroup>
		</LegalScreen>
	);
}
