import {
	CYCLE_WINDOW_DAYS_AFTER,
	CYCLE_WINDOW_DAYS_BEFORE,
	MIN_PERIOD_COUNT,
} from '@fernshade/core/statistics';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import BaselineComparison from './BaselineComparison';

export default function CycleAlignmentCard({ statistics: { cycleAlignment, periodCount } }) {
	const { t } = useTranslation('patterns');
	return (
		<Card
			title={t('cycle.title')}
			footer={
				<Button
					variant="link"
					size="small"
					label={t('cycle.openCycle')}
					onPress={() => router.navigate('/cycle')}
				/>
			}
		>
			{cycleAlignment?.dayCount > 0 ? (
				<BaselineComparison
					topic="cycle"
					tone="cycle"
					alignment={cycleAlignment}
					matchingDayCount={cycleAlignment.windowDayCount}
					explanation={t('cycle.explanation', {
						daysBefore: CYCLE_WINDOW_DAYS_BEFORE,
						daysAfter: CYCLE_WINDOW_DAYS_AFTER,
					})}
				/>
			) : (
				<Text variant="secondary" tone="muted">
					{cycleAlignment
						? t('cycle.noCoverage')
						: t('cycle.needsPeriods', { count: MIN_PERIOD_COUNT - periodCount })}
				</Text>
			)}
		</Card>
	);
}
