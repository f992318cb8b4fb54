import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/testing/renderApp';

async function pressButton(name) {
	fireEvent.press(screen.getByRole('button', { name }));
	await advanceTime();
}

const getDatabase = ({ services, user }) => services.sqlite.databases.get(`${user.id}.db`);

function listStored(app, type) {
	const statement = getDatabase(app).prepare(
		'select body from records where type = ? order by start_ms',
	);
	return statement
		.pluck()
		.all(type)
		.map((body) => JSON.parse(body));
}

describe('the attack log', () => {
	it('logs an attack, corrects its first pain point with a screen reader, and ends it', async () => {
		const app = await renderApp();
		await pressButton('Log attack');
		expect(listStored(app, 'attack')).toMatchObject([{ status: 'in_progress' }]);
		expect(listStored(app, 'painPoint')).toEqual([]);

		for (let step = 0; step < 3; step += 1) {
			fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
				nativeEvent: { actionName: 'increment' },
			});
			await advanceTime();
		}
		await pressButton('Save');
		await pressButton('Add pain point 8');
		await pressButton('End attack');

		expect(listStored(app, 'painPoint').map(({ level }) => level)).toEqual([2, 8]);
		expect(listStored(app, 'attack')).toMatchObject([{ status: 'ended' }]);
	});

	it('shows a failed write and stays on Home', async () => {
		const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
		const app = await renderApp();
		getDatabase(app).pragma('query_only = on');
		await pressButton('Log attack');

		expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
		expect(screen.queryByText('Attack logged')).toBeNull();
		expect(warn).toHaveBeenCalledWith(expect.stringContaining('readonly database'));
		warn.mockRestore();
	});
});
