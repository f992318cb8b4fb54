import { getLocalDate } from '@fernshade/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import CardList from '@/components/ui/CardList';
import EmptyState from '@/components/ui/EmptyState';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { listPeriods } from '@/database/cycleRepository';
import { useGetNow } from '@/hooks/useGetNow';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import CycleCalendar from './CycleCalendar';
import { getCycleDay } from './cycleDay';
import CycleDaySheet from './CycleDaySheet';
import PeriodCard from './PeriodCard';
import { openPeriodEditor, usePeriodActions } from './usePeriodActions';

// `today` is part of the result, so that the screen renders again after midnight.
const loadCycle = async (reader, { now }) => ({
	periods: await listPeriods(reader),
	today: getLocalDate(now),
});

function TodayButton({ periods, today }) {
	const { t } = useTranslation('cycle');
	const { markStart, markEnd } = usePeriodActions();
	const { coveringPeriod, endablePeriod, isAwaitingEnd } = getCycleDay(periods, today);
	if (isAwaitingEnd)
		return <Button label={t('endedToday')} onPress={() => markEnd(endablePeriod, today)} />;
	if (!coveringPeriod) return <Button label={t('startedToday')} onPress={() => markStart(today)} />;
	return (
		<Button
			variant="accent"
			size="large"
			label={t('day.edit.title')}
			onPress={() => openPeriodEditor(coveringPeriod)}
		/>
	);
}

export default function CycleScreen() {
	const { t } = useTranslation('cycle');
	const getNow = useGetNow();
	const [selectedDate, setSelectedDate] = useState(null);
	const query = useTrackingQuery(loadCycle);
	const { periods = [], today = getLocalDate(getNow()) } = query.data ?? {};
	const listItems = periods
		.map((period, index) => ({ id: period.id, period, nextPeriod: periods[index + 1] }))
		.reverse();

	return (
		<Screen
			title={t('more.cycle')}
			isScrollable={false}
			footer={query.data && <TodayButton {...query.data} />}
		>
			<CardList
				data={listItems}
				renderItem={({ item }) => <PeriodCard {...item} />}
				ListHeaderComponent={
					<View className="gap-2 pb-2">
						<CycleCalendar periods={periods} today={today} onDayPress={setSelectedDate} />
						{periods.length > 0 && (
							<>
								<Text variant="secondary" tone="muted">
									{t('hint')}
								</Text>
								<Text role="heading" aria-level={2} variant="label" className="pt-2">
									{t('periods')}
								</Text>
							</>
						)}
					</View>
				}
				ListEmptyComponent={
					<QueryBoundary query={query}>
						{() => (
							<EmptyState
								icon={Droplet}
								title={t('empty.title')}
								description={t('empty.description')}
							/>
						)}
					</QueryBoundary>
				}
			/>
			{selectedDate !== null && (
				<CycleDaySheet
					date={selectedDate}
					periods={periods}
					onClose={() => setSelectedDate(null)}
				/>
			)}
		</Screen>
	);
}
