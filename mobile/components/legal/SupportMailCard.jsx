import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useSession } from '@/context/SessionContext';
import { showToast } from '@/stores/toastStore';

/** Starts an email to support. Shows nothing before a sign-in, which is what provides the address. */
export default function SupportMailCard() {
	const { t } = useTranslation('settings');
	const supportEmail = useSession((session) => session.displayProfile.supportEmail);
	if (!supportEmail) return null;

	function openMailApp() {
		Linking.openURL(`mailto:${supportEmail}`).catch(() =>
			showToast({ message: t('support.noMailApp', { supportEmail }), isError: true }),
		);
	}

	return (
		<ListGroup>
			<ListRow
				icon={Mail}
				title={t('support.write')}
				description={supportEmail}
				onPress={openMailApp}
			/>
		</ListGroup>
	);
}
