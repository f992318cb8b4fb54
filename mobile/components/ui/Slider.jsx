import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/context/ThemeContext';
import Text from './Text';

const THUMB_SIZE = 36;
const DRAG_THRESHOLD = 6;
const STEPS_BY_COMMAND = {
	increment: 1,
	ArrowRight: 1,
	ArrowUp: 1,
	decrement: -1,
	ArrowLeft: -1,
	ArrowDown: -1,
	Home: -Infinity,
	End: Infinity,
};

/**
 * Chooses one of `stops`, each `{ value, label }`, by drag, tap, keyboard or screen reader. `value`
 * may be null. `onPreview` follows a drag, with null at its end; `onChange` reports the choice.
 */
export default function Slider({
	label,
	stops,
	value,
	valueText,
	tone = 'primary',
	onChange,
	onPreview,
}) {
	const { colors } = useTheme();
	const [width, setWidth] = useState(0);
	const [dragIndex, setDragIndex] = useState(null);
	const selectedIndex = dragIndex ?? stops.findIndex((stop) => stop.value === value);
	const isSet = selectedIndex >= 0;
	const thumbPosition = `${((selectedIndex + 0.5) / stops.length) * 100}%`;

	const clampIndex = (index) => Math.min(Math.max(index, 0), stops.length - 1);
	const getIndexAt = ({ x }) => clampIndex(Math.floor((x / width) * stops.length));
	const selectIndex = (index) => onChange(stops[index].value);

	function previewIndex(index) {
		setDragIndex(index);
		onPreview?.(stops[index]?.value ?? null);
	}

	function handleCommand(command) {
		if (command in STEPS_BY_COMMAND)
			selectIndex(clampIndex(selectedIndex + STEPS_BY_COMMAND[command]));
	}

	const handleGestureEnd = (event, isSuccessful) => isSuccessful && selectIndex(getIndexAt(event));
	const gesture = Gesture.Race(
		Gesture.Pan()
			.runOnJS(true)
			.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
			.onUpdate((event) => previewIndex(getIndexAt(event)))
			.onEnd(handleGestureEnd)
			.onFinalize(() => previewIndex(null)),
		// A slow press still counts as a tap.
		Gesture.Tap()
			.runOnJS(true)
			.maxDuration(10_000)
			.maxDistance(4 * DRAG_THRESHOLD)
			.onEnd(handleGestureEnd),
	);

	return (
		<GestureHandlerRootView style={{ alignSelf: 'stretch' }}>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<View
					accessible
					collapsable={false}
					// iOS gives `role="slider"` no adjustable trait, without which VoiceOver cannot step it.
					accessibilityRole="adjustable"
					tabIndex={0}
					aria-label={label}
					aria-valuemin={0}
					aria-valuemax={stops.length - 1}
					aria-valuenow={clampIndex(selectedIndex)}
					aria-valuetext={valueText}
					accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
					onAccessibilityAction={(event) => handleCommand(event.nativeEvent.actionName)}
					onKeyDown={(event) => handleCommand(event.nativeEvent.key)}
					onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				>
					<View className="h-12 justify-center">
						<View className="h-3 overflow-hidden rounded-full bg-muted">
							{isSet && (
								<View
									className="h-3"
									style={{ width: thumbPosition, backgroundColor: colors[tone] }}
								/>
							)}
						</View>
						<View className="absolute inset-x-0 flex-row justify-around">
							{stops.map((stop, index) => (
								<View
									key={stop.value}
									className="h-1 w-1 rounded-full bg-muted-foreground"
									style={{ opacity: index > selectedIndex ? 1 : 0 }}
								/>
							))}
						</View>
						{isSet && (
							<View
								className="absolute rounded-full border-2 border-card"
								style={{
									left: thumbPosition,
									marginLeft: -THUMB_SIZE / 2,
									width: THUMB_SIZE,
									height: THUMB_SIZE,
									backgroundColor: colors[tone],
								}}
							/>
						)}
					</View>
					<View className="flex-row pb-1">
						{stops.map((stop, index) => (
							<Text
								key={stop.value}
								variant="secondary"
								tone={index === selectedIndex ? tone : 'muted'}
								weight={index === selectedIndex ? 'semibold' : 'regular'}
								maxScale={1.25}
								className="flex-1 text-center"
							>
								{stop.label}
							</Text>
						))}
					</View>
				</View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
}
