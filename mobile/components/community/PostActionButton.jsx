import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';

const APPEARANCES_BY_FIELD = {
	isFollowing: {
		inactive: { icon: Bell, labelKey: 'actions.follow' },
		active: { icon: BellRing, labelKey: 'actions.following' },
	},
	isSaved: {
		inactive: { icon: Bookmark, labelKey: 'save' },
		active: { icon: BookmarkCheck, labelKey: 'actions.saved' },
	},
	isReported: {
		inactive: { icon: Flag, labelKey: 'actions.report' },
		active: { icon: Flag, labelKey: 'actions.reported' },
	},
};

/** A card-footer button that shows one boolean `field` of a post. `onPress` receives the post. */
export default function PostActionButton({ post, field, onPress }) {
	const { t } = useTranslation('community');
	const { icon, labelKey } = APPEARANCES_BY_FIELD[field][post[field] ? 'active' : 'inactive'];
	return (
		<Button
			variant="link"
			size="small"
			icon={icon}
			tone={post[field] ? 'primary' : 'muted'}
			label={t(labelKey)}
			onPress={() => onPress(post)}
		/>
	);
}
