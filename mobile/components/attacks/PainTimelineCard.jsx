import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PainTimelineChart from '@/components/charts/PainTimelineChart';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconBadge from '@/components/ui/IconBadge';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { describePainLevel } from './painLevels';

export default function PainTimelineCard({ attack, painPoints, doses, lastEventAt }) {
	const { t } = useTranslation('attacks');
	const { formatDateTime } = useFormatters();
	const [isListOpen, setIsListOpen] = useState(false);
	const editorHref = `/pain-point?id=${attack.id}`;
	const hasPoints = painPoints.length > 0;

	const footer = (
		<>
			{hasPoints && (
				<Button
					variant="link"
					size="small"
					label={t('pain.editPoints', { count: painPoints.length })}
					trailingIcon={isListOpen ? ChevronUp : ChevronDown}
					aria-expanded={isListOpen}
					onPress={() => setIsListOpen(!isListOpen)}
				/>
			)}
			<Button
				variant="link"
				size="small"
				icon={Plus}
				label={t('pain.add')}
				onPress={() => router.navigate(editorHref)}
			/>
		</>
	);

	return (
		<Card title={t('pain.timeline')} footer={footer} contentClassName="gap-0">
			{hasPoints ? (
				<PainTimelineChart
					startAt={attack.startAt}
					endAt={attack.endAt ?? lastEventAt}
					painPoints={painPoints}
					doses={doses}
				/>
			) : (
				<Text variant="secondary" tone="muted">
					{t('pain.noneYet')}
				</Text>
			)}
			{isListOpen &&
				painPoints.map(({ id, at, level }) => (
					<ListRow
						key={id}
						leading={<IconBadge text={level} tone="pain" />}
						title={describePainLevel(level)}
						value={formatDateTime(at)}
						onPress={() => router.navigate(`${editorHref}&painPointId=${id}`)}
						className="px-0 py-1.5"
					/>
				))}
		</Card>
	);
}
