import { useTranslation } from 'react-i18next';
import { useGetShownRecordType } from '@/components/cycle/useGetShownRecordType';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

export default function SkippedRowCard({
	row: { recordType, rowNumber, reason, startAt, ...details },
}) {
	const { t } = useTranslation('transfer');
	const getShownRecordType = useGetShownRecordType();
	const { formatDate } = useFormatters();

	function formatLocation() {
		if (!recordType) return t('skipped.row', { rowNumber });
		const list = t(`recordTypes.${getShownRecordType(recordType)}`);
		return rowNumber ? t('skipped.listRow', { list, rowNumber }) : list;
	}

	return (
		<Card accessible contentClassName="gap-0">
			<Text weight="semibold">{formatLocation()}</Text>
			<Text variant="secondary" tone="muted">
				{t(`skipReasons.${reason}`, {
					...details,
					date: startAt && formatDate(startAt, 'dayMonthYear'),
				})}
			</Text>
		</Card>
	);
}
