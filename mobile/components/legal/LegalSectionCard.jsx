import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

export default function LegalSectionCard({ section: { heading, paragraphs, items } }) {
	return (
		<Card title={heading}>
			{paragraphs.map((paragraph) => (
				<Text key={paragraph} selectable>
					{paragraph}
				</Text>
			))}
			{items.length > 0 && (
				<View role="list" className="gap-2.5">
					{items.map((item) => (
						<View key={item} role="listitem" className="flex-row gap-2.5">
							<Text aria-hidden tone="primary">
								•
							</Text>
							<Text selectable className="min-w-0 flex-1">
								{item}
							</Text>
						</View>
					))}
				</View>
			)}
		</Card>
	);
}
