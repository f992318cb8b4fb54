import { parseRecord } from '@fernshade/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { GestureDetector } from 'react-native-gesture-handler';

const PRELOAD_INTERVAL_MS = 100;

// Metro evaluates a module at its first use, so reading an export is what loads it.
const PRELOAD_STEPS = [() => [parseRecord, GestureDetector], () => [FlashList, Calendar]];

/**
 * Loads the large modules behind Log attack and History once start-up no longer competes with them.
 *
 * @param {boolean} isHomeShown
 */
export function useModulePreload(isHomeShown) {
	useEffect(() => {
		if (!isHomeShown) return undefined;
		const timeoutIds = PRELOAD_STEPS.map((loadModules, index) =>
			setTimeout(loadModules, (index + 1) * PRELOAD_INTERVAL_MS),
		);
		return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
	}, [isHomeShown]);
}
