import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProgressBar from '@/components/ui/ProgressBar';
import Text from '@/components/ui/Text';

export default function DownloadProgress({ receivedCount, totalCount }) {
	const { t } = useTranslation('account');
	return (
		<View className="gap-2">
			<ProgressBar fraction={receivedCount / totalCount} label={t('download.title')} />
			<Text variant="secondary" tone="muted">
				{t('download.progress', { receivedCount, totalCount })}
			</Text>
		</View>
	);
}
