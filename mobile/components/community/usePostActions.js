import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createBlock, deleteBlock, deletePost } from '@/api/community';
import { useDecisionMutation } from '@/components/moderation/useDecisionMutation';
import { useAccount } from '@/context/SessionContext';
import { goBack } from '@/lib/navigation';
import { confirmDeletion, showDialog } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';
import { updateCachedPost } from './postCache';
import { useCommunityMutation } from './useCommunityMutation';
import { usePostToggle } from './usePostToggle';

/**
 * Tells what blocking from a post would block. Only a named post leads to its author.
 *
 * @param {{ author: { type: string } }} post
 * @returns {'member' | 'post'}
 */
export const getBlockType = (post) => (post.author.type === 'member' ? 'member' : 'post');

/**
 * Returns what a member can do with a post of the open thread. Each action takes the post.
 *
 * @param {(post: object) => void} openReport
 * @returns {Record<string, (post: object) => void>}
 */
export function usePostActions(openReport) {
	const { t } = useTranslation('community');
	const { queryClient } = useAccount();
	const toggleFollow = usePostToggle('isFollowing');
	const toggleSave = usePostToggle('isSaved');
	const moderation = useDecisionMutation();
	const unblocking = useCommunityMutation(deleteBlock);
	const blocking = useCommunityMutation(createBlock, {
		onSuccess(block, postId) {
			updateCachedPost(queryClient, postId, { state: 'blocked', body: null });
			showToast({
				message: t(`block.${block.type}.done`, { name: block.displayName }),
				action: { label: t('undo'), onPress: () => unblocking.mutate(block.id) },
			});
		},
	});
	const deletion = useCommunityMutation(deletePost, {
		onSuccess(_result, postId) {
			updateCachedPost(queryClient, postId, { state: 'deleted', body: null });
			showToast({ message: t('deletion.done') });
		},
	});

	const hidePost = (post) => moderation.mutate({ postId: post.id, action: 'hide' });

	function openEditor(post) {
		router.navigate(`/compose?threadId=${post.threadId}&postId=${post.id}`);
	}

	async function requestDeletion(post) {
		const isConfirmed = await confirmDeletion({
			title: t('deletion.title'),
			description: t(post.replyCount > 0 ? 'deletion.repliesStay' : 'deletion.description'),
		});
		const isWholeThread = !post.parentId && post.replyCount === 0;
		if (isConfirmed) deletion.mutate(post.id, { onSuccess: () => isWholeThread && goBack() });
	}

	async function requestBlock(post) {
		const blockType = getBlockType(post);
		const getText = (key) => t(`block.${blockType}.${key}`, { name: post.author.displayName });
		const choice = await showDialog({
			title: getText('title'),
			description: getText('description'),
			actions: [
				{ value: 'block', label: getText('action') },
				...(post.isReported ? [] : [{ value: 'blockAndReport', label: t('block.andReport') }]),
			],
		});
		if (!choice) return;
		blocking.mutate(post.id, { onSuccess: () => choice === 'blockAndReport' && openReport(post) });
	}

	return {
		toggleFollow,
		toggleSave,
		hidePost,
		openEditor,
		openReport,
		requestBlock,
		requestDeletion,
	};
}
