import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { QUERY_KEYS } from '@/api/queryKeys';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useAccount } from '@/context/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PagedList from './PagedList';
import { getCachedItems } from './postCache';
import { getFeedOptions } from './postLists';
import PostPreviewCard from './PostPreviewCard';
import SpaceHeader from './SpaceHeader';
import { usePostToggle } from './usePostToggle';
import { usePublishedPost } from './usePublishedPost';
import { useScrollToPost } from './useScrollToPost';

export default function FeedScreen() {
	const { t } = useTranslation('community');
	const { id: spaceId } = useLocalSearchParams();
	const { queryClient } = useAccount();
	const list = usePagedQuery(getFeedOptions(spaceId));
	const space =
		list.firstPage?.space ??
		getCachedItems(queryClient, QUERY_KEYS.spaces).find(({ id }) => id === spaceId);
	const toggleSave = usePostToggle('isSaved');
	const publishedId = usePublishedPost()?.id;
	const isNewestThread = publishedId === list.items?.[0]?.id;
	const scrollProps = useScrollToPost(list, isNewestThread ? publishedId : undefined);

	const composeButton = space && !space.isReadOnly && (
		<Button
			icon={SquarePen}
			label={t('compose.thread.title')}
			disabled={list.isOffline}
			onPress={() => router.navigate(`/compose?spaceId=${spaceId}`)}
		/>
	);
	return (
		<Screen title={space?.name ?? t('feed.title')} isScrollable={false} footer={composeButton}>
			<PagedList
				{...scrollProps}
				list={list}
				renderItem={({ item }) => <PostPreviewCard post={item} onToggleSave={toggleSave} />}
				ListHeaderComponent={
					space && <SpaceHeader space={space} hasThreads={list.items?.length > 0} />
				}
				emptyState={
					<EmptyState
						icon={MessagesSquare}
						title={t('feed.emptyTitle')}
						description={!space?.isReadOnly && t('feed.emptyDescription')}
					/>
				}
			/>
		</Screen>
	);
}
