import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks the whole app above the keyboard, which neither iOS nor edge-to-edge Android does. There
 * is only one, because a `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
 */
export default function KeyboardSafeArea({ children }) {
	const insets = useSafeAreaInsets();
	return (
		// The negative offset leaves the children's bottom inset behind the keyboard.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={{ flex: 1 }}
		>
			{/* Sheets and dialogs are positioned absolutely, so they would ignore the padding. */}
			<View className="flex-1">{children}</View>
		</KeyboardAvoidingView>
	);
}
