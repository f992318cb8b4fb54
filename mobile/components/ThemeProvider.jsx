import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import { resolveTheme } from '@/lib/theme';
import ThemeScope from './ui/ThemeScope';

export default function ThemeProvider({ children }) {
	const { systemUi } = useServices();
	const { fontScale, width } = useWindowDimensions();
	const system = {
		fontScale,
		width,
		colorScheme: useColorScheme(),
		isMotionReduced: useSystemReducedMotion(),
	};
	const theme = useSession(useShallow((session) => resolveTheme(session.displayProfile, system)));
	const { colors, colorScheme, followsSystemScheme } = theme;
	const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';

	useEffect(() => {
		systemUi.setBackgroundColor(colors.background);
		systemUi.setColorScheme(followsSystemScheme ? 'system' : colorScheme);
	}, [systemUi, colors, colorScheme, followsSystemScheme]);

	const navigationTheme = useMemo(
		() => ({
			...DarkTheme,
			dark: colorScheme === 'dark',
			colors: { ...colors, text: colors.foreground, notification: colors.primary },
		}),
		[colors, colorScheme],
	);

	return (
		<ThemeContext value={theme}>
			<NavigationThemeProvider value={navigationTheme}>
				<StatusBar style={systemBarStyle} />
				<NavigationBar style={systemBarStyle} />
				<ThemeScope className="flex-1">{children}</ThemeScope>
			</NavigationThemeProvider>
		</ThemeContext>
	);
}
