import Clock from 'lucide-react-native/icons/clock';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import PickerButton from './PickerButton';

/** Picks `HH:mm` with the platform's time picker. `label` is for screen readers. */
export default function TimeInput({ label, value, onChange }) {
	const { TimePicker } = useServices();
	const { formatWallClock, uses24HourClock } = useFormatters();
	return (
		<TimePicker
			label={label}
			value={value}
			onChange={onChange}
			theme={useTheme()}
			uses24HourClock={uses24HourClock}
			renderButton={(onPress) => (
				<PickerButton
					icon={Clock}
					fieldLabel={label}
					label={formatWallClock(value)}
					onPress={onPress}
				/>
			)}
		/>
	);
}
