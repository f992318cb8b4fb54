import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import Pressable from './Pressable';
import Text from './Text';

/** Chooses one of a few `options`, each `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange, className }) {
	const { isStacked } = useTheme();
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={cn('flex-row flex-wrap rounded-xl bg-muted p-0.5', className)}
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						className={cn(
							'min-h-11 max-w-full grow items-center justify-center rounded-[10px] border py-1 active:opacity-70',
							isStacked ? 'px-2.5' : 'basis-0 px-1',
							isSelected ? 'border-primary bg-background' : 'border-muted bg-muted',
						)}
					>
						<Text
							variant="secondary"
							tone={isSelected ? 'primary' : 'default'}
							weight="medium"
							className="text-center"
						>
							{option.label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
