import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { getThreadKey } from '@/api/queryKeys';
import { useThreadNotifications } from '@/components/inbox/useThreadNotifications';
import { useAccount } from '@/context/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { findCachedPost, updateCachedPost } from './postCache';
import { getThreadOptions } from './postLists';

/**
 * Loads a thread, reloads it on a `reply` event or a reconnection, and marks its Inbox items as
 * read. Until it has loaded, its first post comes from the list that it was opened from.
 *
 * @param {string} threadId
 * @returns {{ list: object, post?: object, spaceName?: string, firstUnreadReplyId?: string }}
 */
export function useThread(threadId) {
	const { queryClient, socket } = useAccount();
	const list = usePagedQuery(getThreadOptions(threadId));
	const { firstPage, query } = list;

	useEffect(() => {
		const reloadThread = () => queryClient.invalidateQueries({ queryKey: getThreadKey(threadId) });
		const handleReply = ({ postId }) => postId === threadId && reloadThread();
		socket.on('reply', handleReply).on('connect', reloadThread);
		return () => void socket.off('reply', handleReply).off('connect', reloadThread);
	}, [queryClient, socket, threadId]);

	// The feed then shows the current text and reply count without a request of its own.
	const isFresh = useIsFocused() && !query.isStale && !query.isFetching;
	const freshPost = isFresh ? firstPage?.post : undefined;
	useEffect(() => {
		if (freshPost) updateCachedPost(queryClient, freshPost.id, freshPost);
	}, [queryClient, freshPost]);

	const firstUnreadReplyId = useThreadNotifications(threadId, freshPost);

	if (firstPage)
		return { list, firstUnreadReplyId, post: firstPage.post, spaceName: firstPage.space.name };
	const { spaceName, ...cachedPost } = findCachedPost(queryClient, threadId) ?? {};
	return { list, firstUnreadReplyId, post: cachedPost.id && cachedPost, spaceName };
}
