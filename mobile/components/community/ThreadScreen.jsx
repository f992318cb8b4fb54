import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import PagedList from './PagedList';
import PostActionButton from './PostActionButton';
import PostCard from './PostCard';
import { getPostingRestriction } from './postingRestriction';
import PostMenuSheet from './PostMenuSheet';
import ReportSheet from './ReportSheet';
import { usePostActions } from './usePostActions';
import { usePublishedPost } from './usePublishedPost';
import { useScrollToPost } from './useScrollToPost';
import { useThread } from './useThread';

function ThreadHeader({ post, restriction, actions, onOpenMenu }) {
	const { t } = useTranslation('community');
	const footer = post.state === 'visible' && (
		<>
			<PostActionButton post={post} field="isFollowing" onPress={actions.toggleFollow} />
			<PostActionButton post={post} field="isSaved" onPress={actions.toggleSave} />
			{!post.isAuthor && (
				<PostActionButton post={post} field="isReported" onPress={actions.openReport} />
			)}
		</>
	);
	return (
		<View className="gap-2.5 pb-2">
			<PostCard post={post} footer={footer} onOpenMenu={onOpenMenu} />
			{Boolean(restriction) && <Banner icon={Lock} description={t(`refusals.${restriction}`)} />}
			{post.replyCount > 0 && (
				<Text role="heading" aria-level={2} variant="label" className="pt-1.5">
					{t('thread.replies', { count: post.replyCount })}
				</Text>
			)}
		</View>
	);
}

function ThreadView({ threadId, replyId }) {
	const { t } = useTranslation('community');
	const { list, post, spaceName, firstUnreadReplyId } = useThread(threadId);
	const [menuPost, setMenuPost] = useState(null);
	const [reportedPost, setReportedPost] = useState(null);
	const actions = usePostActions(setReportedPost);
	const publishedPost = usePublishedPost();
	const highlightedId =
		publishedPost?.parentId === threadId ? publishedPost.id : (replyId ?? firstUnreadReplyId);
	const scrollProps = useScrollToPost(list, highlightedId);
	const restriction = list.firstPage && getPostingRestriction(list.firstPage);

	const replyButton = post && !restriction && (
		<Button
			icon={Reply}
			label={t('thread.reply')}
			disabled={list.isOffline}
			onPress={() => router.navigate(`/compose?threadId=${threadId}`)}
		/>
	);
	return (
		<Screen title={spaceName ?? t('thread.title')} isScrollable={false} footer={replyButton}>
			<PagedList
				{...scrollProps}
				list={list}
				renderItem={({ item }) => (
					<PostCard
						post={item}
						isHighlighted={item.id === highlightedId}
						onOpenMenu={setMenuPost}
					/>
				)}
				ListHeaderComponent={
					post && (
						<ThreadHeader
							post={post}
							restriction={restriction}
							actions={actions}
							onOpenMenu={setMenuPost}
						/>
					)
				}
				emptyState={
					!restriction && (
						<EmptyState
							icon={MessageCircle}
							title={t('thread.replies', { count: 0 })}
							description={t(post?.isFollowing ? 'thread.emptyFollowing' : 'thread.empty')}
						/>
					)
				}
			/>
			{menuPost && (
				<PostMenuSheet
					post={menuPost}
					isModerator={list.firstPage?.space.isModerator}
					actions={actions}
					onClose={() => setMenuPost(null)}
				/>
			)}
			{reportedPost && <ReportSheet post={reportedPost} onClose={() => setReportedPost(null)} />}
		</Screen>
	);
}

/** Opens at the reply in the parameter `replyId`, or else at the first one that is unread. */
export default function ThreadScreen() {
	const { id: threadId, replyId } = useLocalSearchParams();
	// A pressed notification changes the parameters of a mounted route.
	return <ThreadView key={`${threadId}/${replyId}`} threadId={threadId} replyId={replyId} />;
}
