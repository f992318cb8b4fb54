import { getLocalTime } from '@fernshade/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** Picks a wall-clock time, `HH:mm`. `renderButton(onPress)` draws the control that opens Android's dialog. */
export default function TimePicker({
	value,
	isUnset,
	onChange,
	label,
	theme,
	uses24HourClock,
	renderButton,
}) {
	const pickerProps = {
		mode: 'time',
		// In UTC every wall-clock time exists once, and Hermes and the picker agree on its offset.
		timeZoneName: 'UTC',
		value: new Date(`2000-01-01T${value}:00Z`),
		onValueChange: (_event, pickedDate) => onChange(getLocalTime(pickedDate.toISOString())),
	};

	if (Platform.OS === 'android') {
		return renderButton(() =>
			DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock }),
		);
	}
	// The iOS picker has no empty state, so a button reveals it.
	if (isUnset) return renderButton(() => onChange(value));
	return (
		<DateTimePicker
			{...pickerProps}
			display="compact"
			accessibilityLabel={label}
			accentColor={theme.colors.primary}
			themeVariant={theme.colorScheme}
		/>
	);
}
