import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostHeader from '@/components/community/PostHeader';
import Quotation from '@/components/community/Quotation';
import Text from '@/components/ui/Text';
import { getThreadHref } from '@/lib/threadHref';
import InboxItemCard from './InboxItemCard';

export default function ReplyCard({ notification }) {
	const { t } = useTranslation('inbox');
	const { postId, replyId, read, excerpt, threadExcerpt, spaceName } = notification;
	return (
		<InboxItemCard
			header={<PostHeader post={notification} />}
			isUnread={!read}
			onPress={() => router.navigate(getThreadHref(postId, replyId))}
		>
			<Text tone={read ? 'muted' : 'default'}>{excerpt}</Text>
			<Quotation
				label={t('conversationIn', { spaceName })}
				text={threadExcerpt}
				numberOfLines={2}
			/>
		</InboxItemCard>
	);
}
