import { useMutation } from '@tanstack/react-query';
import { markNotificationsRead } from '@/api/notifications';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useAccount } from '@/context/SessionContext';

/**
 * Returns the mutation that marks replies as read and removes their system notifications. Its
 * argument is `{ threadId }`, or `{}` for all.
 *
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useMarkRepliesRead() {
	const { apiClient, notifier, queryClient } = useAccount();
	return useMutation({
		mutationFn: (selection) => markNotificationsRead(apiClient, selection),
		onSuccess: (_response, { threadId }) =>
			Promise.all([
				notifier.dismissReplies(threadId),
				queryClient.invalidateQueries({ queryKey: QUERY_KEYS.notifications }),
			]),
	});
}
