import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

/** A round marker that holds an icon or a very short text, such as a pain level or an initial. */
export default function IconBadge({ icon, text, tone = 'primary' }) {
	return (
		<View className="h-10 w-10 items-center justify-center rounded-full bg-muted">
			{icon ? (
				<Icon as={icon} tone={tone} isFixedSize />
			) : (
				<Text variant="heading" tone={tone} maxScale={1.5}>
					{text}
				</Text>
			)}
		</View>
	);
}
