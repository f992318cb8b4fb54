import { createContext, useContext } from 'react';
import { STARTUP_THEME } from '@/lib/theme';

export const ThemeContext = createContext(STARTUP_THEME);

/** Returns the active theme; see `resolveTheme`. */
export function useTheme() {
	return useContext(ThemeContext);
}
