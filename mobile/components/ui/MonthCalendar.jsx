import {
	addDays,
	getLocalDate,
	getMonth,
	getMonthBounds,
	getWeekday,
	listDates,
} from '@fernshade/core/time';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import CalendarDay from './CalendarDay';
import Card from './Card';
import MonthStepper from './MonthStepper';
import Text from './Text';

// The library reads its theme once, so it gets no color: the card and the cells draw the palette.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const EmptyHeader = () => null;

/**
 * A month on a card. `getMarking(date)` may return `{ fillTone, ringTone, dotTone, description }`,
 * where tones are palette keys and `description` says the same in words.
 */
export default function MonthCalendar({
	month,
	onMonthChange,
	maxDate,
	getMarking,
	onDayPress,
	footer,
}) {
	const { formatDate, firstWeekday } = useFormatters();
	const today = getLocalDate(useGetNow()());
	const { startDate, endDate } = getMonthBounds(month);
	const weekStartDate = addDays(startDate, firstWeekday - getWeekday(startDate));
	const markedDates = Object.fromEntries(
		listDates(startDate, endDate).map((date) => [
			date,
			{
				isDisabled: date > maxDate,
				ringTone: date === today ? 'foreground' : undefined,
				...getMarking(date),
			},
		]),
	);

	return (
		<Card contentClassName="gap-0 p-0 pb-1" footer={footer}>
			<MonthStepper
				month={month}
				maxMonth={maxDate && getMonth(maxDate)}
				onChange={onMonthChange}
			/>
			<View aria-hidden className="flex-row border-t border-border px-[5px] pt-2">
				{listDates(weekStartDate, addDays(weekStartDate, 6)).map((date) => (
					<Text
						key={date}
						variant="caption"
						tone="muted"
						maxScale={1.5}
						className="flex-1 text-center"
					>
						{formatDate(date, 'weekdayInitial')}
					</Text>
				))}
			</View>
			<Calendar
				key={month}
				// Mid-month, so that no UTC offset can move the library into a neighboring month.
				current={`${month}-15`}
				firstDay={firstWeekday}
				hideExtraDays
				disableMonthChange
				theme={CALENDAR_THEME}
				customHeader={EmptyHeader}
				dayComponent={CalendarDay}
				markedDates={markedDates}
				onDayPress={({ dateString }) => onDayPress(dateString)}
			/>
		</Card>
	);
}
