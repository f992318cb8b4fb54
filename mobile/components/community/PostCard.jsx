import { collapseBlankLines } from '@fernshade/core/text';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import IconLabel from './IconLabel';
import PostHeader from './PostHeader';
import { listMenuItems } from './PostMenuSheet';
import PostPlaceholder from './PostPlaceholder';

/** A whole post in its thread. */
export default memo(function PostCard({ post, isHighlighted, footer, onOpenMenu }) {
	const { t } = useTranslation('community');
	const isReply = post.parentId !== null;
	const menuButton = listMenuItems(post).length > 0 && (
		<IconButton
			variant="plain"
			icon={EllipsisVertical}
			label={t(isReply ? 'post.replyMenu' : 'post.menu')}
			onPress={() => onOpenMenu(post)}
			className="-my-0.5 -mr-3"
		/>
	);
	return (
		<Card role="article" footer={footer} className={isHighlighted && 'border-primary'}>
			{post.state === 'visible' ? (
				<>
					<PostHeader post={post} accessory={menuButton} />
					<Text selectable>{collapseBlankLines(post.body)}</Text>
					{isReply && post.isSaved && (
						<IconLabel icon={BookmarkCheck} tone="primary" label={t('actions.saved')} />
					)}
				</>
			) : (
				<PostPlaceholder post={post} accessory={menuButton} />
			)}
		</Card>
	);
});
