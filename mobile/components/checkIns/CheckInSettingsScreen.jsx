import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import CheckInList from './CheckInList';

const RULE_ICONS = { skipped: CalendarCheck, silent: Moon, private: Lock };

export default function CheckInSettingsScreen() {
	const { t } = useTranslation('checkIns');
	return (
		<Screen title={t('settings.title')}>
			<Text variant="secondary" tone="muted">
				{t('settings.introduction')}
			</Text>
			<CheckInList />
			<ListGroup title={t('settings.rulesTitle')}>
				{Object.entries(RULE_ICONS).map(([key, icon]) => (
					<ListRow
						key={key}
						icon={icon}
						title={t(`settings.rules.${key}.title`)}
						description={t(`settings.rules.${key}.description`)}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}
