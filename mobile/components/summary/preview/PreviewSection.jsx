import { View } from 'react-native';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

/** A titled section of the view model, with what it omits or why it is empty. */
export default function PreviewSection({ section: { title, omissionText, emptyText }, children }) {
	return (
		<View className="gap-1.5">
			<Row>
				<Text role="heading" aria-level={3} variant="heading" tone="primary" className="shrink">
					{title}
				</Text>
				{Boolean(omissionText) && (
					<Text variant="caption" tone="muted" className="shrink">
						{omissionText}
					</Text>
				)}
			</Row>
			{Boolean(emptyText) && (
				<Text variant="secondary" tone="muted">
					{emptyText}
				</Text>
			)}
			{children}
		</View>
	);
}
