import { View } from 'react-native';
import Text from './Text';

/** A read-only chip. */
export default function Tag({ label, tone, variant = 'secondary' }) {
	return (
		<View className="max-w-full rounded-2xl bg-muted px-2.5 py-1">
			<Text variant={variant} tone={tone}>
				{label}
			</Text>
		</View>
	);
}
