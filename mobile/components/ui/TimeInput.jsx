import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import PickerButton from './PickerButton';

/**
 * Picks `HH:mm` with the platform's time picker. `label` is for screen readers. With `isUnset`, no
 * time is shown and `value` is only the picker's initial position.
 */
export default function TimeInput({ label, value, isUnset, onChange }) {
	const { t } = useTranslation();
	const { TimePicker } = useServices();
	const { formatWallClock, uses24HourClock } = useFormatters();
	return (
		<TimePicker
			label={label}
			value={value}
			isUnset={isUnset}
			onChange={onChange}
			theme={useTheme()}
			uses24HourClock={uses24HourClock}
			renderButton={(onPress) => (
				<PickerButton
					icon={Clock}
					fieldLabel={label}
					label={isUnset ? t('calendar.chooseTime') : formatWallClock(value)}
					onPress={onPress}
				/>
			)}
		/>
	);
}
