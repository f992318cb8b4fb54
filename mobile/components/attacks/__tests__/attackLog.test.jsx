import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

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

async function chooseTime(label, time) {
	const timestamp = Date.parse(`2000-01-01T${time}:00Z`);
	NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
	await pressButton(`${label}, time: Choose time`);
	if (Platform.OS === 'ios')
		fireEvent(screen.getByLabelText(`${label}, time`), 'change', { nativeEvent: { timestamp } });
	await advanceTime();
}

describe('the attack log', () => {
	it('logs an attack, corrects its first pain point with a screen reader, and ends it', async () => {
		const app = await renderApp();
		await pressButton('Log attack');
		expect(listStored(app, 'attack')).toMatchObject([{ status: 'in_progress' }]);
		expect(listStored(app, 'painPoint')).toEqual([]);

		for (let step = 0; step < 3; step += 1) {
			fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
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

	it('suggests no end for an overdue attack without entries, and stores the chosen one', async () => {
		const app = await renderApp({
			records: [{ type: 'attack', startAt: '2020-01-10T00:00:00Z', status: 'in_progress' }],
		});
		await pressButton('It ended then');
		expect(screen.getByText(/^Please choose a time/)).toBeOnTheScreen();
		expect(listStored(app, 'attack')).toMatchObject([{ endAt: null }]);

		await chooseTime('Ended', '21:00');
		await pressButton('It ended then');
		expect(listStored(app, 'attack')[0].endAt).toMatch(/^2020-01-10T21:00/);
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
