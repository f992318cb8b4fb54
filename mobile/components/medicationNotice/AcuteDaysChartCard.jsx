import { NOTICE_DAY_THRESHOLD } from '@fernshade/core/statistics';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import MonthlyBarChart from '@/components/charts/MonthlyBarChart';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** `months` ends with the current month. */
export default function AcuteDaysChartCard({ months, selectedMonth, onMonthPress }) {
	const { t } = useTranslation('medications');
	const { formatDate } = useFormatters();
	if (months.every((entry) => entry.acuteMedicationDayCount === 0))
		return (
			<Card>
				<EmptyState
					icon={Pill}
					title={t('detail.empty.title')}
					description={t('detail.empty.description')}
					className="py-3"
				/>
			</Card>
		);

	const { month, acuteMedicationDayCount } = months.at(-1);
	return (
		<Card
			title={t('detail.perMonth')}
			headerAccessory={
				<Text variant="secondary" tone="muted" className="shrink py-2">
					{t('detail.thisMonth', {
						dayCount: acuteMedicationDayCount,
						month: formatDate(month, 'month'),
					})}
				</Text>
			}
		>
			<MonthlyBarChart
				months={months}
				valueKey="acuteMedicationDayCount"
				formatValue={(count) => t('dayCount', { count })}
				tone="primary"
				threshold={{
					value: NOTICE_DAY_THRESHOLD,
					label: t('detail.threshold', { dayCount: NOTICE_DAY_THRESHOLD }),
				}}
				selectedMonth={selectedMonth}
				onMonthPress={onMonthPress}
			/>
		</Card>
	);
}
