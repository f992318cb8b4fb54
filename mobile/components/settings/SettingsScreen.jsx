import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import CheckInTimesRow from '@/components/checkIns/CheckInTimesRow';
import CycleSwitchRow from '@/components/cycle/CycleSwitchRow';
import ReplyNotifySwitchRow from '@/components/inbox/ReplyNotifySwitchRow';
import LocationSwitchRow from '@/components/pressure/LocationSwitchRow';
import LinkRow from '@/components/ui/LinkRow';
import ListGroup from '@/components/ui/ListGroup';
import Screen from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';
import DisplayNameRow from './DisplayNameRow';
import DisplaySettings from './DisplaySettings';

export default function SettingsScreen() {
	const { t } = useTranslation('settings');
	const { displayName } = useProfile();
	return (
		<Screen title={t('more.settings')}>
			<DisplaySettings />
			<ListGroup title={t('groups.notifications')}>
				<CheckInTimesRow />
				<ReplyNotifySwitchRow />
			</ListGroup>
			<ListGroup title={t('groups.tracking')}>
				<CycleSwitchRow />
				<LocationSwitchRow />
			</ListGroup>
			<ListGroup title={t('more.dataGroup')}>
				<DisplayNameRow
					icon={UserRound}
					title={t('displayName.title')}
					value={displayName ?? t('notSet')}
				/>
				<LinkRow icon={Share} title={t('more.export')} href="/export" />
				<LinkRow icon={Download} title={t('more.import')} href="/import" />
				<LinkRow
					icon={Trash}
					tone="destructive"
					title={t('deleteAccount')}
					href="/delete-account"
				/>
			</ListGroup>
			<ListGroup>
				<LinkRow icon={Info} title={t('more.about')} href="/more/about" />
			</ListGroup>
		</Screen>
	);
}
