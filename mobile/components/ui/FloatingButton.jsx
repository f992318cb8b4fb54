import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Pressable from './Pressable';

/** Floats on the thumb's side. Pass it to `CardList`, which leaves room for it. */
export default function FloatingButton({ icon, label, onPress }) {
	const { isLeftHanded } = useTheme();
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className={cn(
				'absolute bottom-4 h-14 w-14 items-center justify-center rounded-full border border-primary bg-action active:opacity-70',
				isLeftHanded ? 'left-4' : 'right-4',
			)}
		>
			<Icon as={icon} tone="actionForeground" size={26} isFixedSize />
		</Pressable>
	);
}
