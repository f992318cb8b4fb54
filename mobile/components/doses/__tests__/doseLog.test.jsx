import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openRoute, renderApp } from '@/testing/renderApp';

async function pressControl(name, role = 'button') {
	fireEvent.press(screen.getByRole(role, { name }));
	await advanceTime();
}

describe('the dose log', () => {
	it("logs a new member's first dose, corrects its use and class, and undoes that", async () => {
		await renderApp();
		await pressControl('Took medication');
		fireEvent.changeText(screen.getByLabelText('Find a medication'), 'nurt');
		await pressControl(/^Nurtec ODT/);
		await pressControl('Preventive: on a schedule');
		expect(screen.getByText('Nurtec ODT logged')).toBeOnTheScreen();
		expect(screen.queryByText(/^Last acute dose/)).toBeNull();

		await openRoute('/medications');
		await pressControl(/^Nurtec ODT/);
		await pressControl('Acute', 'radio');
		await pressControl(/^Class/);
		await pressControl(/^Ditan/, 'radio');
		await pressControl('Save');
		await pressControl('Correct the past dose');
		await pressControl(/1 day so far this month/);
		expect(screen.getByLabelText(/^Ditan, 1\sday/)).toBeOnTheScreen();
		await pressControl('Undo');
		expect(screen.getByText('No recent acute doses logged')).toBeOnTheScreen();
	});
});
