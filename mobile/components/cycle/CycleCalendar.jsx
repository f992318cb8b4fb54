import { findOverlappingPeriod } from '@fernshade/core/schemas';
import { getMonth } from '@fernshade/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LegendEntry from '@/components/charts/LegendEntry';
import MonthCalendar from '@/components/ui/MonthCalendar';
import { loadStatistics } from '@/database/statisticsRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { getCycleDay } from './cycleDay';

function Legend({ hasUnendedPeriod }) {
	const { t } = useTranslation('cycle');
	return (
		<View className="flex-1 flex-row flex-wrap gap-x-4 py-2">
			<LegendEntry label={t('legend.period')}>
				<View className="h-4 w-4 rounded-full bg-cycle" />
			</LegendEntry>
			<LegendEntry label={t('legend.attack')}>
				<View className="h-4 w-4 items-center justify-center rounded-full border-[1.5px] border-pain">
					<View className="h-1 w-1 rounded-full bg-pain" />
				</View>
			</LegendEntry>
			{hasUnendedPeriod && (
				<LegendEntry label={t('legend.unended')}>
					<View className="h-4 w-4 rounded-full border-[1.5px] border-cycle" />
				</LegendEntry>
			)}
		</View>
	);
}

/** Marks period days and attack days. */
export default function CycleCalendar({ periods, today, onDayPress }) {
	const { t } = useTranslation('cycle');
	const [month, setMonth] = useState(getMonth(today));
	const { days = [] } =
		useTrackingQuery(loadStatistics, { startMonth: month, endMonth: month }).data ?? {};
	const isAttackDay = (date) => days.some((day) => day.date === date && day.status === 'attack');
	const { isAwaitingEnd, endablePeriod: currentPeriod } = getCycleDay(periods, today);

	function getPeriodMark(date) {
		const period = findOverlappingPeriod(periods, { startDate: date });
		if (!period)
			return isAwaitingEnd && date > currentPeriod.startDate && date <= today ? 'unended' : null;
		if (date === period.startDate) return 'start';
		return date === period.endDate ? 'end' : 'period';
	}

	function getMarking(date) {
		const periodMark = getPeriodMark(date);
		const marks = [periodMark, isAttackDay(date) && 'attack'].filter(Boolean);
		return {
			...(isAttackDay(date) && { ringTone: 'pain', dotTone: 'pain' }),
			...(periodMark && { [periodMark === 'unended' ? 'ringTone' : 'fillTone']: 'cycle' }),
			description: marks.map((mark) => t(`marks.${mark}`)).join(', '),
		};
	}

	return (
		<MonthCalendar
			month={month}
			maxDate={today}
			getMarking={getMarking}
			onMonthChange={setMonth}
			onDayPress={onDayPress}
			footer={<Legend hasUnendedPeriod={isAwaitingEnd} />}
		/>
	);
}
