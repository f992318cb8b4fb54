import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import IconBadge from '@/components/ui/IconBadge';

/** A named member's initial. Every other author has the same icon, so nothing links their posts. */
export default function AuthorAvatar({ author }) {
	const [initial] = (author.type === 'member' && author.displayName) || '';
	return (
		<View aria-hidden>
			<IconBadge icon={initial ? undefined : UserRound} text={initial?.toUpperCase()} />
		</View>
	);
}
