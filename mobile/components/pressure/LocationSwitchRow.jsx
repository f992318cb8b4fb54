import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useLocationAccess } from './useLocationAccess';

export default function LocationSwitchRow() {
	const { t } = useTranslation('pressure');
	const { location } = useServices();
	const { isEnabled, wasDenied, setEnabled } = useLocationAccess();
	return (
		<>
			<SwitchRow
				icon={MapPin}
				title={t('location.title')}
				description={t('location.description')}
				value={isEnabled}
				onChange={setEnabled}
			/>
			{wasDenied && (
				<View role="status" aria-live="polite" className="items-start px-4 pb-1">
					<Text variant="secondary">{t('location.denied')}</Text>
					<Button
						variant="link"
						size="small"
						label={t('location.openSettings')}
						onPress={location.openSettings}
					/>
				</View>
			)}
		</>
	);
}
