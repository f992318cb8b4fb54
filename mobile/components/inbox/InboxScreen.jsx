import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PagedList from '@/components/community/PagedList';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { describeError } from '@/lib/describeError';
import { getNotificationHref } from '@/notifications/notificationContent';
import { showToast } from '@/stores/toastStore';
import DueCheckInCard from './DueCheckInCard';
import PermissionOfferCard from './PermissionOfferCard';
import ReplyCard from './ReplyCard';
import { useInbox } from './useInbox';
import { useMarkRepliesRead } from './useMarkRepliesRead';

const showFailure = (error) => showToast({ message: describeError(error), isError: true });

export default function InboxScreen() {
	const { t } = useTranslation('inbox');
	const { replies, unreadReplyCount, checkInDueAt } = useInbox();
	const { mutate: markRead, isPending } = useMarkRepliesRead();

	function openThread({ id: notificationId, postId: threadId }) {
		markRead({ threadId });
		router.navigate(getNotificationHref({ threadId, notificationId }));
	}

	const footer = unreadReplyCount > 0 && (
		<Button
			variant="accent"
			icon={CheckCheck}
			label={t('markAllRead')}
			isBusy={isPending}
			onPress={() => markRead({}, { onError: showFailure })}
		/>
	);
	return (
		<Screen title={t('title')} isScrollable={false} footer={footer}>
			<PagedList
				list={replies}
				renderItem={({ item }) => (
					<ReplyCard notification={item} onPress={() => openThread(item)} />
				)}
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
