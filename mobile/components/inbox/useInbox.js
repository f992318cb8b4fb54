import { fetchNotifications } from '@/api/notifications';
import { QUERY_KEYS } from '@/api/queryKeys';
import { loadDueCheckIn } from '@/database/checkInRepository';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/**
 * Loads the Inbox: the server's replies, and the check-in that is due on this device.
 *
 * @param {object} [queryOptions] - Passed to `usePagedQuery`.
 * @returns {{ replies: object, unreadReplyCount: number, checkInDueAt: string | null }}
 */
export function useInbox(queryOptions) {
	const replies = usePagedQuery({
		queryKey: QUERY_KEYS.notifications,
		fetchPage: fetchNotifications,
		...queryOptions,
	});
	return {
		replies,
		unreadReplyCount: replies.firstPage?.unreadCount ?? 0,
		checkInDueAt: useTrackingQuery(loadDueCheckIn).data ?? null,
	};
}
