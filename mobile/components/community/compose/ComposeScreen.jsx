import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { useAccount } from '@/context/SessionContext';
import { getDraft } from '@/database/draftRepository';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useProfile } from '@/hooks/useProfile';
import { getThreadHref } from '@/lib/threadHref';
import { getPostingRestriction } from '../postingRestriction';
import { getFeedOptions, getThreadOptions } from '../postLists';
import ComposeForm from './ComposeForm';
import FirstPostStep from './FirstPostStep';

function getMode({ threadId, postId }) {
	if (!threadId) return 'thread';
	return postId ? 'edit' : 'reply';
}

function getEditingRestriction(post, space) {
	return post.state === 'visible' ? getPostingRestriction({ space }) : 'post_unavailable';
}

function ComposeLoader() {
	const { t } = useTranslation('community');
	const { database } = useAccount();
	const { spaceId, threadId, postId } = useLocalSearchParams();
	const mode = getMode({ threadId, postId });
	const draftKey = `${mode}:${postId ?? threadId ?? spaceId}`;
	const { query, firstPage, items, isOffline } = usePagedQuery({
		...(threadId ? getThreadOptions(threadId) : getFeedOptions(spaceId)),
		refetchOnMount: true,
	});
	const draftQuery = useQuery({
		queryKey: ['draft', draftKey],
		queryFn: () => database.read((reader) => getDraft(reader, draftKey)),
		gcTime: 0,
		networkMode: 'always',
		staleTime: Infinity,
	});

	if (!firstPage || !draftQuery.isSuccess) {
		return (
			<Screen kind="sheet" title={t(`compose.${mode}.title`)}>
				<QueryBoundary query={firstPage ? draftQuery : query} />
			</Screen>
		);
	}

	const { space, post: thread, hasPostedAnonymously } = firstPage;
	const editedPost = mode === 'edit' ? [thread, ...items].find(({ id }) => id === postId) : null;
	// A link can name a reply whose page is not loaded; the thread pages to it.
	if (editedPost === undefined) return <Redirect href={getThreadHref(threadId, postId)} />;
	const restriction = editedPost
		? getEditingRestriction(editedPost, space)
		: getPostingRestriction(firstPage);
	const target = {
		mode,
		draftKey,
		space,
		thread,
		editedPost,
		hasPostedAnonymously,
		restriction,
		isOffline,
	};
	return <ComposeForm key={draftKey} target={target} storedDraft={draftQuery.data} />;
}

/** Writes a thread (`spaceId`), a reply (`threadId`) or an edit (`threadId` and `postId`). */
export default function ComposeScreen() {
	const { guidelinesAccepted, displayName } = useProfile();
	return guidelinesAccepted && displayName !== null ? <ComposeLoader /> : <FirstPostStep />;
}
