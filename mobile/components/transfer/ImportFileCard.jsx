import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import RecordCounts from './RecordCounts';

/** What a picked file holds. `dateOrder` is set when the member had to choose it. */
export default function ImportFileCard({ fileName, source, report, dateOrder, onChangeDateOrder }) {
	const { t } = useTranslation('transfer');
	const { formatDate } = useFormatters();

	function formatDateSpan({ startDate, endDate }) {
		const [start, end] = [startDate, endDate].map((date) => formatDate(date, 'dayMonthYear'));
		return start === end ? start : t('preview.dateSpan', { start, end });
	}

	return (
		<Card
			title={t(`sources.${source}.title`)}
			footer={
				dateOrder && (
					<>
						<Text variant="secondary" tone="muted" className="shrink py-2.5">
							{t(`dateOrder.${dateOrder}`)}
						</Text>
						<Button
							variant="link"
							size="small"
							label={t('dateOrder.change')}
							aria-label={t('dateOrder.changeLabel')}
							onPress={onChangeDateOrder}
						/>
					</>
				)
			}
		>
			<View>
				{report.dateSpan && <Text variant="heading">{formatDateSpan(report.dateSpan)}</Text>}
				<Text variant="secondary" tone="muted">
					{fileName}
				</Text>
			</View>
			<RecordCounts typeCounts={report.typeCounts} emptyText={t('preview.noEntries')} />
		</Card>
	);
}
