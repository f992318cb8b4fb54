import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/**
 * A row of a list or card. `value` sits at the end, or under the title when rows stack. `control`
 * replaces the chevron and follows the member's hand.
 */
export default function ListRow({
	title,
	description,
	value,
	icon,
	leading,
	control,
	onPress,
	trailingIcon = onPress && !control ? ChevronRight : null,
	tone,
	titleWeight,
	className,
	...props
}) {
	const { isStacked, isLeftHanded } = useTheme();
	const Container = onPress ? Pressable : View;
	const valueText = Boolean(value) && (
		<Text variant="secondary" tone="muted" className={isStacked ? '' : 'max-w-[55%] text-right'}>
			{value}
		</Text>
	);
	return (
		<Container
			{...(onPress && { role: 'button', onPress })}
			className={cn(
				'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5',
				onPress && 'active:opacity-70',
				className,
			)}
			{...props}
		>
			{isLeftHanded && control}
			{leading}
			{icon && !isStacked && <Icon as={icon} tone={tone ?? 'primary'} />}
			<View className="flex-1">
				<Text tone={tone} weight={titleWeight}>
					{title}
				</Text>
				{Boolean(description) && (
					<Text variant="secondary" tone="muted">
						{description}
					</Text>
				)}
				{isStacked && valueText}
			</View>
			{!isStacked && valueText}
			{!isLeftHanded && control}
			{trailingIcon && <Icon as={trailingIcon} tone="muted" size={18} isFixedSize />}
		</Container>
	);
}
