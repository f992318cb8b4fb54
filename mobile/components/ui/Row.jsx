import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';

/** Spreads its children across a line that wraps. `isMirrored` puts the last one on the thumb's side. */
export default function Row({ isMirrored = false, className, ...props }) {
	const { isLeftHanded } = useTheme();
	const direction = isMirrored && isLeftHanded ? 'flex-row-reverse' : 'flex-row';
	return (
		<View
			className={cn(
				'flex-wrap content-center items-center justify-between gap-x-3',
				direction,
				className,
			)}
			{...props}
		/>
	);
}
