import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import SwitchRow from '@/components/ui/SwitchRow';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import PermissionNotice from './PermissionNotice';
import { useNotificationPermission } from './useNotificationPermission';

export default function ReplyNotifySwitchRow() {
	const { t } = useTranslation('inbox');
	const { replyNotify } = useProfile();
	const updateProfile = useUpdateProfile();
	const { requestPermission } = useNotificationPermission();

	function setEnabled(isEnabled) {
		updateProfile({ replyNotify: isEnabled });
		if (isEnabled) requestPermission();
	}

	return (
		<>
			<SwitchRow
				icon={MessageCircle}
				title={t('replyNotify.title')}
				description={t('replyNotify.description')}
				value={replyNotify}
				onChange={setEnabled}
			/>
			{replyNotify && <PermissionNotice feature="replies" />}
		</>
	);
}
