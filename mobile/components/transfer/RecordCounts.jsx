import { RECORD_TYPES } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import { useGetShownRecordType } from '@/components/cycle/useGetShownRecordType';
import Text from '@/components/ui/Text';
import CountRow from './CountRow';

export default function RecordCounts({ typeCounts, emptyText }) {
	const { t } = useTranslation('transfer');
	const getShownRecordType = useGetShownRecordType();
	const types = RECORD_TYPES.filter((type) => type in typeCounts);
	if (types.length === 0) return <Text tone="muted">{emptyText}</Text>;
	return types.map((type) => (
		<CountRow
			key={type}
			label={t(`recordTypes.${getShownRecordType(type)}`)}
			count={typeCounts[type]}
		/>
	));
}
