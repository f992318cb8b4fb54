import { getLocalTime, toEventTime } from '@fernshade/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** Picks a wall-clock time, `HH:mm`. `renderButton(onPress)` draws the control that opens Android's dialog. */
export default function TimePicker({
	value,
	onChange,
	label,
	theme,
	uses24HourClock,
	renderButton,
}) {
	// No zone changed its offset on this day, so every wall-clock time exists exactly once.
	const date = new Date(2021, 0, 15, ...value.split(':').map(Number));
	const pickerProps = {
		mode: 'time',
		value: date,
		onValueChange: (_event, pickedDate) =>
			onChange(getLocalTime(toEventTime(pickedDate.getTime()))),
	};

	if (Platform.OS === 'android') {
		return renderButton(() =>
			DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock }),
		);
	}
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
