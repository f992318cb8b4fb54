import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconLabel from './IconLabel';

const ICONS_BY_STATE = { hidden: EyeOff, deleted: Trash, blocked: Ban };

/** Stands in for the author and text of a hidden, deleted or blocked post. */
export default function PostPlaceholder({ post, accessory }) {
	const { t } = useTranslation('community');
	return (
		<View className="flex-row items-center justify-between gap-2">
			<IconLabel
				icon={ICONS_BY_STATE[post.state]}
				label={t(`post.${post.state}`, { context: post.author.type })}
			/>
			{accessory && <View className="-my-2.5">{accessory}</View>}
		</View>
	);
}
