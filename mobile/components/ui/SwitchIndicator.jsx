import { View } from 'react-native';
import { cn } from '@/lib/utils';

/** Draws a switch inside a pressable with that role. The platforms' own are bright and animated. */
export default function SwitchIndicator({ value }) {
	return (
		<View
			className={cn(
				'h-7 w-12 justify-center rounded-full border px-1',
				value
					? 'items-end border-primary bg-action'
					: 'items-start border-muted-foreground bg-muted',
			)}
		>
			<View
				className={cn(
					'rounded-full',
					value ? 'h-5 w-5 bg-action-foreground' : 'h-4 w-4 bg-muted-foreground',
				)}
			/>
		</View>
	);
}
