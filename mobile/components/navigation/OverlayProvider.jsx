import { PortalHost } from '@rn-primitives/portal';
import { View } from 'react-native';
import DialogHost from '@/components/ui/DialogHost';
import { useOverlayStore } from '@/stores/overlayStore';
import AccountGate from './AccountGate';
import KeyboardSafeArea from './KeyboardSafeArea';
import TapGuard from './TapGuard';

/** Layers sheets over the screens and the dialog over both, hiding what is covered from screen readers. */
export default function OverlayProvider({ children }) {
	const hasSheet = useOverlayStore((state) => state.sheetIds.length > 0);
	const hasDialog = useOverlayStore((state) => state.dialog !== null);
	return (
		<KeyboardSafeArea>
			<View
				className="flex-1 bg-background"
				collapsable={false}
				aria-hidden={hasDialog}
				inert={hasDialog}
			>
				<View className="flex-1" collapsable={false} aria-hidden={hasSheet} inert={hasSheet}>
					{children}
				</View>
				<AccountGate>
					<PortalHost name="sheets" />
				</AccountGate>
			</View>
			<DialogHost />
			<TapGuard />
		</KeyboardSafeArea>
	);
}
