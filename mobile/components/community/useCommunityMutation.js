import { useMutation } from '@tanstack/react-query';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useAccount } from '@/context/SessionContext';
import { showCommunityError } from './communityErrors';

/**
 * Creates a mutation that shows its failure, and reloads the community data in the background
 * whatever its outcome: a refusal means that the data was out of date.
 *
 * @param {(apiClient: object, variables: any) => Promise<any>} sendRequest
 * @param {import('@tanstack/react-query').UseMutationOptions} [options]
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useCommunityMutation(sendRequest, options) {
	const { apiClient, queryClient } = useAccount();
	return useMutation({
		mutationFn: (variables) => sendRequest(apiClient, variables),
		onError: showCommunityError,
		onSettled: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.community }),
		...options,
	});
}
