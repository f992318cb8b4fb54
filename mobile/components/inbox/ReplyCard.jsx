import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostHeader from '@/components/community/PostHeader';
import Text from '@/components/ui/Text';
import InboxItemCard from './InboxItemCard';

export default function ReplyCard({ notification, onPress }) {
	const { t } = useTranslation('inbox');
	const { read, excerpt, threadExcerpt, spaceName } = notification;
	return (
		<InboxItemCard header={<PostHeader post={notification} />} isUnread={!read} onPress={onPress}>
			<Text tone={read ? 'muted' : 'default'}>{excerpt}</Text>
			<View className="border-l-2 border-border pl-2.5">
				<Text variant="caption" tone="muted" weight="semibold">
					{t('conversationIn', { spaceName })}
				</Text>
				{threadExcerpt !== null && (
					<Text variant="caption" tone="muted">
						{threadExcerpt}
					</Text>
				)}
			</View>
		</InboxItemCard>
	);
}
