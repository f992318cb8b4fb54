import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import Pressable from './Pressable';
import Text from './Text';

/** One cell of `MonthCalendar`, with the props of react-native-calendars' `dayComponent`. */
export default function CalendarDay({ date, marking, onPress }) {
	const { colors } = useTheme();
	const { formatDate } = useFormatters();
	const { fillTone, ringTone, dotTone, description, isDisabled } = marking;
	const unfilledTone = isDisabled ? 'muted' : 'default';
	return (
		<Pressable
			role="button"
			aria-label={[formatDate(date.dateString, 'full'), description].filter(Boolean).join(', ')}
			disabled={isDisabled}
			onPress={() => onPress(date)}
			className="h-11 w-full items-center justify-center active:opacity-70"
		>
			<View
				className="h-9 w-9 items-center justify-center rounded-full border-[1.5px]"
				style={{
					backgroundColor: colors[fillTone],
					borderColor: colors[ringTone ?? fillTone] ?? 'transparent',
					opacity: isDisabled ? 0.55 : 1,
				}}
			>
				<Text
					variant="secondary"
					tone={fillTone ? 'background' : unfilledTone}
					weight={fillTone ? 'semibold' : 'regular'}
					maxScale={1.35}
				>
					{date.day}
				</Text>
				{dotTone && (
					<View
						className="absolute bottom-0.5 h-1 w-1 rounded-full"
						style={{ backgroundColor: colors[fillTone ? 'background' : dotTone] }}
					/>
				)}
			</View>
		</Pressable>
	);
}
