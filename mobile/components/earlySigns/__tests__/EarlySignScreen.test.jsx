import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openRoute, renderApp } from '@/testing/renderApp';

async function logSign(path, chipLabel) {
	await openRoute(path);
	fireEvent.press(screen.getByText(chipLabel));
	fireEvent.press(screen.getByText('Save'));
	await advanceTime();
}

describe('EarlySignScreen', () => {
	it('logs a sign now or on an earlier date, of which Home shows the pending one', async () => {
		await renderApp();
		await logSign('/early-sign', 'Yawning');
		await logSign('/early-sign?date=2020-02-29', 'Thirst');
		expect(screen.getByText('Early sign, just now · Pending')).toBeOnTheScreen();
		expect(screen.queryByText('Thirst')).toBeNull();

		await openRoute('/history?date=2020-02-29');
		expect(screen.getByRole('button', { name: /Thirst/ })).toHaveTextContent(/No attack/);
	});
});
