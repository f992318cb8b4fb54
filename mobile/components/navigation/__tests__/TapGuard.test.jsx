import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openRoute, pressButton, renderApp } from '@/testing/renderApp';

const queryGuard = () => screen.queryByTestId('tap-guard', { includeHiddenElements: true });

async function tapElement(element) {
	fireEvent.press(element, { nativeEvent: { pageX: 200, pageY: 700 } });
	await advanceTime(200);
}

const tapButton = (name) => tapElement(screen.getByRole('button', { name }));

describe('TapGuard', () => {
	it('covers a tap that changes the route or a sheet, until the burst ends', async () => {
		await renderApp();
		for (const name of ['Took medication', 'Close', 'Log attack', 'Save']) {
			await tapButton(name);
			for (let tapCount = 0; tapCount < 3; tapCount += 1) await tapElement(queryGuard());
			expect(queryGuard()).toHaveStyle({ left: 144, top: 644, width: 112, height: 112 });
			await advanceTime(400);
			expect(queryGuard()).toBeNull();
		}
	});

	it('ignores a tab switch, a screen reader and a route change long after a tap', async () => {
		await renderApp();
		await tapElement(screen.getByText('More'));
		expect(queryGuard()).toBeNull();

		await pressButton(/^Settings/);
		expect(queryGuard()).toBeNull();

		await tapButton('Back');
		await advanceTime(1000);
		await openRoute('/inbox');
		expect(queryGuard()).toBeNull();
	});
});
