import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** Secondary text after a small icon. Other props go to the text. */
export default function IconLabel({ icon, label, tone = 'muted', ...props }) {
	return (
		<View className="max-w-full shrink flex-row items-center gap-2">
			<Icon as={icon} tone={tone} size={16} />
			<Text variant="secondary" tone={tone} className="shrink" {...props}>
				{label}
			</Text>
		</View>
	);
}
