import { View } from 'react-native';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing to show and what to do next. `children` are its actions. */
export default function EmptyState({ icon, title, description, className, children }) {
	return (
		<View className={cn('grow items-center justify-center gap-2 px-2 py-6', className)}>
			<View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-muted">
				<Icon as={icon} tone="primary" size={28} isFixedSize />
			</View>
			<Text variant="heading" className="max-w-full text-center">
				{title}
			</Text>
			{Boolean(description) && (
				<Text variant="secondary" tone="muted" className="w-full max-w-[300px] text-center">
					{description}
				</Text>
			)}
			{children && <View className="mt-2 max-w-full gap-2.5">{children}</View>}
		</View>
	);
}
