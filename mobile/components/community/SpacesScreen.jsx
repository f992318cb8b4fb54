import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchSpaces } from '@/api/community';
import { QUERY_KEYS } from '@/api/queryKeys';
import EmptyState from '@/components/ui/EmptyState';
import IconButton from '@/components/ui/IconButton';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PagedList from './PagedList';
import SpaceCard from './SpaceCard';

const renderSpace = ({ item }) => <SpaceCard space={item} />;

function LinkRow({ href, ...props }) {
	return <ListRow {...props} onPress={() => router.navigate(href)} />;
}

export default function SpacesScreen() {
	const { t } = useTranslation('community');
	const list = usePagedQuery({ queryKey: QUERY_KEYS.spaces, fetchPage: fetchSpaces });
	return (
		<Screen
			kind="tab"
			title={t('tabs.community')}
			isScrollable={false}
			headerAccessory={
				<IconButton
					icon={Bookmark}
					label={t('saved.title')}
					onPress={() => router.navigate('/saved')}
				/>
			}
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
						{list.items?.some((space) => space.isModerator) && (
							<ListGroup>
								<LinkRow icon={ShieldCheck} title={t('more.moderation')} href="/moderation" />
							</ListGroup>
						)}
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
