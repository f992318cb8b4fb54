import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pressable from '@/components/ui/Pressable';
import Tag from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';

export default function InboxItemCard({ header, isUnread, onPress, children }) {
	const { t } = useTranslation('inbox');
	const { isStacked } = useTheme();
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="gap-2 rounded-xl border border-border bg-card px-4 py-3 active:opacity-70"
		>
			<View
				className={isStacked ? 'flex-col-reverse items-start gap-1' : 'flex-row items-start gap-2'}
			>
				<View className={isStacked ? 'w-full' : 'flex-1'}>{header}</View>
				{isUnread && <Tag label={t('unread')} tone="primary" variant="caption" />}
			</View>
			{children}
		</Pressable>
	);
}
