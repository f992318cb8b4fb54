import { Children } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';

/** Paired actions. The last child is nearest the thumb; buttons that do not fit in a row stack. */
export default function ButtonRow({ className, children }) {
	const { isLeftHanded } = useTheme();
	return (
		<View
			className={cn('flex-wrap gap-2.5', isLeftHanded ? 'flex-row-reverse' : 'flex-row', className)}
		>
			{Children.toArray(children).map((child) => (
				<View key={child.key} className="min-w-[40%] max-w-full grow">
					{child}
				</View>
			))}
		</View>
	);
}
