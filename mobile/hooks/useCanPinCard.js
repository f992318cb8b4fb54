import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';

const MIN_UNSCALED_HEIGHT = 740;

/** Tells whether a large card fits in a screen's footer, near the thumb, with room left to scroll. */
export function useCanPinCard() {
	const { height } = useWindowDimensions();
	const { top } = useSafeAreaInsets();
	return (height - top) / useTheme().textScale >= MIN_UNSCALED_HEIGHT;
}
