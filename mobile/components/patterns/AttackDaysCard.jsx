import { formatDecimal } from '@fernshade/core/summary';
import { getMonth } from '@fernshade/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import MonthlyBarChart from '@/components/charts/MonthlyBarChart';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

export default function AttackDaysCard({ statistics }) {
	const { months, days, preventiveStarts, averageAttackDays, averagedMonthCount } = statistics;
	const { t } = useTranslation('patterns');
	const { formatDate, formatMedication } = useFormatters();
	const unendedDayCount = days.filter((day) => day.isFromUnendedAttack).length;

	const footer = (
		<Text variant="secondary" tone="muted" className="shrink py-2">
			{averageAttackDays === null
				? t('attackDays.noAverage')
				: t('attackDays.average', {
						average: formatDecimal(averageAttackDays),
						count: averagedMonthCount,
					})}
		</Text>
	);
	return (
		<Card title={t('attackDays.title')} footer={footer}>
			<MonthlyBarChart
				months={months}
				valueKey="attackDayCount"
				formatValue={(count) => t('attackDays.days', { count })}
				marks={preventiveStarts.map((preventive) => ({
					month: getMonth(preventive.startDate),
					label: t('attackDays.preventiveStart', {
						name: formatMedication(preventive),
						date: formatDate(preventive.startDate, 'dayMonth'),
					}),
				}))}
				onMonthPress={(month) => router.navigate(`/history?month=${month}`)}
			/>
			{unendedDayCount > 0 && (
				<Text variant="secondary" tone="muted">
					{t('attackDays.unended', { count: unendedDayCount })}
				</Text>
			)}
		</Card>
	);
}
