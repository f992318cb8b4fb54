import { useIsFocused } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { cn } from '@/lib/utils';
import { useOverlayStore } from '@/stores/overlayStore';
import ScreenHeader from './ScreenHeader';
import ToastOutlet from './ToastOutlet';

function ScreenToast() {
	const hasOpenSheet = useOverlayStore((state) => state.sheetIds.length > 0);
	return useIsFocused() && !hasOpenSheet && <ToastOutlet />;
}

/**
 * The shell of every route: header, scrolling content, toast and a `footer` for the main action,
 * clear of the safe areas. `kind` is `tab`, `detail` (back arrow) or `sheet` (close button). A screen
 * whose child is a FlashList sets `isScrollable={false}`.
 */
export default function Screen({
	kind = 'detail',
	title,
	headerAccessory,
	onClose = goBack,
	footer,
	isScrollable = true,
	scrollRef,
	contentClassName,
	children,
}) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
		>
			{title !== undefined && (
				<ScreenHeader kind={kind} title={title} accessory={headerAccessory} onClose={onClose} />
			)}
			{isScrollable ? (
				<ScrollView
					ref={scrollRef}
					tabIndex={0}
					className="flex-1"
					contentContainerClassName={cn(
						'grow px-4 pb-4 pt-1',
						kind === 'sheet' ? 'gap-4' : 'gap-2.5',
						contentClassName,
					)}
					keyboardShouldPersistTaps="handled"
				>
					{children}
				</ScrollView>
			) : (
				<View className="flex-1">{children}</View>
			)}
			<ScreenToast />
			{footer && <View className="gap-2.5 px-4 pb-3 pt-1.5">{footer}</View>}
		</View>
	);
}
