import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Pressable from '@/components/ui/Pressable';
import Text from '@/components/ui/Text';
import { getThreadHref } from '@/lib/threadHref';
import PostActionButton from './PostActionButton';
import PostHeader from './PostHeader';
import PostPlaceholder from './PostPlaceholder';

const PREVIEW_LINE_COUNT = 5;

/** The start of a post in a feed or in Saved. It opens the post in its thread. */
export default memo(function PostPreviewCard({ post, onToggleSave }) {
	const { t } = useTranslation('community');
	const isVisible = post.state === 'visible';
	const openThread = () => router.navigate(getThreadHref(post.threadId, post.id));

	const footer = (
		<>
			<Button
				variant="link"
				size="small"
				tone="muted"
				icon={MessageCircle}
				label={
					post.parentId ? t('saved.openThread') : t('thread.replies', { count: post.replyCount })
				}
				onPress={openThread}
			/>
			{(isVisible || post.isSaved) && (
				<PostActionButton post={post} field="isSaved" onPress={onToggleSave} />
			)}
		</>
	);
	return (
		<Card role="article" contentClassName="p-0" footer={footer}>
			<Pressable role="button" onPress={openThread} className="gap-2.5 px-4 py-3 active:opacity-70">
				{isVisible ? (
					<>
						<PostHeader post={post} spaceName={post.spaceName} />
						<Text numberOfLines={PREVIEW_LINE_COUNT}>{post.body.replace(/\n\s+/g, '\n')}</Text>
					</>
				) : (
					<PostPlaceholder post={post} />
				)}
			</Pressable>
		</Card>
	);
});
