import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Download from 'lucide-react-native/icons/download';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';

export default function MoreScreen() {
	const { t } = useTranslation();
	const { cycleTracking, moderatorSpaceIds } = useProfile();
	const renderLink = (key, icon, href) => (
		<ListRow icon={icon} title={t(`more.${key}`)} onPress={() => router.navigate(href)} />
	);

	return (
		<Screen kind="tab" title={t('tabs.more')}>
			<ListGroup title={t('more.healthGroup')}>
				{renderLink('summary', FileText, '/summary')}
				{renderLink('medications', Pill, '/medications')}
				{cycleTracking && renderLink('cycle', Droplet, '/cycle')}
			</ListGroup>
			<ListGroup title={t('more.dataGroup')}>
				{renderLink('export', Share, '/export')}
				{renderLink('import', Download, '/import')}
				{renderLink('account', CircleUser, '/account')}
			</ListGroup>
			<ListGroup title={t('appName')}>
				{moderatorSpaceIds.length > 0 && renderLink('moderation', ShieldCheck, '/moderation')}
				{renderLink('settings', Settings, '/more/settings')}
				{renderLink('about', Info, '/more/about')}
			</ListGroup>
		</Screen>
	);
}
