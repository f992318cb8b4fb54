import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import ProgressBar from '@/components/ui/ProgressBar';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

export default function TransferProgress({ progress: { phase, fraction }, onCancel }) {
	const { t } = useTranslation('transfer');
	const label = t(`progress.${phase}`);
	return (
		<View>
			<Row isMirrored className="min-h-11">
				<Text variant="secondary" tone="muted" className="shrink">
					{label}
				</Text>
				{onCancel && <Button variant="link" size="small" label={t('cancel')} onPress={onCancel} />}
			</Row>
			<ProgressBar fraction={fraction} label={label} />
		</View>
	);
}
