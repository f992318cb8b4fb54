import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tag from '@/components/ui/Tag';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import AuthorAvatar from './AuthorAvatar';
import { useFormatAge } from './useFormatAge';

/** A post's author and age. `accessory` sits at the end of the line. */
export default function PostHeader({ post, spaceName, accessory }) {
	const { t } = useTranslation('community');
	const { isStacked } = useTheme();
	const formatAge = useFormatAge();
	const { author } = post;
	const details = [
		post.isAuthor && t('post.yours'),
		formatAge(post.createdAt),
		post.editedAt && t('post.edited'),
		spaceName,
	];
	return (
		<View className="flex-row items-start gap-2.5">
			{!isStacked && <AuthorAvatar author={author} />}
			<View className="min-h-10 flex-1 justify-center">
				<View className="flex-row flex-wrap items-center gap-x-2">
					<Text variant="label" tone="default" className="max-w-full">
						{(author.type === 'member' && author.displayName) || t(`authors.${author.type}`)}
					</Text>
					{author.isModerator && (
						<Tag variant="caption" tone="primary" label={t('authors.moderator')} />
					)}
				</View>
				<Text variant="caption" tone="muted">
					{details.filter(Boolean).join(' · ')}
				</Text>
			</View>
			{accessory}
		</View>
	);
}
