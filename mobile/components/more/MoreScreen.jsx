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
import LinkRow from '@/components/ui/LinkRow';
import ListGroup from '@/components/ui/ListGroup';
import Screen from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { useProfile } from '@/hooks/useProfile';
import ProfileCard from './ProfileCard';

export default function MoreScreen() {
	const { t } = useTranslation('settings');
	const { isStacked } = useTheme();
	const { cycleTracking, moderatorSpaceIds } = useProfile();
	const renderLink = (key, icon, href) => (
		<LinkRow
			icon={icon}
			title={t(`more.${key}`)}
			description={isStacked ? undefined : t(`linkDescriptions.${key}`)}
			href={href}
		/>
	);

	return (
		<Screen kind="tab" title={t('tabs.more')}>
			<ProfileCard />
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
				{renderLink('settings', Settings, '/more/settings')}
				{moderatorSpaceIds.length > 0 && renderLink('moderation', ShieldCheck, '/moderation')}
				{renderLink('about', Info, '/more/about')}
			</ListGroup>
		</Screen>
	);
}
