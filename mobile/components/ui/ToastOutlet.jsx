import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useTheme } from '@/context/ThemeContext';
import { startTapGuard } from '@/stores/tapGuardStore';
import { hideToast, useToastStore } from '@/stores/toastStore';
import Button from './Button';
import Row from './Row';
import Text from './Text';

function ToastCard({ toast: { message, isError, action }, onLayout }) {
	function runAction() {
		startTapGuard();
		hideToast();
		action.onPress();
	}
	return (
		<View className="w-full px-4 py-1.5" onLayout={onLayout}>
			<Row
				isMirrored
				role={isError ? 'alert' : 'status'}
				className="min-h-11 rounded-xl border border-border bg-muted px-4"
			>
				<Text
					variant="secondary"
					tone={isError ? 'destructive' : 'default'}
					className="max-w-full flex-1 py-2"
				>
					{message}
				</Text>
				{action && <Button variant="link" size="small" label={action.label} onPress={runAction} />}
			</Row>
		</View>
	);
}

const TOAST_CONFIG = { message: ({ props }) => <ToastCard {...props} />, empty: () => null };
const ANIMATION_DURATION_MS = 160;

function VisibleToast({ toast }) {
	const { isMotionReduced } = useTheme();
	const [height, setHeight] = useState(0);

	useEffect(() => {
		Toast.show({
			type: 'message',
			props: { toast, onLayout: (event) => setHeight(event.nativeEvent.layout.height) },
			visibilityTime: toast.expiresAtMs - performance.now(),
			animationConfig: { type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS },
			onHide: hideToast,
		});
	}, [toast, isMotionReduced]);

	return (
		<View className="overflow-hidden" style={{ height }}>
			<Toast
				config={TOAST_CONFIG}
				type="empty"
				position="bottom"
				bottomOffset={0}
				avoidKeyboard={false}
				swipeable={false}
			/>
		</View>
	);
}

/** Shows the current toast in space of its own, so that it never covers a control. */
export default function ToastOutlet() {
	const toast = useToastStore((state) => state.toast);
	return toast && <VisibleToast toast={toast} />;
}
