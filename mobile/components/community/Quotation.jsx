import { View } from 'react-native';
import Text from '@/components/ui/Text';

/** Text of another post, shown for context. `label` and `text` are each optional. */
export default function Quotation({ label, labelTone = 'muted', text, tone = 'muted', ...props }) {
	return (
		<View className="gap-0.5 border-l-2 border-border pl-3">
			{Boolean(label) && (
				<Text variant="caption" tone={labelTone} weight="semibold">
					{label}
				</Text>
			)}
			{Boolean(text) && (
				<Text variant="secondary" tone={tone} {...props}>
					{text}
				</Text>
			)}
		</View>
	);
}
