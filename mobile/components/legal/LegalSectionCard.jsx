import BulletList from '@/components/ui/BulletList';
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
			{items.length > 0 && <BulletList items={items} selectable />}
		</Card>
	);
}
