import { View } from 'react-native';
import Text from '@/components/ui/Text';

/** Says what a chart's symbol, `children`, stands for. */
export default function LegendEntry({ label, children }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			{children}
			<Text variant="caption" tone="muted" className="min-w-0 shrink">
				{label}
			</Text>
		</View>
	);
}
