import { MEDICAL_DISCLAIMER, PRIVACY_POLICY } from '@fernshade/core/legal';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import FernMark from '@/components/ui/FernMark';
import LinkRow from '@/components/ui/LinkRow';
import ListGroup from '@/components/ui/ListGroup';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';

export default function AboutScreen() {
	const { t } = useTranslation('settings');
	return (
		<Screen title={t('more.about')}>
			<View className="items-center pb-2.5">
				<FernMark height={72} />
				<Text variant="figure" className="pt-2">
					{t('appName')}
				</Text>
				<Text variant="secondary" tone="muted">
					{t('about.version', { version: Constants.expoConfig.version })}
				</Text>
			</View>
			<Card title={t('about.disclaimerTitle')}>
				<Text>{MEDICAL_DISCLAIMER}</Text>
				<Text variant="secondary" tone="muted">
					{t('about.emergency')}
				</Text>
			</Card>
			<Card title={t('about.privacyTitle')}>
				<Text>{PRIVACY_POLICY.summary}</Text>
			</Card>
			<ListGroup>
				<LinkRow icon={Lock} title={t('about.privacyPolicy')} href="/legal/privacy" />
				<LinkRow icon={BookOpen} title={t('about.guidelines')} href="/legal/guidelines" />
				<LinkRow icon={LifeBuoy} title={t('about.support')} href="/legal/support" />
			</ListGroup>
		</Screen>
	);
}
