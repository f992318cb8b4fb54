import { fireEvent, screen } from '@testing-library/react-native';
import { openRoute, pressButton, pressControl, renderApp } from '@/testing/renderApp';

describe('the dose log', () => {
	it("logs a new member's first dose, corrects its use and class, and undoes that", async () => {
		await renderApp();
		await pressButton('Took medication');
		fireEvent.changeText(screen.getByLabelText('Find a medication'), 'nurt');
		await pressButton(/^Nurtec ODT/);
		await pressButton('Preventive: on a schedule');
		expect(screen.getByText('Nurtec ODT logged')).toBeOnTheScreen();
		expect(screen.queryByText(/^Last acute dose/)).toBeNull();

		await openRoute('/medications');
		await pressButton(/^Nurtec ODT/);
		await pressControl('radio', 'Acute');
		await pressButton(/^Class/);
		await pressControl('radio', /^Ditan/);
		await pressButton('Save');
		await pressButton('Correct the past dose');
		await pressButton(/1 day so far this month/);
		expect(screen.getByLabelText(/^Ditan, 1\sday/)).toBeOnTheScreen();
		await pressButton('Undo');
		expect(screen.getByText('No recent acute doses logged')).toBeOnTheScreen();
	});
});
