import { useEffect, useState } from 'react';
import { QUERY_KEYS } from '@/api/queryKeys';
import { getCachedItems } from '@/components/community/postCache';
import { useAccount } from '@/context/SessionContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMarkRepliesRead } from './useMarkRepliesRead';

function findFirstUnreadReplyId(queryClient, threadId) {
	return getCachedItems(queryClient, QUERY_KEYS.notifications)
		.filter(({ postId, read }) => postId === threadId && !read)
		.at(-1)?.replyId;
}

/**
 * Marks a thread's Inbox items as read and suppresses its push messages, while the calling screen
 * is visible.
 *
 * @param {string} threadId
 * @param {object} [freshPost] - The thread's first post, while its loaded replies are up to date.
 * @returns {string | undefined} The id of the first reply that was unread when the screen mounted.
 */
export function useThreadNotifications(threadId, freshPost) {
	const { notifier, queryClient } = useAccount();
	const isVisible = useIsScreenVisible();
	const [firstUnreadReplyId] = useState(() => findFirstUnreadReplyId(queryClient, threadId));
	const { mutate: markRepliesRead } = useMarkRepliesRead();

	useEffect(
		() => (isVisible ? notifier.suppressReplies(threadId) : undefined),
		[isVisible, notifier, threadId],
	);

	const mayHaveUnreadItems = freshPost?.isFollowing || Boolean(firstUnreadReplyId);
	const shownReplyCount = isVisible && freshPost && mayHaveUnreadItems ? freshPost.replyCount : 0;
	useEffect(() => {
		if (shownReplyCount > 0) markRepliesRead({ threadId });
	}, [shownReplyCount, markRepliesRead, threadId]);

	return firstUnreadReplyId;
}
