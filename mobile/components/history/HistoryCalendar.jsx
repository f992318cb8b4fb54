import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import MonthCalendar from '@/components/ui/MonthCalendar';
import Text from '@/components/ui/Text';

/** Marks a month's attack and medication days. Choosing a month or a day filters the list. */
export default function HistoryCalendar({
	filter: { month, date, range },
	monthStatistics,
	today,
	onFilterChange,
}) {
	const { t } = useTranslation('history');

	function getMarking(markedDate) {
		const day = monthStatistics?.days.find((candidate) => candidate.date === markedDate);
		const isAttackDay = day?.status === 'attack';
		const isSelected = markedDate === date;
		return {
			...(isAttackDay && { fillTone: 'pain' }),
			...(day?.hasAcuteMedication && { dotTone: 'primary' }),
			...(isSelected && { fillTone: 'primary' }),
			description: [
				isAttackDay && t('marks.attack'),
				day?.hasAcuteMedication && t('marks.medication'),
				isSelected && t('calendar.selected'),
			]
				.filter(Boolean)
				.join(', '),
		};
	}

	const summary = monthStatistics?.hasEntries
		? `${t('attackDays', { count: monthStatistics.attackDayCount })} · ${t('medicationDays', { count: monthStatistics.acuteMedicationDayCount })}`
		: monthStatistics && t('noEntries');
	const footer = (
		<>
			<Text variant="secondary" tone="muted" className="shrink py-2">
				{summary}
			</Text>
			<Button
				variant="link"
				size="small"
				label={t(range ? 'showAll' : 'showMonth')}
				onPress={() => onFilterChange(range ? {} : { month })}
			/>
		</>
	);

	return (
		<MonthCalendar
			month={month}
			maxDate={today}
			getMarking={getMarking}
			onMonthChange={(newMonth) => onFilterChange({ month: newMonth })}
			onDayPress={(pressedDate) =>
				onFilterChange(pressedDate === date ? { month } : { date: pressedDate })
			}
			footer={footer}
		/>
	);
}
