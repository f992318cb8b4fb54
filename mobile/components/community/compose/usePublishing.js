import { createExcerpt } from '@fernshade/core/text';
import { useTranslation } from 'react-i18next';
import { editPost } from '@/api/community';
import { useAccount } from '@/context/SessionContext';
import { useHaptics } from '@/hooks/useHaptics';
import { showDialog } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';
import { upsertCachedPost } from '../postCache';
import { useCommunityMutation } from '../useCommunityMutation';
import { PUBLISH_MUTATION_KEY } from '../usePublishedPost';
import { publishDraft } from './publishDraft';

/**
 * Creates the mutation that publishes the Compose form's values, or saves them as an edit. It
 * resolves to the post, or to null if the member chose to keep editing.
 *
 * @param {{ mode: string, space: object, thread?: object, editedPost?: object }} target
 * @param {object} draftForm - The result of `useDraftForm`.
 * @param {(error: Error) => void} onError
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function usePublishing({ mode, space, thread, editedPost }, draftForm, onError) {
	const { t } = useTranslation('community');
	const { profileStore, queryClient } = useAccount();
	const playConfirmation = useHaptics();
	const { reserveDraftId, renewDraftId, deleteDraft } = draftForm;

	function resolveConflict({ state, body, author }) {
		const resolutions = state === 'visible' ? ['replace', 'add'] : ['add'];
		return showDialog({
			title: t('conflict.title'),
			description: t(`conflict.${state}`, {
				name: author.displayName,
				text: createExcerpt(body),
			}),
			actions: resolutions.map((value) => ({ value, label: t(`conflict.${value}`) })),
			cancelLabel: t('discard.cancel'),
		});
	}

	async function sendValues(apiClient, values) {
		// The server checks `guidelinesAccepted` and signs the post with its own `displayName`.
		const { pendingChanges, syncProfile } = profileStore.getState();
		if (pendingChanges) await syncProfile();
		if (editedPost) return editPost(apiClient, editedPost.id, values.body);
		const id = await reserveDraftId();
		const draft = { ...values, id, spaceId: space.id, parentId: thread?.id };
		return publishDraft(apiClient, draft, { resolveConflict, renewDraftId });
	}

	return useCommunityMutation(sendValues, {
		mutationKey: PUBLISH_MUTATION_KEY,
		onError,
		async onSuccess(post) {
			if (!post) return;
			await deleteDraft();
			upsertCachedPost(queryClient, post);
			playConfirmation();
			showToast({ message: t(`compose.${mode}.done`) });
		},
	});
}
