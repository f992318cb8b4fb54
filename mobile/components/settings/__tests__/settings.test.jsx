import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { AccessibilityInfo, Animated, Dimensions, Pressable, StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import COLORS from '@/constants/colors.json';
import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

const listStackAnimations = () =>
	new Set(screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.stackAnimation));

const isPressable = ({ type }) => type === Pressable.type;
const listSoundDisabledValues = () =>
	new Set(screen.UNSAFE_root.findAll(isPressable).map(({ props }) => props.android_disableSound));

function setSystemSettings({ fontScale = 1, isMotionReduced = false } = {}) {
	const dimensions = { ...Dimensions.get('window'), fontScale };
	Dimensions.set({ window: dimensions, screen: dimensions });
	AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
}

beforeEach(() => setSystemSettings());

describe('settings on a phone', () => {
	it('starts in Migraine Mode with a dark root and system bars, and without transitions or touch sounds', async () => {
		const systemUi = { setBackgroundColor: jest.fn(), setColorScheme: jest.fn() };
		await renderApp({
			path: '/more/settings',
			profile: { theme: 'light', migraineMode: true },
			services: createTestServices({ systemUi }),
		});
		expect(systemUi.setBackgroundColor.mock.calls).toEqual([[COLORS.migraine.background]]);
		expect(systemUi.setColorScheme.mock.calls).toEqual([['dark']]);
		expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
		expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
		expect(listStackAnimations()).toEqual(new Set(['none']));
		expect(listSoundDisabledValues()).toEqual(new Set([true]));

		await pressControl('switch', /^Migraine Mode/);
		expect(systemUi.setBackgroundColor).toHaveBeenLastCalledWith(COLORS.light.background);
		expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
		expect(listStackAnimations()).toEqual(new Set(['default']));
		expect(listSoundDisabledValues()).toEqual(new Set([false]));
	});

	it("follows the system's reduced motion, and its font scale without multiplying", async () => {
		setSystemSettings({ fontScale: 1.5, isMotionReduced: true });
		const timingSpy = jest.spyOn(Animated, 'timing');
		await renderApp({ path: '/more/settings', profile: { textScale: 1.25 } });
		expect(screen.getByText('Already set by your phone.')).toBeOnTheScreen();

		await pressButton(/^Text size/);
		expect(screen.getByText('Easy to read?')).toHaveStyle({ fontSize: 24 });
		expect(screen.getByText('Easy to read?')).toHaveProp('allowFontScaling', false);
		expect(screen.getByText(/text stays at 150%/)).toBeOnTheScreen();
		expect(listStackAnimations()).toEqual(new Set(['none']));
		expect(timingSpy.mock.calls.filter(([, { duration }]) => duration > 0)).toEqual([]);
	});

	it('leads through onboarding to Home when each step is skipped', async () => {
		const { user } = await renderApp({ profile: { onboardingCompleted: false } });
		for (const stepNumber of [1, 2, 3, 4]) {
			expect(screen.getByText(`Step ${stepNumber} of 4`)).toBeOnTheScreen();
			await pressButton('Skip this step');
		}
		expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
		expect(user).toMatchObject({
			onboardingCompleted: true,
			displayName: null,
			locationEnabled: false,
		});
	});
});
