import { getLocalDate } from '@fernshade/core/time';
import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconBadge from '@/components/ui/IconBadge';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { getNotificationHref } from '@/notifications/notificationContent';
import InboxItemCard from './InboxItemCard';

export default function DueCheckInCard({ dueAt }) {
	const { t } = useTranslation('checkIns');
	const { isStacked } = useTheme();
	const { formatDay, formatTime } = useFormatters();
	const getNow = useGetNow();
	const checkInDate = getLocalDate(dueAt);
	const header = (
		<View className="flex-row items-center gap-2.5">
			{!isStacked && <IconBadge icon={Sprout} />}
			<View className="flex-1">
				<Text variant="label" tone="default">
					{t('notification.title')}
				</Text>
				<Text variant="caption" tone="muted">
					{`${formatDay(checkInDate, getLocalDate(getNow()))}, ${formatTime(dueAt)}`}
				</Text>
			</View>
		</View>
	);
	return (
		<InboxItemCard
			header={header}
			isUnread
			onPress={() => router.navigate(getNotificationHref({ checkInDate }))}
		>
			<Text>{t('notification.body')}</Text>
		</InboxItemCard>
	);
}
