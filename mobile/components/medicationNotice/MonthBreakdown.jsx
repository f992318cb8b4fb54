import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDrugClass, joinDetails } from '@/components/medications/medicationLabels';
import MonthCalendar from '@/components/ui/MonthCalendar';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import DayDosesSheet from './DayDosesSheet';
import DaySplitCard from './DaySplitCard';

/** The days behind one month's figure, and their split by medication and by class. */
export default function MonthBreakdown({ monthStatistics, today, onMonthChange }) {
	const { t } = useTranslation('medications');
	const { formatDate } = useFormatters();
	const [openDate, setOpenDate] = useState(null);
	const { month, days, hasEntries, acuteMedicationDayCount: totalDayCount } = monthStatistics;
	const monthName = formatDate(month, 'month');

	function getMarking(date) {
		const day = days.find((candidate) => candidate.date === date);
		return (
			day.hasAcuteMedication && {
				fillTone: 'primary',
				description: t('detail.dayMark', { names: day.acuteMedicationNames.join(', ') }),
			}
		);
	}

	function toMedicationRow({ key, name, dayCount }) {
		const dates = days
			.filter(({ acuteMedicationNames }) => acuteMedicationNames.includes(name))
			.map(({ date }) => Number(date.slice(-2)))
			.join(', ');
		return {
			key,
			label: name,
			dayCount,
			detail: t('detail.dates', { dates, month: formatDate(month, 'monthShort') }),
		};
	}

	const total = hasEntries ? t('dayCount', { count: totalDayCount }) : t('history:noEntries');
	return (
		<>
			<MonthCalendar
				month={month}
				maxDate={today}
				getMarking={getMarking}
				onMonthChange={onMonthChange}
				onDayPress={setOpenDate}
				footer={
					<Text variant="secondary" tone="muted" className="shrink py-2">
						{joinDetails(total, t('detail.calendarHint'))}
					</Text>
				}
			/>
			{totalDayCount > 0 && (
				<>
					<DaySplitCard
						title={t('detail.byMedication', { month: monthName })}
						rows={monthStatistics.acuteDaysByMedication.map(toMedicationRow)}
						totalDayCount={totalDayCount}
					/>
					<DaySplitCard
						title={t('detail.byClass', { month: monthName })}
						rows={monthStatistics.acuteDaysByClass.map((entry) => ({
							...entry,
							label: describeDrugClass(entry.drugClass),
						}))}
						totalDayCount={totalDayCount}
					/>
				</>
			)}
			{openDate !== null && <DayDosesSheet date={openDate} onClose={() => setOpenDate(null)} />}
		</>
	);
}
