import { CRISIS_SECTION } from '@fernshade/core/legal';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

const preventNumberWrapping = (text) => text.replace(/(\d) (?=\d)/g, '$1\u00a0');

export default function CrisisCard() {
	return (
		<Card title={CRISIS_SECTION.heading}>
			{CRISIS_SECTION.paragraphs.map((paragraph) => (
				<Text key={paragraph} variant="secondary">
					{paragraph}
				</Text>
			))}
			<View className="gap-1">
				{CRISIS_SECTION.items.map((resource) => (
					<Text key={resource} variant="secondary" tone="muted" selectable>
						{preventNumberWrapping(resource)}
					</Text>
				))}
			</View>
		</Card>
	);
}
