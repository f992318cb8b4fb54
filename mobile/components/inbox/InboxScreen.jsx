import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PagedList from '@/components/community/PagedList';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { showErrorToast } from '@/lib/showErrorToast';
import DueCheckInCard from './DueCheckInCard';
import PermissionOfferCard from './PermissionOfferCard';
import ReplyCard from './ReplyCard';
import { useInbox } from './useInbox';
import { useMarkRepliesRead } from './useMarkRepliesRead';

const renderReply = ({ item }) => <ReplyCard notification={item} />;

export default function InboxScreen() {
	const { t } = useTranslation('inbox');
	const { replies, unreadReplyCount, checkInDueAt } = useInbox();
	const { mutate: markRead, isPending } = useMarkRepliesRead();

	const footer = unreadReplyCount > 0 && (
		<Button
			variant="accent"
			icon={CheckCheck}
			label={t('markAllRead')}
			isBusy={isPending}
			onPress={() => markRead({}, { onError: showErrorToast })}
		/>
	);
	return (
		<Screen title={t('title')} isScrollable={false} footer={footer}>
			<PagedList
				list={replies}
				renderItem={renderReply}
				ListHeaderComponent={
					<>
						{checkInDueAt !== null && (
							<View className="mb-2.5">
								<DueCheckInCard dueAt={checkInDueAt} />
							</View>
						)}
						<PermissionOfferCard className="mb-2.5" />
					</>
				}
				emptyState={
					<EmptyState icon={Bell} title={t('empty.title')} description={t('empty.description')}>
						<Button
							variant="accent"
							label={t('empty.action')}
							onPress={() => router.dismissTo('/community')}
							className="px-6"
						/>
					</EmptyState>
				}
			/>
		</Screen>
	);
}
