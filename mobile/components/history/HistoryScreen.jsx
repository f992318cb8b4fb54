import { getLocalDate } from '@fernshade/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FirstDownloadGate from '@/components/account/FirstDownloadGate';
import CardList from '@/components/ui/CardList';
import EmptyState from '@/components/ui/EmptyState';
import FloatingButton from '@/components/ui/FloatingButton';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { loadHistoryOverview } from '@/database/historyRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import AddEntrySheet from './AddEntrySheet';
import HistoryCalendar from './HistoryCalendar';
import HistoryEntryCard from './HistoryEntryCard';
import { useHistoryFilter } from './useHistoryFilter';

const INITIAL_RECORD_COUNT = 30;

export default function HistoryScreen() {
	const { t } = useTranslation('history');
	const { formatDate } = useFormatters();
	const today = getLocalDate(useGetNow()());
	const [filter, setFilter] = useHistoryFilter(today);
	const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
	const [isAdding, setIsAdding] = useState(false);
	const query = useTrackingQuery(loadHistoryOverview, {
		month: filter.month,
		range: filter.range,
		recordCount,
	});
	const rangeTitle =
		filter.range &&
		(filter.date ? formatDate(filter.date, 'full') : formatDate(filter.month, 'monthYear'));

	if (!query.data) {
		return (
			<Screen kind="tab" title={t('tabs.history')}>
				<QueryBoundary query={query} />
			</Screen>
		);
	}

	function loadOlderEntries() {
		// The list is reloaded from its top, so doubling keeps the total work linear.
		if (query.data.hasMore && !query.isPlaceholderData) setRecordCount(recordCount * 2);
	}

	return (
		<Screen kind="tab" title={t('tabs.history')} isScrollable={false}>
			<CardList
				data={query.data.entries}
				renderItem={({ item }) => <HistoryEntryCard entry={item} today={today} />}
				onEndReached={loadOlderEntries}
				ListHeaderComponent={
					<View className="gap-4 pb-2">
						<HistoryCalendar
							filter={filter}
							monthStatistics={query.data.monthStatistics}
							today={today}
							onFilterChange={setFilter}
						/>
						<Text role="heading" aria-level={2} variant="label">
							{rangeTitle ?? t('allEntries')}
						</Text>
					</View>
				}
				ListEmptyComponent={
					<FirstDownloadGate>
						<EmptyState
							icon={CalendarDays}
							title={t(filter.range ? 'empty.filteredTitle' : 'empty.title')}
							description={t('empty.description')}
						/>
					</FirstDownloadGate>
				}
				floatingButton={
					<FloatingButton icon={Plus} label={t('add.title')} onPress={() => setIsAdding(true)} />
				}
			/>
			{isAdding && <AddEntrySheet date={filter.date} onClose={() => setIsAdding(false)} />}
		</Screen>
	);
}
