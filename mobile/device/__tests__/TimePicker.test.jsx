import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Pressable } from 'react-native';
import { STARTUP_THEME } from '@/lib/theme';
import TimePicker from '../TimePicker';

const toTimestamp = (time) => Date.parse(`2000-01-01T${time}:00Z`);

/** Picks `timestamp`, or dismisses without one, and returns what the native picker received. */
const operatePicker = Platform.select({
	async android(timestamp) {
		const { open } = NativeModules.RNCTimePicker;
		open.mockResolvedValueOnce({
			action: timestamp ? 'timeSetAction' : 'dismissedAction',
			timestamp,
		});
		await act(async () => fireEvent.press(screen.getByRole('button')));
		return open.mock.lastCall[0];
	},
	async ios(timestamp) {
		const picker = screen.getByLabelText('Start');
		fireEvent(picker, timestamp ? 'change' : 'pickerDismiss', { nativeEvent: { timestamp } });
		return picker.props;
	},
});

function renderPicker() {
	const onChange = jest.fn();
	render(
		<TimePicker
			label="Start"
			value="02:30"
			onChange={onChange}
			theme={STARTUP_THEME}
			uses24HourClock
			renderButton={(onPress) => <Pressable role="button" onPress={onPress} />}
		/>,
	);
	return onChange;
}

describe('TimePicker', () => {
	it('shows the value in UTC and reports nothing when dismissed', async () => {
		const onChange = renderPicker();
		expect(await operatePicker()).toMatchObject({
			timeZoneName: 'UTC',
			...Platform.select({
				android: { value: toTimestamp('02:30'), is24Hour: true },
				ios: { date: toTimestamp('02:30'), mode: 'time', themeVariant: 'dark' },
			}),
		});
		expect(onChange).not.toHaveBeenCalled();
	});

	it.each(['00:00', '23:59'])('reports the picked time %s', async (time) => {
		const onChange = renderPicker();
		await operatePicker(toTimestamp(time));
		expect(onChange.mock.calls).toEqual([[time]]);
	});
});
