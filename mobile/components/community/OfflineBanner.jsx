import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

/** One line high at every text size, because it stays above a scrolling list. */
export default function OfflineBanner({ hasCachedContent }) {
	const { t } = useTranslation('community');
	const { isStacked } = useTheme();
	return (
		<View
			role="status"
			aria-live="polite"
			className="mx-4 mb-1.5 flex-row items-center gap-2 rounded-xl bg-muted px-4 py-2.5"
		>
			<Icon as={WifiOff} size={18} />
			<Text variant="label" tone="default">
				{t('offline.title')}
			</Text>
			{hasCachedContent && !isStacked && (
				<Text variant="secondary" tone="muted" className="flex-1 text-right">
					{t('offline.cached')}
				</Text>
			)}
		</View>
	);
}
