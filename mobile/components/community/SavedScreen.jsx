import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { fetchSavedPosts } from '@/api/community';
import { QUERY_KEYS } from '@/api/queryKeys';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { showToast } from '@/stores/toastStore';
import PagedList from './PagedList';
import PostPreviewCard from './PostPreviewCard';
import { usePostToggle } from './usePostToggle';

export default function SavedScreen() {
	const { t } = useTranslation('community');
	const list = usePagedQuery({ queryKey: QUERY_KEYS.savedPosts, fetchPage: fetchSavedPosts });
	const toggleSave = usePostToggle('isSaved');

	function removePost(post) {
		toggleSave(post);
		showToast({
			message: t('saved.removed'),
			action: { label: t('undo'), onPress: () => toggleSave({ ...post, isSaved: false }) },
		});
	}

	return (
		<Screen title={t('saved.title')} isScrollable={false}>
			<PagedList
				list={list}
				data={list.items?.filter((post) => post.isSaved)}
				renderItem={({ item }) => <PostPreviewCard post={item} onToggleSave={removePost} />}
				emptyState={
					<EmptyState
						icon={Bookmark}
						title={t('saved.emptyTitle')}
						description={t('saved.emptyDescription')}
					/>
				}
			/>
		</Screen>
	);
}
