import { getLocalDate, getMonth } from '@fernshade/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import Field from './Field';
import IconButton from './IconButton';
import MonthCalendar from './MonthCalendar';
import PickerButton from './PickerButton';

/** Picks a `YYYY-MM-DD` date from a calendar that opens below. `children` sit beside the button. */
export default function DateField({
	label,
	hint,
	error,
	value,
	onChange,
	allowsFuture,
	isClearable,
	children,
}) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = getLocalDate(useGetNow()());
	const [openMonth, setOpenMonth] = useState(null);

	function selectDate(date) {
		setOpenMonth(null);
		onChange(date);
	}

	return (
		<Field label={label} hint={hint} error={error}>
			<View className="flex-row flex-wrap items-center gap-2">
				<PickerButton
					icon={CalendarDays}
					fieldLabel={t('calendar.dateOf', { label })}
					label={value ? formatDay(value, today) : t('notSet')}
					aria-expanded={openMonth !== null}
					onPress={() => setOpenMonth(openMonth ? null : getMonth(value ?? today))}
				/>
				{isClearable && value !== null && (
					<IconButton
						icon={X}
						label={t('clearField', { label })}
						onPress={() => selectDate(null)}
					/>
				)}
				{children}
			</View>
			{openMonth !== null && (
				<MonthCalendar
					month={openMonth}
					onMonthChange={setOpenMonth}
					maxDate={allowsFuture ? undefined : today}
					getMarking={(date) =>
						date === value && { fillTone: 'primary', description: t('calendar.selected') }
					}
					onDayPress={selectDate}
				/>
			)}
		</Field>
	);
}
