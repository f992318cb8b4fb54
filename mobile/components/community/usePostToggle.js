import { setPostFollowed, setPostSaved } from '@/api/community';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useAccount } from '@/context/SessionContext';
import { showCommunityError } from './communityErrors';
import { updateCachedPost } from './postCache';
import { useCommunityMutation } from './useCommunityMutation';

const REQUESTS_BY_FIELD = { isFollowing: setPostFollowed, isSaved: setPostSaved };
const MUTATION_KEY = ['postToggle'];

/**
 * Returns `togglePost(post)`, which inverts a field at once and reverts it if the request fails.
 * Requests are sent in the order of the taps.
 *
 * @param {'isFollowing' | 'isSaved'} field
 * @returns {(post: object) => void}
 */
export function usePostToggle(field) {
	const { queryClient } = useAccount();
	const sendRequest = (apiClient, post) =>
		REQUESTS_BY_FIELD[field](apiClient, post.id, !post[field]);

	return useCommunityMutation(sendRequest, {
		mutationKey: MUTATION_KEY,
		scope: { id: 'postToggle' },
		async onMutate(post) {
			// The response of a refetch in progress would overwrite the change.
			await queryClient.cancelQueries({ queryKey: QUERY_KEYS.posts });
			updateCachedPost(queryClient, post.id, { [field]: !post[field] });
		},
		onError(error, post) {
			updateCachedPost(queryClient, post.id, { [field]: post[field] });
			showCommunityError(error);
		},
		onSettled() {
			const isLastMutation = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
			if (isLastMutation) queryClient.invalidateQueries({ queryKey: QUERY_KEYS.posts });
		},
	}).mutate;
}
