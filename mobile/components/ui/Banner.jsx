import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Text from './Text';

/** A quiet statement about the current state, such as being offline. */
export default function Banner({ icon = Info, title, description, tone = 'default', className }) {
	const { isStacked } = useTheme();
	return (
		<View
			role="status"
			className={cn('flex-row items-center gap-3 rounded-xl bg-muted px-4 py-3', className)}
		>
			{!isStacked && <Icon as={icon} tone={tone} />}
			<View className="flex-1">
				{Boolean(title) && (
					<Text variant="label" tone={tone}>
						{title}
					</Text>
				)}
				{Boolean(description) && (
					<Text variant="secondary" tone="muted">
						{description}
					</Text>
				)}
			</View>
		</View>
	);
}
