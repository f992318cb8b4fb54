import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ description, onRetry }) {
	const { t } = useTranslation();
	return (
		<EmptyState icon={CloudOff} title={t('errors.loadFailed')} description={description}>
			<Button variant="accent" label={t('retry')} onPress={() => onRetry()} className="px-6" />
		</EmptyState>
	);
}
