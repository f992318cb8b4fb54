// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule asks for.
import { Pressable as NativePressable } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** React Native's `Pressable`, without Android's touch sound in Migraine Mode. */
export default function Pressable(props) {
	const { isMigraineMode } = useTheme();
	return <NativePressable android_disableSound={isMigraineMode} {...props} />;
}
