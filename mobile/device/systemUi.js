import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const systemUi = {
	/** Colors the root view, which shows during transitions and behind the keyboard. */
	setBackgroundColor: (color) => setBackgroundColorAsync(color),

	/** Themes native pickers, share sheets and keyboards: `dark`, `light` or `system`. */
	setColorScheme: (scheme) =>
		Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
