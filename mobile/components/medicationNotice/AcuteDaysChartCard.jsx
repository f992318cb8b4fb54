import { NOTICE_DAY_THRESHOLD } from '@fernshade/core/statistics';
import { useTranslation } from 'react-i18next';
import MonthlyBarChart from '@/components/charts/MonthlyBarChart';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** `months` ends with the current month. */
export default function AcuteDaysChartCard({ months, selectedMonth, onMonthPress }) {
	const { t } = useTranslation('medications');
	const { formatDate } = useFormatters();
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
