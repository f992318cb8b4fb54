import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import PreviewSection from './PreviewSection';

export default function PreviewCountList({ list }) {
	return (
		<PreviewSection section={list}>
			{list.rows.map(({ key, label, detail, value }) => (
				<Row key={key} accessible>
					<Text variant="secondary" className="max-w-full shrink">
						{label}
						{Boolean(detail) && <Text variant="secondary" tone="muted">{` ${detail}`}</Text>}
					</Text>
					<Text variant="secondary" className="grow text-right">
						{value}
					</Text>
				</Row>
			))}
		</PreviewSection>
	);
}
