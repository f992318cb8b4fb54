import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/testing/renderApp';

describe('CycleScreen', () => {
	it('starts one period on repeated taps, and opens its editor from the calendar', async () => {
		await renderApp({ path: '/cycle', profile: { cycleTracking: true } });
		const startButton = screen.getByRole('button', { name: 'Period started today' });
		fireEvent.press(startButton);
		fireEvent.press(startButton);
		await advanceTime();
		expect(screen.getAllByText('No end marked')).toHaveLength(1);

		fireEvent.press(screen.getByLabelText(/period start$/));
		await advanceTime();
		fireEvent.press(screen.getByText('Edit this period'));
		await advanceTime();
		expect(screen.getByLabelText('First day, date: Today')).toBeOnTheScreen();
	});
});
