import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteBlock, fetchBlocks } from '@/api/community';
import { QUERY_KEYS } from '@/api/queryKeys';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { showToast } from '@/stores/toastStore';
import PagedList from './PagedList';
import { useCommunityMutation } from './useCommunityMutation';
import { useFormatAge } from './useFormatAge';

function BlockCard({ block, isBusy, onUnblock }) {
	const { t } = useTranslation('community');
	const formatAge = useFormatAge();
	const title = block.post
		? t('blocks.postTitle', { spaceName: block.post.spaceName })
		: block.displayName;
	const footer = (
		<>
			<Text variant="secondary" tone="muted" className="shrink py-2">
				{t('blocks.age', { age: formatAge(block.createdAt) })}
			</Text>
			<Button
				variant="link"
				size="small"
				label={t('blocks.unblock')}
				aria-label={t('blocks.unblockLabel', { title })}
				isBusy={isBusy}
				onPress={() => onUnblock(block.id)}
			/>
		</>
	);
	return (
		<Card footer={footer}>
			<View className="gap-0.5">
				<Text variant="heading">{title}</Text>
				<Text variant="secondary" tone="muted" numberOfLines={block.post ? 2 : undefined}>
					{block.post ? (block.post.excerpt ?? t('refusals.post_unavailable')) : t('blocks.member')}
				</Text>
			</View>
		</Card>
	);
}

export default function BlocksScreen() {
	const { t } = useTranslation('community');
	const list = usePagedQuery({ queryKey: QUERY_KEYS.blocks, fetchPage: fetchBlocks });
	const unblocking = useCommunityMutation(deleteBlock, {
		onSuccess: () => showToast({ message: t('blocks.unblocked') }),
	});
	return (
		<Screen title={t('blocks.title')} isScrollable={false}>
			<PagedList
				list={list}
				renderItem={({ item }) => (
					<BlockCard
						block={item}
						isBusy={unblocking.isPending && unblocking.variables === item.id}
						onUnblock={unblocking.mutate}
					/>
				)}
				emptyState={
					<EmptyState
						icon={Ban}
						title={t('blocks.emptyTitle')}
						description={t('blocks.emptyDescription')}
					/>
				}
			/>
		</Screen>
	);
}
