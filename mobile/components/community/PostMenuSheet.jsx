import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Sheet from '@/components/ui/Sheet';
import { getBlockType } from './usePostActions';

/**
 * Lists the menu items that a post's state and authorship allow.
 *
 * @param {object} post
 * @param {{ isModerator?: boolean }} [viewer] - Whether the member moderates the post's space.
 * @returns {{ action: string, icon: object, labelKey: string, tone?: string }[]} `action` is a key
 *   of `usePostActions`.
 */
export function listMenuItems(post, { isModerator = false } = {}) {
	const { isAuthor, isSaved, state } = post;
	if (state === 'deleted') return [];
	const isVisible = state === 'visible';
	return [
		{
			action: 'toggleFollow',
			icon: BellOff,
			labelKey: 'actions.unfollow',
			isOffered: !isVisible && !post.parentId && post.isFollowing,
		},
		{
			action: 'toggleSave',
			icon: Bookmark,
			labelKey: isSaved ? 'actions.unsave' : 'save',
			isOffered: isVisible || isSaved,
		},
		{ action: 'openEditor', icon: SquarePen, labelKey: 'edit', isOffered: isVisible && isAuthor },
		{
			action: 'requestDeletion',
			icon: Trash,
			labelKey: 'delete',
			tone: 'destructive',
			isOffered: isAuthor,
		},
		{
			action: 'openReport',
			icon: Flag,
			labelKey: post.isReported ? 'actions.changeReport' : 'actions.report',
			isOffered: isVisible && !isAuthor,
		},
		{
			action: 'requestBlock',
			icon: Ban,
			labelKey: `block.${getBlockType(post)}.action`,
			isOffered: isVisible && !isAuthor,
		},
		{
			action: 'hidePost',
			icon: EyeOff,
			labelKey: 'actions.hide',
			isOffered: isVisible && isModerator && !isAuthor,
		},
	].filter(({ isOffered }) => isOffered);
}

export default function PostMenuSheet({ post, isModerator, actions, onClose }) {
	const { t } = useTranslation('community');

	function runAction(action) {
		onClose();
		actions[action](post);
	}

	return (
		<Sheet title={t(post.parentId ? 'post.replyMenu' : 'post.menu')} onClose={onClose}>
			<ListGroup>
				{listMenuItems(post, { isModerator }).map(({ action, icon, labelKey, tone }) => (
					<ListRow
						key={action}
						icon={icon}
						tone={tone}
						title={t(labelKey, { name: post.author.displayName })}
						trailingIcon={null}
						onPress={() => runAction(action)}
					/>
				))}
			</ListGroup>
		</Sheet>
	);
}
