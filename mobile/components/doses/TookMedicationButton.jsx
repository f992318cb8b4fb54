import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';

export default function TookMedicationButton({ hasIcon = false, onPress }) {
	const { t } = useTranslation('medications');
	return (
		<Button
			variant="secondary"
			icon={hasIcon ? Pill : undefined}
			label={t('dose.took')}
			onPress={onPress}
		/>
	);
}
