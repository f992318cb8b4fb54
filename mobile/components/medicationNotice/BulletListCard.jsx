import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

export default function BulletListCard({ title, items }) {
	return (
		<Card title={title}>
			<View role="list" className="gap-2.5">
				{items.map((item) => (
					<View key={item} role="listitem" className="flex-row gap-2.5">
						<Text aria-hidden variant="secondary" tone="primary">
							•
						</Text>
						<Text variant="secondary" className="flex-1">
							{item}
						</Text>
					</View>
				))}
			</View>
		</Card>
	);
}
