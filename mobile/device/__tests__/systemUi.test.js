import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { systemUi } from '../systemUi';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

describe('setBackgroundColor', () => {
	it('colors the root view', async () => {
		await systemUi.setBackgroundColor('#0B0C0B');
		expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0B0C0B');
	});
});

describe('setColorScheme', () => {
	// Android's native method throws on null.
	it.each([
		['dark', 'dark'],
		['light', 'light'],
		['system', 'unspecified'],
	])('passes %s to React Native as %s', (scheme, expectedScheme) => {
		const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
		systemUi.setColorScheme(scheme);
		expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
	});
});
