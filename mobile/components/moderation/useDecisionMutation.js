import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { sendDecision } from '@/api/moderation';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useAccount } from '@/context/SessionContext';
import { describeError } from '@/lib/describeError';
import { showToast } from '@/stores/toastStore';

/**
 * Returns the mutation that sends a decision (see `sendDecision`) and shows its outcome. It stays
 * pending until the shown list has reloaded.
 *
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useDecisionMutation() {
	const { t } = useTranslation('moderation');
	const { apiClient, queryClient } = useAccount();

	const mutation = useMutation({
		mutationFn: (decision) => sendDecision(apiClient, decision),
		async onSuccess(_result, { postId, action, days, shouldHidePost }) {
			await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.community });
			// A restored post leaves both lists, so the toast is the only way back to it.
			const undoAction = {
				label: t('undo'),
				onPress: () => mutation.mutate({ postId, action: 'hide' }),
			};
			showToast({
				message: t(`outcomes.${shouldHidePost ? 'suspendAndHide' : action}`, { days }),
				action: action === 'restore' ? undoAction : undefined,
			});
		},
		onError(error) {
			showToast({ message: t(`refusals.${error.code}`, describeError(error)), isError: true });
		},
	});
	return mutation;
}
