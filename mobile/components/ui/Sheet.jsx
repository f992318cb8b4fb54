import { Portal } from '@rn-primitives/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { Animated, BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { registerSheet, useOverlayStore } from '@/stores/overlayStore';
import Pressable from './Pressable';
import ScreenHeader from './ScreenHeader';
import ToastOutlet from './ToastOutlet';

const SLIDE_DISTANCE = 120;
const SLIDE_ANIMATION = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

function SheetPanel({ sheetId, title, onClose, footer, children }) {
	const insets = useSafeAreaInsets();
	const { isMotionReduced } = useTheme();
	// A sheet that is not registered yet is the newest; it must not be inert, or autoFocus would fail.
	const isTopmost = useOverlayStore(
		({ sheetIds }) => sheetIds.at(-1) === sheetId || !sheetIds.includes(sheetId),
	);
	const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

	useEffect(() => registerSheet(sheetId), [sheetId]);
	useEffect(() => {
		if (!isMotionReduced) Animated.timing(translateY, SLIDE_ANIMATION).start();
	}, [isMotionReduced, translateY]);
	useEffect(() => {
		if (Platform.OS !== 'android') return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			if (isTopmost) onClose();
			return isTopmost;
		});
		return () => subscription.remove();
	}, [isTopmost, onClose]);

	return (
		<View
			className="absolute inset-0 overflow-hidden bg-black/60"
			aria-hidden={!isTopmost}
			inert={!isTopmost}
		>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={onClose}
				style={{ flexGrow: 1, minHeight: insets.top + 16 }}
			/>
			<Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
				<View
					role="dialog"
					aria-modal
					aria-label={title}
					onAccessibilityEscape={onClose}
					className="shrink rounded-t-3xl border border-b-0 border-border bg-background pt-1"
					style={{ paddingBottom: insets.bottom }}
				>
					<ScreenHeader kind="sheet" title={title} onClose={onClose} />
					<ScrollView
						tabIndex={0}
						className="grow-0"
						contentContainerClassName="gap-4 px-4 pb-4 pt-1"
						keyboardShouldPersistTaps="handled"
					>
						{children}
					</ScrollView>
					{isTopmost && <ToastOutlet />}
					{footer && <View className="gap-2.5 px-4 pb-3 pt-1.5">{footer}</View>}
				</View>
			</Animated.View>
		</View>
	);
}

/**
 * A bottom sheet over the current screen, open while it is mounted. Its children render in a
 * portal, one commit later: keep a text input's state inside them, as `BoundField` does.
 */
export default function Sheet(props) {
	const sheetId = useId();
	useEffect(() => Keyboard.dismiss(), []);
	return (
		useIsFocused() && (
			<Portal name={sheetId} hostName="sheets">
				<SheetPanel key={sheetId} sheetId={sheetId} {...props} />
			</Portal>
		)
	);
}
