// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule asks for.
import { Pressable as NativePressable } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { recordPress } from '@/stores/tapGuardStore';

/**
 * React Native's `Pressable`, without Android's touch sound in Migraine Mode. It records each press
 * for `TapGuard`.
 */
export default function Pressable({ onPress, ...props }) {
	const { isMigraineMode } = useTheme();

	function handlePress(event) {
		recordPress(event);
		onPress?.(event);
	}

	return <NativePressable android_disableSound={isMigraineMode} onPress={handlePress} {...props} />;
}
