import { useTranslation } from 'react-i18next';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

/** A label with its `count`, or with a short `value` in words. */
export default function CountRow({ label, count, value }) {
	const { t } = useTranslation('transfer');
	const valueText = value ?? t('number', { value: count });
	return (
		<Row accessible role="group" aria-label={`${label}: ${valueText}`}>
			<Text className="shrink grow basis-3/4">{label}</Text>
			<Text weight="semibold" className="ml-auto">
				{valueText}
			</Text>
		</Row>
	);
}
