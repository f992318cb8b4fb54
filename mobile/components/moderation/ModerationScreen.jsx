import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '@/components/community/PagedList';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MODERATION_LISTS } from './moderationLists';
import QueueItemCard from './QueueItemCard';
import SuspensionSheet from './SuspensionSheet';

const EMPTY_ICONS = { reports: ShieldCheck, hidden: EyeOff };

const getPostId = (item) => item.post.id;

function QueueList({ listName, onSuspend }) {
	const { t } = useTranslation('moderation');
	const list = usePagedQuery(MODERATION_LISTS[listName]);
	const totalCount = list.firstPage?.totalCount;

	if (list.query.error?.code === 'not_moderator') {
		return (
			<EmptyState
				icon={Lock}
				title={t('notModerator.title')}
				description={t('notModerator.description')}
			/>
		);
	}
	return (
		<PagedList
			list={list}
			keyExtractor={getPostId}
			renderItem={({ item }) => (
				// The key keeps a recycled cell from inheriting another post's pending decision.
				<QueueItemCard
					key={item.post.id}
					item={item}
					isOffline={list.isOffline}
					onSuspend={onSuspend}
				/>
			)}
			ListHeaderComponent={
				totalCount > 0 ? (
					<Text variant="label" className="pb-2.5">
						{t('reports.total', { count: totalCount })}
					</Text>
				) : null
			}
			emptyState={
				<EmptyState
					icon={EMPTY_ICONS[listName]}
					title={t(`${listName}.emptyTitle`)}
					description={t(`${listName}.emptyDescription`)}
					className="py-16"
				/>
			}
		/>
	);
}

export default function ModerationScreen() {
	const { t } = useTranslation('moderation');
	const { isStacked } = useTheme();
	const [listName, setListName] = useState('reports');
	const [suspensionPost, setSuspensionPost] = useState(null);
	return (
		<Screen title={t(isStacked ? 'shortTitle' : 'more.moderation')} isScrollable={false}>
			<SegmentedControl
				label={t('listLabel')}
				options={Object.keys(MODERATION_LISTS).map((value) => ({
					value,
					label: t(`${value}.title`),
				}))}
				value={listName}
				onChange={setListName}
				className="mx-4 mb-2 mt-1"
			/>
			<QueueList key={listName} listName={listName} onSuspend={setSuspensionPost} />
			{suspensionPost && (
				<SuspensionSheet post={suspensionPost} onClose={() => setSuspensionPost(null)} />
			)}
		</Screen>
	);
}
