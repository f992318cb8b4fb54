import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';

export const PUBLISH_MUTATION_KEY = ['publishPost'];

/**
 * Returns the post that Compose last published or edited since the calling screen mounted.
 *
 * @returns {object | null}
 */
export function usePublishedPost() {
	const latestPost = useMutationState({
		filters: { mutationKey: PUBLISH_MUTATION_KEY, status: 'success' },
		select: (mutation) => mutation.state.data,
	}).at(-1);
	const [initialPostId] = useState(latestPost?.id);
	return latestPost && latestPost.id !== initialPostId ? latestPost : null;
}
