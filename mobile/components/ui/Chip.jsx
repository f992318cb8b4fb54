import Check from 'lucide-react-native/icons/check';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/** A checkbox when `isSelected` is given (or pass `role="radio"`), otherwise a button. */
export default function Chip({ label, icon, isSelected, ...props }) {
	const tone = isSelected ? 'primary' : 'default';
	const leadingIcon = isSelected ? Check : icon;
	return (
		<Pressable
			role={isSelected === undefined ? 'button' : 'checkbox'}
			aria-checked={isSelected}
			className={cn(
				'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-[22px] border bg-card py-1.5 active:opacity-70',
				isSelected ? 'border-primary' : 'border-border',
				// The padding makes up for the check mark, so selecting a chip moves no other chip.
				leadingIcon ? 'pl-2 pr-2.5' : 'px-[18px]',
			)}
			{...props}
		>
			{leadingIcon && (
				<Icon as={leadingIcon} tone={tone} size={14} strokeWidth={2.25} isFixedSize />
			)}
			<Text variant="secondary" tone={tone} weight="medium" className="min-w-0 shrink">
				{label}
			</Text>
		</Pressable>
	);
}
