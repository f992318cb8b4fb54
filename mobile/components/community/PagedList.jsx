import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import Button from '@/components/ui/Button';
import CardList from '@/components/ui/CardList';
import EmptyState from '@/components/ui/EmptyState';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import OfflineBanner from './OfflineBanner';

const LOADING_QUERY = {};

function RetryRow({ message, onRetry, className }) {
	const { t } = useTranslation();
	return (
		<View className={className}>
			<Row isMirrored role="alert" className="rounded-xl bg-muted px-4">
				<Text variant="secondary" className="shrink py-2">
					{message}
				</Text>
				<Button variant="link" size="small" label={t('retry')} onPress={() => onRetry()} />
			</Row>
		</View>
	);
}

function ListPlaceholder({ list: { query, isRestoring }, emptyState }) {
	const { t } = useTranslation('community');
	if (query.error?.code === 'not_found')
		return <EmptyState icon={SearchX} title={t('list.notFound')} />;
	return (
		<QueryBoundary query={isRestoring ? LOADING_QUERY : query}>{() => emptyState}</QueryBoundary>
	);
}

function NextPageStatus({ list: { query, isOffline } }) {
	const { t } = useTranslation('community');
	if (!query.hasNextPage) return null;
	if (query.isFetchNextPageError && !query.isFetching && !isOffline)
		return (
			<RetryRow message={t('list.pageFailed')} onRetry={query.fetchNextPage} className="pt-2.5" />
		);
	return (
		<Text variant="secondary" tone="muted" className="py-4 text-center">
			{t(isOffline ? 'list.moreWhenOnline' : 'list.loadingMore')}
		</Text>
	);
}

/**
 * Shows the result of `usePagedQuery` as cards, with pull to refresh, paging and the loading, error
 * and offline states. Other props go to `CardList`.
 */
export default function PagedList({ list, emptyState, ...props }) {
	const { t } = useTranslation('community');
	const { colors, isMotionReduced } = useTheme();
	const [isRefreshing, setIsRefreshing] = useState(false);
	const { query, items, isOffline } = list;

	async function refreshList() {
		setIsRefreshing(true);
		await query.refetch();
		setIsRefreshing(false);
	}

	async function loadNextPage() {
		// The end is reported once, so a request that arrives during a refetch waits for it.
		const result = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
		if (result.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
	}

	return (
		<>
			{isOffline && <OfflineBanner hasCachedContent={Boolean(items)} />}
			{query.isRefetchError && !isOffline && (
				<RetryRow
					message={t('list.refreshFailed')}
					onRetry={query.refetch}
					className="px-4 pb-1.5"
				/>
			)}
			<CardList
				data={items}
				onEndReached={loadNextPage}
				onEndReachedThreshold={1.5}
				refreshControl={
					<RefreshControl
						refreshing={isRefreshing && !isOffline && !isMotionReduced}
						onRefresh={refreshList}
						tintColor={colors.mutedForeground}
						colors={[colors.primary]}
						progressBackgroundColor={colors.muted}
					/>
				}
				ListEmptyComponent={<ListPlaceholder list={list} emptyState={emptyState} />}
				ListFooterComponent={<NextPageStatus list={list} />}
				{...props}
			/>
		</>
	);
}
