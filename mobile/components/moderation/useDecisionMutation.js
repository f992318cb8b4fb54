import { useTranslation } from 'react-i18next';
import { sendDecision } from '@/api/moderation';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useCommunityMutation } from '@/components/community/useCommunityMutation';
import { useAccount } from '@/context/SessionContext';
import { showToast } from '@/stores/toastStore';

const INVERSE_ACTIONS = { hide: 'restore', restore: 'hide' };

/**
 * Returns the mutation that sends a decision (see `sendDecision`) and shows its outcome. It stays
 * pending until the shown list has reloaded.
 *
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useDecisionMutation() {
	const { t } = useTranslation('moderation');
	const { queryClient } = useAccount();

	const mutation = useCommunityMutation(sendDecision, {
		onSuccess(_result, { postId, action, days, shouldHidePost }) {
			const inverseAction = INVERSE_ACTIONS[action];
			showToast({
				message: t(`outcomes.${shouldHidePost ? 'suspendAndHide' : action}`, { days }),
				action: inverseAction && {
					label: t('undo'),
					onPress: () => mutation.mutate({ postId, action: inverseAction }),
				},
			});
		},
		onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.community }),
	});
	return mutation;
}
