import { View } from 'react-native';
import ProgressBar from '@/components/ui/ProgressBar';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

/** A labelled figure, above a bar unless `fraction` is null. */
export default function RateRow({ label, value, fraction = null, detail, tone }) {
	return (
		<View
			accessible
			role="group"
			aria-label={[label, value, detail].filter(Boolean).join(', ')}
			className="gap-1"
		>
			<Row>
				<Text className="max-w-full shrink">{label}</Text>
				{Boolean(value) && (
					<Text variant="secondary" tone="muted" className="shrink">
						{value}
					</Text>
				)}
			</Row>
			{fraction !== null && <ProgressBar fraction={fraction} tone={tone} />}
			{Boolean(detail) && (
				<Text variant="secondary" tone="muted" className="pb-0.5">
					{detail}
				</Text>
			)}
		</View>
	);
}
