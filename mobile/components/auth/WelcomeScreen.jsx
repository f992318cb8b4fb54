import { MEDICAL_DISCLAIMER } from '@fernshade/core/legal';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import FernMark from '@/components/ui/FernMark';
import IconBadge from '@/components/ui/IconBadge';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import SessionEndBanner from './SessionEndBanner';

const FEATURE_ICONS = { logging: Hand, summary: FileText, privacy: Lock };

export default function WelcomeScreen() {
	const { t } = useTranslation('auth');
	return (
		<Screen
			contentClassName="px-6 pb-0"
			footer={<Button label={t('welcome.signIn')} onPress={() => router.navigate('/sign-in')} />}
		>
			<SessionEndBanner />
			<View className="grow justify-center gap-4 py-6">
				<FernMark />
				<Text role="heading" aria-level={1} variant="display" maxScale={1.5}>
					{t('appName')}
				</Text>
				<Text variant="title" weight="regular" className="mb-2">
					{t('welcome.tagline')}
				</Text>
				{Object.entries(FEATURE_ICONS).map(([key, icon]) => (
					<View key={key} className="flex-row items-center gap-3.5">
						<IconBadge icon={icon} />
						<Text className="flex-1">{t(`welcome.${key}`)}</Text>
					</View>
				))}
			</View>
			<Text variant="secondary" tone="muted">
				{MEDICAL_DISCLAIMER}
			</Text>
			<Button
				variant="link"
				size="small"
				label={t('settings:about.privacyPolicy')}
				onPress={() => router.navigate('/privacy')}
				className="-mt-2.5 self-start"
			/>
		</Screen>
	);
}
