import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

/** Puts a label above a control, and its error or hint below. */
export default function Field({ label, hint, error, children }) {
	return (
		<View className="gap-2">
			{Boolean(label) && <Text variant="label">{label}</Text>}
			{children}
			{Boolean(error) && (
				<View role="alert" aria-live="polite" className="flex-row gap-1.5">
					<View className="pt-0.5">
						<Icon as={CircleAlert} tone="destructive" size={16} />
					</View>
					<Text variant="secondary" tone="destructive" className="flex-1">
						{error}
					</Text>
				</View>
			)}
			{!error && Boolean(hint) && (
				<Text variant="secondary" tone="muted">
					{hint}
				</Text>
			)}
		</View>
	);
}
