import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useInbox } from './useInbox';

const MAX_BADGE_COUNT = 9;

export default function InboxButton() {
	const { t } = useTranslation('inbox');
	// The socket's reconnection reloads the count, so an unreachable server is not polled.
	const { unreadReplyCount, checkInDueAt } = useInbox({ refetchInterval: false });
	const count = unreadReplyCount + (checkInDueAt ? 1 : 0);
	return (
		<IconButton
			icon={Bell}
			label={count > 0 ? t('titleWithCount', { count }) : t('title')}
			onPress={() => router.navigate('/inbox')}
		>
			{count > 0 && (
				<View
					aria-hidden
					className="absolute -right-1.5 -top-1 min-w-[22px] items-center rounded-full border-2 border-background bg-primary px-1"
				>
					<Text variant="caption" tone="background" weight="semibold" maxScale={1.25}>
						{count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
					</Text>
				</View>
			)}
		</IconButton>
	);
}
