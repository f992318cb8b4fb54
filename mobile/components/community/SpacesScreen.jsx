import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchSpaces } from '@/api/community';
import { QUERY_KEYS } from '@/api/queryKeys';
import InboxButton from '@/components/inbox/InboxButton';
import QueueLinkRow from '@/components/moderation/QueueLinkRow';
import EmptyState from '@/components/ui/EmptyState';
import LinkRow from '@/components/ui/LinkRow';
import ListGroup from '@/components/ui/ListGroup';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PagedList from './PagedList';
import SpaceCard from './SpaceCard';

const renderSpace = ({ item }) => <SpaceCard space={item} />;

export default function SpacesScreen() {
	const { t } = useTranslation('community');
	const list = usePagedQuery({ queryKey: QUERY_KEYS.spaces, fetchPage: fetchSpaces });
	return (
		<Screen
			kind="tab"
			title={t('tabs.community')}
			isScrollable={false}
			headerAccessory={<InboxButton />}
		>
			<PagedList
				list={list}
				renderItem={renderSpace}
				emptyState={<EmptyState icon={MessagesSquare} title={t('spaces.empty')} />}
				ListHeaderComponent={
					<View className="gap-3 pb-3">
						<Text variant="secondary" tone="muted">
							{t('spaces.introduction')}
						</Text>
						<ListGroup>
							<LinkRow icon={Bookmark} title={t('saved.title')} href="/saved" />
							{list.items?.some((space) => space.isModerator) && <QueueLinkRow />}
						</ListGroup>
					</View>
				}
				ListFooterComponent={
					<View className="pt-4">
						<ListGroup>
							<LinkRow icon={BookOpen} title={t('guidelines.link')} href="/legal/guidelines" />
							<LinkRow icon={Ban} title={t('blocks.link')} href="/blocks" />
						</ListGroup>
					</View>
				}
			/>
		</Screen>
	);
}
